import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../../fakes/createFakePhone';
import { FAULTS, spyOnAdapterMethod } from '../../support/adapterFaults';
import {
  advanceTime,
  createSetUpPhone,
  renderApp,
} from '../../support/renderApp';
import { countProgressIndicators } from '../../support/screenQueries';
import {
  listStoredTexts,
  seedContacts,
  seedReads,
} from '../../support/storedData';
import { FAULT_CASES, STORED_TEXT } from './faultCases';

// Shorter than a toast's time on screen.
const POLL_INTERVAL_MS = 5000;
const MAX_WAIT_MS = 60 * 1000;

/** Calls every method of a spare phone, except the `Preview` component, to see what it returns. */
function listAsyncMethodPaths() {
  const methodPaths = [];
  for (const [adapterName, adapter] of Object.entries(
    createFakePhone().adapters,
  )) {
    for (const [name, member] of Object.entries(adapter)) {
      const result =
        typeof member === 'function' && name !== 'Preview' && member();
      if (result?.then) {
        result.catch(() => {});
        methodPaths.push(`${adapterName}.${name}`);
      }
    }
  }
  return methodPaths;
}

async function createPhoneInUse(phoneOptions) {
  const phone = createSetUpPhone({
    translator: { downloadedLangs: ['es'] },
    ...phoneOptions,
  });
  seedContacts(phone, [{ name: 'Asha', phone: '+919876543210' }]);
  await seedReads(phone, [{ text: STORED_TEXT, lang: 'es' }]);
  return phone;
}

async function waitForText(text) {
  const deadlineMs = Date.now() + MAX_WAIT_MS;
  while (!screen.queryByText(text) && Date.now() < deadlineMs) {
    await advanceTime(POLL_INTERVAL_MS);
  }
  return screen.getByText(text);
}

test('FAULT_CASES names every adapter method that returns a promise', () => {
  expect(Object.keys(FAULT_CASES).sort()).toEqual(
    listAsyncMethodPaths().sort(),
  );
});

describe.each(Object.entries(FAULT_CASES))('%s', (methodPath, faultCase) => {
  const {
    runFlow,
    text,
    pendingText = text,
    button,
    addedTexts = [],
    phoneOptions,
  } = faultCase;

  test.each([
    ['rejects', text],
    ['hangs', pendingText],
  ])(
    '%s, and the app settles on "%s" with a way on',
    async (faultName, expectedText) => {
      const phone = await createPhoneInUse(phoneOptions);
      const faultyMethod = spyOnAdapterMethod(phone, methodPath);
      faultyMethod.mockImplementation(FAULTS[faultName]);
      await renderApp(phone);
      await runFlow(phone);

      expect(await waitForText(expectedText)).toBeOnTheScreen();
      expect(faultyMethod).toHaveBeenCalled();

      await advanceTime(MAX_WAIT_MS);
      expect(
        screen.getByRole('button', { name: button, busy: false }),
      ).toBeEnabled();
      expect(countProgressIndicators()).toBe(0);
      expect(phone.speechEngine.getActiveRequest()).toBeNull();
      expect(phone.keepAwake.isEnabled()).toBe(false);
      expect(listStoredTexts(phone)).toEqual([STORED_TEXT, ...addedTexts]);
    },
  );
});
