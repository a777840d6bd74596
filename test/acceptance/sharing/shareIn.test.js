import { screen } from '@testing-library/react-native';
import { CORRUPT_IMAGE_CONTENT } from '../../fakes/imageFakes';
import { delayAdapterMethod } from '../../support/adapterFaults';
import {
  capturePaper,
  createSetUpPhone,
  listStoredReads,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { queryButton, queryHeading } from '../../support/screenQueries';
import { listStoredTexts } from '../../support/storedData';
import {
  finishSpeech,
  pressButtons,
  receivePhoto,
  receiveShare,
  receiveText,
  suspendApp,
} from '../../support/userActions';

const LAST_SETUP_STEP = { settings: { setupDone: false, setupStepIndex: 6 } };

describe('a share', () => {
  test('that starts the app is read once, even after a return and a restart', async () => {
    const phone = createSetUpPhone();
    phone.shareReceiver.emitImageShare();
    await renderApp(phone);
    await finishSpeech();
    await suspendApp(phone);
    await restartApp(phone);

    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      'Your new glasses are ready.',
    ]);
    expect(listStoredReads(phone)).toMatchObject([{ source: 'share-image' }]);
  });

  test('of text is read without recognition', async () => {
    const phone = await renderApp();
    await receiveText(phone, 'See you at noon.');

    expect(phone.speechEngine.getSpokenTexts()).toEqual(['See you at noon.']);
    expect(phone.textRecognizer.requests).toEqual([]);
    expect(listStoredReads(phone)).toMatchObject([
      { source: 'share-text', imagePath: null },
    ]);
  });

  test('replaces the open screens, so that Back leads to Home', async () => {
    const phone = await renderApp();
    await pressButtons('Settings', 'About');
    await receiveText(phone, 'See you at noon.');
    await pressButtons('Back');

    expect(queryButton('Past reads')).toBeOnTheScreen();
  });

  test('during a reading stops that reading and keeps both reads', async () => {
    const phone = await renderApp();
    await capturePaper(phone, ['First sentence. Second sentence.']);
    await receiveText(phone, 'See you at noon.');
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      'First sentence.',
      'See you at noon.',
    ]);
    expect(listStoredTexts(phone)).toEqual([
      'First sentence. Second sentence.',
      'See you at noon.',
    ]);
  });

  test('discards an earlier photo that is still being recognised', async () => {
    const phone = await renderApp();
    delayAdapterMethod(phone, 'textRecognizer.recognizeText', 3000);
    await receivePhoto(phone, ['The earlier photo.']);
    expect(queryHeading('Reading…')).toBeOnTheScreen();

    await receiveText(phone, 'The later text.');
    await finishSpeech();
    expect(phone.speechEngine.getSpokenTexts()).toEqual(['The later text.']);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test('during Setup waits until Setup ends', async () => {
    const phone = await renderApp(createSetUpPhone(LAST_SETUP_STEP));
    await receivePhoto(phone, ['See you at noon.']);
    expect(screen.getByText('Step 7 of 7')).toBeOnTheScreen();

    await pressButtons('Finish');
    await finishSpeech();
    expect(phone.speechEngine.getSpokenTexts()).toEqual(['See you at noon.']);
  });

  test('during Setup replaces an earlier one, whose file is deleted', async () => {
    const phone = await renderApp(createSetUpPhone(LAST_SETUP_STEP));
    await receivePhoto(phone, ['The earlier photo.']);
    await receiveText(phone, 'The later text.');
    await pressButtons('Finish');

    expect(listStoredTexts(phone)).toEqual(['The later text.']);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test('beyond 20,000 characters is cut before a split emoji, with a notice', async () => {
    const keptText = `${'Some more words now. '.repeat(952)}The end`;
    expect(keptText).toHaveLength(19999);
    const phone = await renderApp();
    await receiveText(phone, `${keptText}😀 and more`);

    expect(listStoredTexts(phone)).toEqual([keptText]);
    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      'This text is very long.',
    ]);
  });
});

describe('a share that cannot be read', () => {
  const TOO_LARGE_MESSAGE = 'This file is too large. The limit is 50 MB.';

  test.each([
    [{ type: 'text', text: ' \n\u200B' }, 'The shared text is empty.'],
    [{ type: 'unsupported' }, 'Can only read photos and text.'],
    [{ type: 'oversized' }, TOO_LARGE_MESSAGE],
    [
      { type: 'unreadable' },
      'Could not open what was shared. Please share it again.',
    ],
  ])('%j shows and says "%s"', async (share, message) => {
    const phone = await renderApp();
    await receiveShare(phone, share);

    expect(queryHeading(message)).toBeOnTheScreen();
    expect(phone.speechEngine.getSpokenTexts()).toEqual([message]);
  });

  test.each([
    [
      { content: CORRUPT_IMAGE_CONTENT },
      'This photo could not be opened. Try another one.',
    ],
    [{ size: 50 * 1024 * 1024 + 1 }, TOO_LARGE_MESSAGE],
  ])('the image %j shows "%s" and is deleted', async (file, message) => {
    const phone = createSetUpPhone();
    phone.shareReceiver.emitImageShare(file);
    await renderApp(phone);

    expect(queryHeading(message)).toBeOnTheScreen();
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test('an image without text says so, and Close leads to Home', async () => {
    await receivePhoto(await renderApp(), []);
    expect(queryHeading(/^No text found/)).toBeOnTheScreen();

    await pressButtons('Close');
    expect(queryButton('Past reads')).toBeOnTheScreen();
  });
});
