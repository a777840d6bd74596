import { extractMedicineFacts } from './papers';

test.each([
  ['en', 'He used to take 1 tablet twice daily after food for 5 days'],
  ['en', 'He took 250 mg twice daily after food for 5 days'],
  ['en', 'Took 250 mg twice daily after food for 5 days'],
  ['en', 'Clean the inhaler twice a day'],
  ['es', 'Tomaba 1 cápsula 2 veces al día con las comidas'],
  ['pt', 'Ele tomava 1 cápsula 2 vezes ao dia por 5 dias'],
  ['fr', 'Il prenait 1 gélule 2 fois par jour pendant 5 jours'],
  ['de', 'Er nahm 2 x täglich 1 Kapsel nach dem Essen'],
  ['id', 'Ayah pernah minum 2 x 1 kapsul sesudah makan'],
  ['hi', 'वह 1 गोली दिन में 2 बार खाने के बाद लेता था'],
  ['mr', 'बाबा 1 गोळी दिवसातून 2 वेळा जेवणानंतर घेत होते'],
])('derives nothing from a report of a dose: %s %j', (lang, text) => {
  expect(extractMedicineFacts(text, { lang })).toMatchObject({
    dosesPerDay: null,
    food: null,
    days: null,
  });
});

test.each([
  ['a heading', 'en', 'How to use: 1 tablet twice a day'],
  ['a product', 'en', 'Folic acid 5 mg 1 tablet twice a day'],
  ['an addressee', 'en', 'Dad, take 1 tablet twice a day'],
  ['an object', 'en', 'Apply emollient twice a day'],
  ['a site', 'en', 'Apply on the elbow twice a day'],
  ['a site before a postposition', 'hi', 'घुटने पर दिन में 2 बार लगाएँ'],
])('keeps the count beside %s', (_, lang, text) => {
  expect(extractMedicineFacts(text, { lang }).dosesPerDay).toBe(2);
});

test.each([
  ['en', 'Take 2 tablets twice a day?'],
  ['fr', '2 gélules 2 fois par jour ?'],
])('quotes no question as directions: %s %j', (lang, text) => {
  expect(extractMedicineFacts(text, { lang }).timing).toBeNull();
});

test.each([
  'Every Fribay',
  'Only during attacks.',
  'For flare-ups only.',
  'Begin 3 days before travel.',
])('treats the adjoining sentence %j as a restriction', sentence => {
  expect(
    extractMedicineFacts(`Take 1 tablet at night.\n${sentence}`),
  ).toMatchObject({
    dosesPerDay: null,
    timing: `Take 1 tablet at night. ${sentence}`,
  });
});

test.each([
  ['Tome 1 cápsula mañana', null],
  ['Tome 1 cápsula mañana por la noche', null],
  ['Tome 1 cápsula por la mañana', 1],
  ['Tome 1 cápsula mañana, tarde y noche', 3],
])('counts the Spanish %j as %s', (text, expected) => {
  expect(extractMedicineFacts(text, { lang: 'es' }).dosesPerDay).toBe(expected);
});

test('does not take the duration of a symptom as the course', () => {
  expect(
    extractMedicineFacts('Cough for 4 days. Take 5 ml at night.').days,
  ).toBeNull();
});

test('does not take the meal of another activity as the food', () => {
  expect(
    extractMedicineFacts('Take 1 tablet daily and walk after meals').food,
  ).toBeNull();
});

test.each(['For external use only', 'Follow up in 2 weeks'])(
  'keeps the count above %j',
  line => {
    expect(
      extractMedicineFacts(`Apply twice a day.\n${line}`).dosesPerDay,
    ).toBe(2);
  },
);
