/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Pacific/Honolulu"}
 */
import {
  capturePaper,
  createSetUpPhone,
  renderApp,
} from '../../support/renderApp';
import { queryButton, queryHeading } from '../../support/screenQueries';
import { seedReads } from '../../support/storedData';
import { finishSpeech, pressButtons } from '../../support/userActions';

test('this file runs ten hours behind UTC', () => {
  expect(new Date().getTimezoneOffset()).toBe(10 * 60);
});

describe('3. a bill in a time zone west of UTC', () => {
  test('shows and speaks 5 March 2027', async () => {
    const phone = await renderApp();
    await capturePaper(phone, ['Total due 1,240.50', 'Due 05/03/2027']);
    await finishSpeech();

    expect(queryButton(/^Pay by, 5 March 2027/)).toBeOnTheScreen();
    expect(phone.speechEngine.getSpokenTexts()).toContain('5 March 2027');
  });
});

describe('4. a medicine label with EXP 01/2027 in a time zone west of UTC', () => {
  test.each([
    { now: '2027-01-31T23:30:00-10:00', firstUtterance: 'The label says' },
    {
      now: '2027-02-01T00:30:00-10:00',
      firstUtterance: 'This medicine is past its expiry date.',
    },
  ])(
    'at $now starts with "$firstUtterance"',
    async ({ now, firstUtterance }) => {
      jest.setSystemTime(new Date(now));
      const phone = await renderApp();
      await capturePaper(phone, ['1 tablet daily after food', 'EXP 01/2027']);

      expect(phone.speechEngine.getSpokenTexts()).toEqual([firstUtterance]);
    },
  );
});

test('History dates a read by the local day', async () => {
  const phone = createSetUpPhone();
  await seedReads(phone, [
    { text: 'Bank letter', createdAt: '2027-01-09T06:00:00.000Z' },
  ]);
  await renderApp(phone);
  await pressButtons('Past reads');

  expect(queryHeading('Today')).toBeNull();
  expect(queryButton('Bank letter, Paper, 8 January')).toBeOnTheScreen();
});
