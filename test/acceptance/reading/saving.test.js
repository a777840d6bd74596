import { screen } from '@testing-library/react-native';
import { FAULTS, spyOnAdapterMethod } from '../../support/adapterFaults';
import { LETTER, LETTER_SENTENCES } from '../../support/paperTexts';
import { getActiveSpeech } from '../../support/readingActions';
import {
  capturePaper,
  createSetUpPhone,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { finishSpeech } from '../../support/userActions';

const STORAGE_METHODS = ['fileSystem.copyFile', 'keyValueStore.multiSet'];

async function captureLetter(methodPath, fault) {
  const phone = createSetUpPhone();
  spyOnAdapterMethod(phone, methodPath).mockImplementation(fault);
  await renderApp(phone);
  await capturePaper(phone, LETTER);
  return phone;
}

test.each(STORAGE_METHODS)(
  'speech starts while %s is still pending',
  async methodPath => {
    const phone = await captureLetter(methodPath, FAULTS.hangs);

    expect(getActiveSpeech(phone)).toBe('Your new glasses are ready.');
  },
);

test.each(STORAGE_METHODS)(
  'if %s fails, the paper is read once, with a notice that it was not kept',
  async methodPath => {
    const phone = await captureLetter(methodPath, FAULTS.rejects);
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual(LETTER_SENTENCES);
    expect(screen.getByText(/could not be kept/)).toBeOnTheScreen();
  },
);

test('leaving a paper that was not kept deletes its photo', async () => {
  const phone = await captureLetter('keyValueStore.multiSet', FAULTS.rejects);

  await pressControl('Back');

  expect(phone.fileSystem.listPaths()).toEqual([]);
});
