import { appendPage } from '../../src/analysis/appendPage';
import {
  analyzePaper,
  createBlurredCell,
  createCutOffCell,
  createPageInput,
} from './facts/papers';

const LABEL = 'Senna 7.5 mg\nTake 1 tablet in the morning';

/** Passes each result through JSON, as storage does. */
function analyzePages(firstPage, ...laterPages) {
  return laterPages.reduce(
    (read, paper) =>
      appendPage(JSON.parse(JSON.stringify(read)), createPageInput(paper)),
    analyzePaper(firstPage),
  );
}

test('joins the pages with a blank line', () => {
  expect(analyzePages('Hello Gran', 'See you soon')).toMatchObject({
    text: 'Hello Gran\n\nSee you soon',
    kind: 'other',
    keyFacts: null,
    lowConfidence: false,
    cutOffEdges: [],
  });
});

test('keeps the low confidence of an earlier page', () => {
  expect(
    analyzePages([[createBlurredCell('Hello Gran')]], [['See you soon']])
      .lowConfidence,
  ).toBe(true);
});

test('fills a missing fact from a page that alone has no kind', () => {
  expect(analyzePages(LABEL, 'EXP 06/2029').keyFacts).toMatchObject({
    dosesPerDay: 1,
    expiry: '2029-06-30',
  });
});

test('fills a fact that was cut off on the earlier page', () => {
  const firstPage = [['Senna 7.5 mg tablets'], [createCutOffCell('EXP 06/20')]];

  expect(analyzePages(firstPage, 'EXP 06/2029').keyFacts.expiry).toBe(
    '2029-06-30',
  );
});

test('finds the kind from keywords on different pages', () => {
  expect(analyzePages('Customer number 31047', 'Total £12.00')).toMatchObject({
    kind: 'bill',
    keyFacts: { total: '12.00' },
  });
});

test('takes a fact from an earlier page that had no kind', () => {
  expect(
    analyzePages([['Customer number', '31047']], 'Thank you', 'Total £12.00')
      .keyFacts.accountNo,
  ).toBe('31047');
});

test.each([
  ['Senna 7.5 mg tablets', 'Take one twice a day', 'EXP 06/2029'],
  ['Take one twice a day', 'EXP 06/2029', 'Senna 7.5 mg tablets'],
  ['EXP 06/2029', 'Senna 7.5 mg tablets', 'Take one twice a day'],
])('reads a label in the order %j, %j, %j', (...pages) => {
  expect(analyzePages(...pages).keyFacts).toMatchObject({
    dosesPerDay: 2,
    expiry: '2029-06-30',
  });
});

describe('a read without pendingFacts', () => {
  function appendToText(text, paper) {
    const read = { ...analyzePaper(text), pendingFacts: undefined };
    return appendPage(read, createPageInput(paper)).keyFacts;
  }

  test('supplies no fact', () => {
    expect(
      appendToText('Customer number 31047', 'Total £12.00').accountNo,
    ).toBeNull();
  });

  test('still rules a fact out', () => {
    expect(appendToText('Once a week', LABEL).dosesPerDay).toBeNull();
  });
});

test.each([
  ['Senna 7.5 mg tablets\nDO NOT', 'TAKE WITH FOOD'],
  ['Senna 7.5 mg\nTake 1 tablet 2 or', '3 times a day'],
])('gives no dose facts when %j breaks off before %j', (...pages) => {
  expect(analyzePages(...pages).keyFacts).toMatchObject({
    dosesPerDay: null,
    timing: null,
    food: null,
  });
});

test('omits the course length after a page that repeats the course', () => {
  expect(
    analyzePages(`${LABEL} for 5 days`, 'each month').keyFacts.days,
  ).toBeNull();
});

test('takes no blurred fact from an earlier page that had no kind', () => {
  expect(
    analyzePages([[createBlurredCell('Customer number 31047')]], 'Total £12.00')
      .keyFacts.accountNo,
  ).toBeNull();
});

test.each(['Total due £15.00', 'Total due €12.00', 'Credit balance £3.00'])(
  'omits the total with its currency after a page with "%s"',
  text => {
    expect(analyzePages('Total due £12.00', text).keyFacts).toMatchObject({
      total: null,
      currency: null,
      isAmountDue: false,
    });
  },
);

test('keeps a disputed fact omitted after a third page', () => {
  expect(
    analyzePages('Total due £12.00', 'Total due £15.00', 'Total due £15.00')
      .keyFacts.total,
  ).toBeNull();
});

test('reads a date in the order that an earlier page shows', () => {
  expect(
    analyzePages('Salem, OR 97301\nTotal due 12.00', 'Due 06/04/2027').keyFacts
      .dueDate,
  ).toBe('2027-06-04');
});

test('omits an earlier date when a later page shows the other order', () => {
  expect(
    analyzePages('Total due 12.00\nDue 06/04/2027', 'Salem, OR 97301').keyFacts
      .dueDate,
  ).toBeNull();
});

test.each(['Once a week', 'As needed', 'Take 1 tablet at night'])(
  'omits the daily count after a page with "%s"',
  text => {
    expect(analyzePages(LABEL, text).keyFacts.dosesPerDay).toBeNull();
  },
);

test('omits the daily count after an earlier page with only "once a week"', () => {
  expect(analyzePages('Once a week', LABEL).keyFacts.dosesPerDay).toBeNull();
});

test('joins directions that continue on the next page', () => {
  expect(analyzePages(LABEL, 'after food for 5 days').keyFacts).toMatchObject({
    dosesPerDay: 1,
    timing: 'Take 1 tablet in the morning after food for 5 days',
    food: 'after',
    days: 5,
  });
});

test('keeps directions that two photos repeat', () => {
  expect(analyzePages(LABEL, LABEL).keyFacts).toMatchObject({
    dosesPerDay: 1,
    timing: 'Take 1 tablet in the morning',
  });
});

test('omits directions whose doses differ only by a decimal point', () => {
  expect(
    analyzePages(
      'Syrup 5 mg\nTake 25 ml twice a day',
      'Take 2.5 ml twice a day',
    ).keyFacts.timing,
  ).toBeNull();
});
