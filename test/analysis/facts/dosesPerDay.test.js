import { extractMedicineFacts } from './papers';

function getDosesPerDay(text, lang) {
  return extractMedicineFacts(text, { lang }).dosesPerDay;
}

test.each([
  ['en', 'Take 3 tablets in the morning\nONCE A\nWEEK'],
  ['en', 'Take one daily on Mon, Wed and Fri'],
  ['en', 'Take one at night every other day'],
  ['es', '1 comprimido por la mañana, cada 7 días'],
  ['pt', 'Tomar 1 comprimido pela manhã 1x/semana'],
  ['fr', '1 comprimé le soir, le dimanche'],
  ['de', 'Einmal wöchentlich morgens 1 Tablette'],
  ['id', '1 x 1 tablet, 2 hari sekali'],
  ['hi', '1 गोली 7 दिन में 1 बार'],
  ['mr', 'आठवड्यातून एकदा सकाळी 1 गोळी'],
])('omits the count of a dose that is not daily: %s %j', (lang, text) => {
  expect(getDosesPerDay(text, lang)).toBeNull();
});

test.each([
  ['en', 'Take 2 tablets four times a day when required'],
  ['en', 'TAKE ONE DAILY\nIF YOUR ANKLES SWELL'],
  ['es', '1 tableta cada 8 horas en caso de fiebre'],
  ['pt', '1 comprimido de 6 em 6 horas se tiver dor'],
  ['fr', '1 gélule 3 fois par jour au besoin'],
  ['de', 'Bei Übelkeit 3 x täglich 1 Tablette'],
  ['id', '3 x 1 tablet jika pusing'],
  ['hi', 'दर्द होने पर 1 गोली दिन में 2 बार'],
  ['mr', '1 गोळी दिवसातून 2 वेळा\nडोके ठणकल्यास'],
])('omits the count of an as-needed dose: %s %j', (lang, text) => {
  expect(getDosesPerDay(text, lang)).toBeNull();
});

test.each([
  ['de', 'Zwei-, dreimal täglich auftragen'],
  ['id', 'Oleskan dua tiga kali sehari'],
  ['hi', 'दो तीन बार रोज़ लगाएँ'],
])('omits the count for a colloquial range: %s %j', (lang, text) => {
  expect(getDosesPerDay(text, lang)).toBeNull();
});

test.each(['Weekiy', 'VVEEKLY', 'Mcndays'])(
  'omits the count above the misrecognised restriction "%s"',
  line => {
    expect(getDosesPerDay(`Take 1 tablet in the morning\n${line}`)).toBeNull();
  },
);

test.each([
  ['a maximum', 'Take 1 tablet up to 3 times a day'],
  ['a daily maximum', 'Take 1 every 6 hours. Do not exceed 3 tablets a day.'],
  ['a range of counts', 'Take 1 tablet once or twice a day'],
  ['a range with a comma', 'Take 1 tablet 2, 3 times a day'],
  ['a range without its hyphen', 'Take 1 tablet 4 6 hourly'],
  ['a range that starts with "daily"', 'Take 1 tablet daily to twice daily'],
  ['a range of clock times', 'Take 1 tablet 8am-10am'],
  ['an interval for the daytime', '1 drop every 4 hours in the daytime'],
  ['a course within one day', 'Take 1 tablet every 6 hours for 2 doses'],
  ['one evening', 'Take 1 tablet this evening'],
  ['two times that may be one', 'Take 1 tablet evening, bedtime'],
  ['a second schedule', '10 mg twice daily, 5 mg daily'],
  ['an unknown word after the count', 'Take 1 tablet twice a day tops'],
  ['a range of intervals', 'Take 1 tablet every 6-8 hours'],
  ['a taper', 'Take 1 twice a day for 4 days, then 1 daily'],
  ['a loading dose', 'Take 2 tablets to start and 1 tablet twice daily'],
  ['a quantity that may be divided', 'Take 3 tablets a day'],
  ['times that contradict the count', 'Take 1 twice a day in the morning'],
  ['a choice of times', 'Take 1 tablet morning or evening'],
  ['a time that is not counted', 'Take 1 tablet before meals and at bedtime'],
  ['a single occasion', 'Take 2 tablets on the morning of surgery'],
  ['an unknown qualifier', 'Take 4 tablets in the morning weekiy'],
  ['a misrecognised count', 'Take 1 tablet for gout twlce daily'],
  ['tick boxes', '1 tablet ☑ Morning ☐ Noon ☑ Night'],
  ['a table with an empty time', 'Morning 1 Noon 0 Night 1'],
])('omits the count for %s', (_, text) => {
  expect(getDosesPerDay(text)).toBeNull();
});

test.each([
  ['en', 'Take 1-2 tablets three times a day', 3],
  ['en', 'TAKE ONE (1) CAPSULE EVERY SIX (6) HOURS', 4],
  ['en', '1 tab b.i.d.', 2],
  ['en', 'Take one tablet daily for gout', 1],
  ['en', 'Take two in the morning and one at night', 2],
  ['en', 'Take 1 tablet in the evening before bed', 1],
  ['en', 'Take 1 tablet at 8am and 8pm', 2],
  ['en', 'Take two three times a day', 3],
  ['en', 'Take 1 1/2 tablets at night', 1],
  ['en', 'Take 1 tablet once at night', 1],
  ['en', '1 tablet 3/day', 3],
  ['en', '2 x 5 ml spoonfuls twice a day', 2],
  ['en', '600 mg daily in 3 divided doses', 3],
  ['en', 'TAKE 1 TABLET BY MOUTH\nEVERY DAY', 1],
  ['fr', '2 applications par jour', 2],
  ['fr', '15 gouttes à 8h30 et à 20h00', 2],
  ['de', 'Täglich 12-0-8-0 I.E.', 2],
  ['de', '1-1½-0-1', 3],
  ['de', 'Morgens und mittags 1 Kapsel, abends 2 Kapseln', 3],
  ['es', '1 cápsula c/12 horas', 2],
  ['pt', '5 ml de 6/6 horas', 4],
  ['fr', '1 GELULE 2 F0IS/JOUR', 2],
  ['fr', '1 gélule matin, midi et soir', 3],
  ['de', 'Dreimal täglich 20 Tropfen', 3],
  ['de', '½-0-1-0', 2],
  ['id', '2 x 1 kapsul', 2],
  ['hi', '१ गोली सुबह-शाम', 2],
  ['mr', '१-१-१', 3],
])('counts %s %j as %i', (lang, text, expected) => {
  expect(getDosesPerDay(text, lang)).toBe(expected);
});

test.each([
  '3 x 10 tablets',
  'If you feel unwell, consult your doctor.',
  'Do not stop taking this medicine.',
  'Do not crush or chew.',
  'Do not swallow.',
  'Cod liver oil',
  'Open Monday to Friday',
])('keeps the count beside "%s"', line => {
  expect(getDosesPerDay(`Take 1 tablet twice a day\n${line}`)).toBe(2);
});
