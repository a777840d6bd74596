import { createTextBlocks } from '../../fakes/createTextBlocks';
import { CORRUPT_IMAGE_CONTENT } from '../../fakes/imageFakes';
import {
  createPendingPromise,
  launchServices,
  rejectCalls,
} from '../launchServices';

let services;
let phone;
let controller;

beforeEach(async () => {
  services = await launchServices();
  phone = services.phone;
  controller = new AbortController();
});

function recognizePhoto({ source = 'camera', file } = {}) {
  const path = phone.fileSystem.writeTemporaryFile('capture.jpg', file);
  return services.recognitionPipeline.recognizePhoto({
    path,
    source,
    signal: controller.signal,
  });
}

function receiveShare(share) {
  return services.recognitionPipeline.receiveShare(share, controller.signal);
}

describe('a photo', () => {
  test('is replaced by its 2048 px copy', async () => {
    const page = await recognizePhoto();

    expect(phone.imageResizer.requests).toMatchObject([{ maxSidePx: 2048 }]);
    expect(phone.fileSystem.listPaths()).toEqual([page.temporaryImagePath]);
  });

  test.each([
    ['de', 'Latin'],
    ['mr', 'Devanagari'],
  ])(
    'with readLang %s is recognised in the %s script',
    async (readLang, script) => {
      await services.settingsRepository.updateSettings({ readLang });

      await recognizePhoto();

      expect(phone.textRecognizer.requests).toMatchObject([{ script }]);
    },
  );

  test.each([
    ['en', 'en'],
    ['ja', 'mr'],
    [null, 'mr'],
  ])(
    'identified as %s has the language %s for a Marathi reader',
    async (identifiedLang, expected) => {
      await services.settingsRepository.updateSettings({ readLang: 'mr' });
      phone.translator.setIdentifiedLanguage(identifiedLang);

      const { analysisInput } = await recognizePhoto();

      expect(analysisInput.lang).toBe(expected);
    },
  );

  test.each([
    ['camera', { width: 1536, height: 2048 }],
    ['gallery', undefined],
  ])(
    'from the %s has the size %j for the cut-off check',
    async (source, expected) => {
      const { analysisInput } = await recognizePhoto({ source });

      expect(analysisInput.imageSize).toEqual(expected);
    },
  );

  test.each([
    [0.9, false],
    [null, true],
  ])(
    'with confidence %s has its sharpness measured: %s',
    async (confidence, expected) => {
      phone.textRecognizer.setBlocks(
        createTextBlocks(['Hello'], { confidence }),
      );

      const { analysisInput } = await recognizePhoto();

      expect(Number.isFinite(analysisInput.sharpness)).toBe(expected);
    },
  );

  test.each([
    ['translator', 'identifyLanguage'],
    ['imageResizer', 'readLuminance'],
  ])('is still read when %s.%s hangs', async (adapterName, methodName) => {
    const blocks = createTextBlocks(['Hello'], { confidence: null });
    phone.textRecognizer.setBlocks(blocks);
    phone.adapters[adapterName][methodName] = createPendingPromise;

    const page = recognizePhoto();
    await jest.advanceTimersByTimeAsync(5000);

    expect((await page).analysisInput).toMatchObject({ blocks, lang: 'en' });
  });
});

describe('a rejected photo leaves no file', () => {
  test.each([
    [{ content: CORRUPT_IMAGE_CONTENT }, 'IMAGE_UNREADABLE'],
    [{ size: 50 * 1024 * 1024 + 1 }, 'IMAGE_TOO_LARGE'],
  ])('if the file has %j: %s', async (file, code) => {
    await expect(recognizePhoto({ file })).rejects.toMatchObject({ code });

    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test.each([
    ['it has no blocks', 'NO_TEXT', () => phone.textRecognizer.setBlocks([])],
    [
      'its lines are blank',
      'NO_TEXT',
      () => phone.textRecognizer.setBlocks([{ lines: [{ text: ' ' }] }]),
    ],
    [
      'recognition fails',
      'NO_TEXT',
      () => rejectCalls(phone.adapters.textRecognizer, 'recognizeText'),
    ],
    ['the signal aborts', 'CANCELLED', () => controller.abort()],
  ])('if %s: %s', async (_, code, causeFailure) => {
    const page = recognizePhoto();

    causeFailure();

    await expect(page).rejects.toMatchObject({ code });
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

describe('a share', () => {
  test('of an image is recognised', async () => {
    const path = phone.fileSystem.writeTemporaryFile('shared.jpg');

    const page = await receiveShare({ type: 'image', path });

    expect(page).toMatchObject({
      source: 'share-image',
      analysisInput: {
        blocks: [{ lines: [{ text: 'Your new glasses are ready.' }] }],
      },
    });
  });

  test('of text skips recognition', async () => {
    const page = await receiveShare({
      type: 'text',
      text: ' Su cita es el lunes.\n',
    });

    expect(page).toMatchObject({
      source: 'share-text',
      analysisInput: { text: 'Su cita es el lunes.', lang: 'es' },
    });
    expect(phone.textRecognizer.requests).toEqual([]);
  });

  test.each([
    [20000, false],
    [20001, true],
  ])('of %d characters is truncated: %s', async (length, isTruncated) => {
    const page = await receiveShare({ type: 'text', text: 'a'.repeat(length) });

    expect(page).toMatchObject({
      isTruncated,
      analysisInput: { text: 'a'.repeat(20000) },
    });
  });

  test('is never truncated inside an amount', async () => {
    const text = ' Total due 1,240.50'.padStart(20005, 'a');

    const { analysisInput } = await receiveShare({ type: 'text', text });

    expect(analysisInput.text.slice(-11)).toBe(' Total due ');
  });

  test.each([
    [{ type: 'text', text: '' }, 'EMPTY_TEXT'],
    [{ type: 'text', text: ' \n\u200B' }, 'EMPTY_TEXT'],
    [{ type: 'unsupported' }, 'UNSUPPORTED_TYPE'],
    [{ type: 'oversized' }, 'IMAGE_TOO_LARGE'],
    [{ type: 'unreadable' }, 'SHARE_UNREADABLE'],
  ])('of %j is rejected with %s', async (share, code) => {
    await expect(receiveShare(share)).rejects.toMatchObject({ code });
  });
});
