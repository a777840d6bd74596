import {
  createBlurredCell,
  createCutOffCell,
  extractMedicineFacts,
} from './papers';

const NO_DOSE_FACTS = {
  dosesPerDay: null,
  timing: null,
  food: null,
  days: null,
};

describe('food', () => {
  test.each([
    ['en', 'Take 1 tablet half an hour before breakfast', 'before'],
    ['es', 'Tomar con las comidas', 'with'],
    ['pt', 'Tomar depois do almoço', 'after'],
    ['fr', 'À prendre pendant le repas', 'with'],
    ['de', 'Vor den Mahlzeiten einnehmen', 'before'],
    ['id', 'Diminum setelah makan', 'after'],
    ['hi', 'भोजन से 30 मिनट पहले लें', 'before'],
    ['mr', 'जेवल्यानंतर घ्या', 'after'],
  ])('reads %s %j as %s', (lang, text, expected) => {
    expect(extractMedicineFacts(text, { lang }).food).toBe(expected);
  });

  test.each([
    'Never take with meals',
    'DO NOT TAKE\nWITH FOOD',
    'Take with or without food',
    'Take before / after food',
    'Take with food if it upsets your stomach',
    'Take before bed',
    'Take 1 with breakfast and 1 at bedtime',
  ])('is omitted for %j', text => {
    expect(extractMedicineFacts(text).food).toBeNull();
  });
});

describe('days', () => {
  test.each([
    ['en', '1-0-1 x 6 days', 6],
    ['en', 'Take 1 daily for two weeks', 14],
    ['en', 'Take 1 daily for twenty five days', 25],
    ['en', 'Take 2 daily for 4 days, then 1 daily for 3 days', 7],
    ['es', '1 cápsula al día por once días', 11],
    ['de', '6 Tage lang einnehmen', 6],
    ['hi', '1 गोली रोज़ ६ दिनों तक', 6],
  ])('reads %s %j as %i', (lang, text, expected) => {
    expect(extractMedicineFacts(text, { lang }).days).toBe(expected);
  });

  test.each([
    'Take 1 daily for 5-7 days',
    'Take 1 daily for up to 5 days',
    'Take 2 daily for 4 days, then 1 daily',
    'Take 2 tablets on day 1 and 1 tablet daily for 4 days',
    'Take 1 daily. Use within 30 days of opening.',
    'Take 1 daily. Keep in the fridge for 7 days.',
    'Take 1 daily (28 days supply)',
    'Take 1 daily for 3 days each week',
    'Take 1 daily for 14 days every 3 weeks',
    'Take 1 daily for 10 days each month',
    'Take 1 daily for 1 week out of 4',
    'Take 1 daily for 7+ days',
    'Take 1 daily for 7 days minimum',
    'Take 1 daily and rest indoors for 3 days',
    'Do not take for 7 days before surgery',
  ])('is omitted for %j', text => {
    expect(extractMedicineFacts(text).days).toBeNull();
  });
});

describe('timing', () => {
  test('quotes the directions with their qualifiers', () => {
    const text =
      'Mrs A Bell\nTake TWO tablets at night\nwhen required.\nNo more than 4 a day.\nEXP 06/2029';

    expect(extractMedicineFacts(text).timing).toBe(
      'Take TWO tablets at night when required. No more than 4 a day.',
    );
  });

  test('joins a word that is hyphenated across lines', () => {
    expect(extractMedicineFacts('Take 1 tablet week-\nly').timing).toBe(
      'Take 1 tablet weekly',
    );
  });

  test('quotes every line of directions in capitals', () => {
    expect(
      extractMedicineFacts('TAKE 2 TABLETS BY MOUTH\nTWICE DAILY').timing,
    ).toBe('TAKE 2 TABLETS BY MOUTH TWICE DAILY');
  });

  test('keeps a leading decimal point', () => {
    expect(extractMedicineFacts('.5 ml twice a day').timing).toBe(
      '.5 ml twice a day',
    );
  });

  test('is omitted for a pack without directions', () => {
    expect(extractMedicineFacts('Senna 7.5 mg\n20 tablets').timing).toBeNull();
  });
});

test.each([
  ['two medicines', 'Alfa 40 mg 1-0-1 after food for 5 days\nBeta 20 mg 1-0-1'],
  [
    'two frequencies',
    'Take 1 twice a day after food. Take 1 three times a day.',
  ],
  ['a stopped medicine', 'Stop taking 1 tablet twice a day after food'],
  ['a negated dose', 'Do not take 2 tablets twice a day after food'],
  [
    'a blurred "once a week" line',
    [['Take 4 tablets in the morning'], [createBlurredCell('Onoe a vveek')]],
  ],
  [
    'a blurred instruction',
    [[createBlurredCell('Take 1 twice a day after food')]],
  ],
  [
    'a cut-off instruction',
    [[createCutOffCell('After food take 1 tablet twice a day')]],
  ],
])('gives no dose facts for %s', (_, paper) => {
  expect(extractMedicineFacts(paper)).toMatchObject(NO_DOSE_FACTS);
});

test('keeps the dose facts above a blurred expiry line', () => {
  const paper = [
    ['Take 1 tablet twice a day'],
    [createBlurredCell('EXP 06/2029')],
  ];

  expect(extractMedicineFacts(paper).dosesPerDay).toBe(2);
});

test('gives no dose facts in a language whose qualifiers it cannot read', () => {
  const text = '1 tablet twice daily\nவலி இருந்தால் மட்டும்';

  expect(extractMedicineFacts(text, { lang: 'ta' })).toMatchObject(
    NO_DOSE_FACTS,
  );
});
