import { createTextBlocks } from '../../fakes/createTextBlocks';
import { openCamera } from '../../support/cameraActions';
import { moveToEdge } from '../../support/moveToEdge';
import { BILL, createMedicineLabel } from '../../support/paperTexts';
import {
  advanceToWord,
  getActiveSpeech,
  openPaper,
} from '../../support/readingActions';
import { pressControl } from '../../support/renderApp';
import { queryButton } from '../../support/screenQueries';
import { finishSpeech, suspendApp } from '../../support/userActions';

const EXPIRED_WARNING = 'This medicine is past its expiry date.';
const CHECK_WARNING_SENTENCES = [
  'Check against the paper.',
  'Ask your pharmacist or the sender if unsure.',
];

describe('order of speech', () => {
  test('a bill is spoken as key facts, the warning, then the body', async () => {
    const phone = await openPaper(BILL);
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      ...['Amount to pay', '84.20 British pounds'],
      ...['Pay by', '5 March 2027'],
      ...['Account number', '4 4 7 1', '0 9 2 8'],
      ...CHECK_WARNING_SENTENCES,
      ...BILL,
    ]);
  });

  test('an expired medicine is spoken as that warning, key facts, the check, then the body', async () => {
    const phone = await openPaper(createMedicineLabel('01/2025'));
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      EXPIRED_WARNING,
      ...['The label says', '1 tablet twice daily after food for 5 days'],
      ...['How often', '2 times a day'],
      ...['Food', 'After food'],
      ...['How long', '5 days'],
      ...['Expiry date', '31 January 2025'],
      ...CHECK_WARNING_SENTENCES,
      ...createMedicineLabel('01/2025'),
    ]);
  });

  test('low confidence comes first, then a cut-off side, then the expired warning', async () => {
    const phone = await openCamera();
    const [nameBlock, doseBlock, expiryBlock] = createTextBlocks(
      createMedicineLabel('01/2025'),
      { confidence: 0.3 },
    );
    expiryBlock.lines[0].confidence = 0.95;
    phone.textRecognizer.setBlocks([
      moveToEdge(nameBlock, 'top'),
      doseBlock,
      expiryBlock,
    ]);

    await pressControl('Read');
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts().slice(0, 3)).toEqual([
      'Some words may be wrong, please check the paper',
      'The top of the paper may be missing.',
      EXPIRED_WARNING,
    ]);
  });
});

describe('card', () => {
  test.each([
    ['Amount due £1,240.50', 'Amount to pay, £1,240.50'],
    ['Total £1,240.50', 'Total, £1,240.50'],
    ['Due date 05/03/2027', 'Pay by, 5 March 2027, Printed as 05/03/2027'],
    ['Due date 25/03/2027', 'Pay by, 25 March 2027'],
  ])('the line "%s" shows as "%s"', async (line, expectedFact) => {
    await openPaper(['Your water bill', 'Account number 44710928', line]);

    expect(queryButton(expectedFact)).toBeOnTheScreen();
  });

  test('a group of the account number is highlighted while its digits are spoken', async () => {
    const phone = await openPaper(BILL);

    await advanceToWord('0928');

    expect(getActiveSpeech(phone)).toBe('0 9 2 8');
  });

  test('a bill without readable facts says so and keeps the warning', async () => {
    await openPaper(['Your water bill', 'Amount due', 'Due date 31/02/2027']);

    expect(queryButton(/^No key facts could be read/)).toBeOnTheScreen();
    expect(queryButton(CHECK_WARNING_SENTENCES.join(' '))).toBeOnTheScreen();
  });
});

describe('a medicine that expires in January 2027', () => {
  const LAST_VALID_TIME = new Date('2027-01-31T23:30:00');
  const FIRST_EXPIRED_TIME = new Date('2027-02-01T00:30:00');

  test.each([
    ['late on 31 January', 'The label says', LAST_VALID_TIME],
    ['early on 1 February', EXPIRED_WARNING, FIRST_EXPIRED_TIME],
  ])('reopened %s starts with "%s"', async (_, expectedSpeech, localTime) => {
    const phone = await openPaper(createMedicineLabel('01/2027'));
    await pressControl('Back');
    jest.setSystemTime(localTime);

    await pressControl('Past reads');
    await pressControl(/^Amoxicillin/);

    expect(getActiveSpeech(phone)).toBe(expectedSpeech);
  });

  test('left paused overnight before its expiry stays silent', async () => {
    const phone = await openPaper(createMedicineLabel('01/2027'));

    await suspendApp(phone, () => jest.setSystemTime(LAST_VALID_TIME));

    expect(getActiveSpeech(phone)).toBeNull();
  });

  test('left open and replayed on 1 February starts with the expired warning', async () => {
    const phone = await openPaper(createMedicineLabel('01/2027'));
    await suspendApp(phone, () => jest.setSystemTime(FIRST_EXPIRED_TIME));

    await pressControl('Replay');

    expect(getActiveSpeech(phone)).toBe(EXPIRED_WARNING);
  });
});
