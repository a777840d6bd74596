import { act } from '@testing-library/react-native';
import { FAULTS, spyOnAdapterMethod } from '../../support/adapterFaults';
import {
  captureBlocks,
  emitFrames,
  openCamera,
} from '../../support/cameraActions';
import { LETTER, LETTER_SENTENCES } from '../../support/paperTexts';
import {
  advanceToStartOfSpeech,
  advanceToWord,
  getActiveSpeech,
  openPaper,
} from '../../support/readingActions';
import {
  advanceTime,
  capturePaper,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { finishSpeech } from '../../support/userActions';
import { createScreenReaderPhone, SCREEN_READER_ON } from './screenReaderPhone';

describe('short prompts', () => {
  test('the no-text message goes through the screen reader only', async () => {
    const phone = await openCamera(createScreenReaderPhone());

    await captureBlocks(phone, []);

    expect(phone.screenReader.announcements).toContain(
      'No text found. Move closer and try again.',
    );
    expect(phone.speechEngine.getSpokenTexts()).toEqual([]);
  });

  test('a camera hint goes through a screen reader that was switched on after launch', async () => {
    const phone = await openCamera();
    act(() => phone.screenReader.setEnabled(true));

    await emitFrames(phone, 'blurred', 5000);

    expect(phone.screenReader.announcements).toEqual(['Hold steady']);
    expect(phone.speechEngine.getSpokenTexts()).toEqual([]);
  });

  test('a new speed is announced while the reading is paused', async () => {
    const phone = await openPaper(LETTER, SCREEN_READER_ON);
    await advanceToStartOfSpeech(phone);
    await pressControl('Pause');

    await pressControl('Faster');

    expect(phone.screenReader.announcements).toEqual(['1.0×']);
  });
});

describe('during the reading', () => {
  test("the paper is spoken in the app's voice, and a change of speed is not announced", async () => {
    const phone = await openPaper(LETTER, SCREEN_READER_ON);
    await advanceToStartOfSpeech(phone);

    await pressControl('Faster');
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual(LETTER_SENTENCES);
    expect(phone.screenReader.announcements).toEqual([]);
  });

  test('an error is announced only after the last sentence', async () => {
    const phone = await openPaper(LETTER, SCREEN_READER_ON);
    await advanceToStartOfSpeech(phone);
    spyOnAdapterMethod(phone, 'keyValueStore.multiSet').mockImplementation(
      FAULTS.rejects,
    );

    await pressControl('Star', 'checkbox');
    await advanceToWord('noon');
    expect(phone.screenReader.announcements).toEqual([]);

    await finishSpeech();
    expect(phone.screenReader.announcements).toEqual([
      'Could not save. The phone may be full.',
    ]);
  });

  // A screen reader describes each element that receives its focus.
  test('the focus does not move', async () => {
    const phone = await renderApp(createScreenReaderPhone());
    const interruptedTexts = [];
    jest
      .spyOn(phone.adapters.screenReader, 'focusElement')
      .mockImplementation(() => interruptedTexts.push(getActiveSpeech(phone)));

    await capturePaper(phone, LETTER);
    await advanceToStartOfSpeech(phone);
    await advanceTime(3000);

    expect(interruptedTexts.filter(Boolean)).toEqual([]);
  });
});
