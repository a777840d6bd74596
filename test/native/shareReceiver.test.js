import { setImmediate as flushPromises } from 'timers/promises';
import {
  MAX_IMAGE_SIZE_BYTES,
  MAX_SHARED_TEXT_LENGTH,
} from '../../src/constants/limits';
import {
  APP_GROUP_DIRECTORY,
  createShareSender,
  createTextFile,
} from './fakes/createShareSender';
import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

let phone;
let sender;
let shareReceiver;

function setUpReceiver(platform) {
  phone = installNativeModules(platform);
  sender = createShareSender(phone);
  shareReceiver =
    require('../../src/native/shareReceiver').createShareReceiver();
}

/** Subscribes, and resolves the list to which each reported share is added. */
async function collectShares() {
  const shares = [];
  shareReceiver.subscribe(share => shares.push(share));
  await flushPromises();
  return shares;
}

async function activateApp() {
  phone.appLifecycle.setAppState('active');
  await flushPromises();
}

const listPaths = directory =>
  [...phone.fileSystem.files.keys()].filter(path => path.startsWith(directory));
const listCachePaths = () => listPaths(phone.fileSystem.cacheDirectory);

describe.each(PLATFORMS)('shareReceiver on %s', platform => {
  beforeEach(() => setUpReceiver(platform));

  test('reports nothing on a normal launch', async () => {
    expect(await collectShares()).toEqual([]);
  });

  test.each([
    ['plain text', 'Your bill is due.'],
    ['Devanagari text', 'बिल की राशि ₹1,240'],
    ['text that starts with a link', 'https://example.com/bill is ready'],
    ['empty text', ''],
  ])('reports %s that started the app', async (_description, text) => {
    sender.shareText(text);

    expect(await collectShares()).toEqual([{ type: 'text', text }]);
  });

  test('reports a share that arrives while the app is running', async () => {
    const shares = await collectShares();

    sender.shareText('Second notice');
    await activateApp();

    expect(shares).toEqual([{ type: 'text', text: 'Second notice' }]);
  });

  test('does not repeat a share when the app is opened again', async () => {
    sender.shareText('Notice');
    const shares = await collectShares();

    await activateApp();

    expect(shares).toHaveLength(1);
  });

  test('reports the same text twice if it is shared twice', async () => {
    sender.shareText('Notice');
    const shares = await collectShares();

    sender.shareText('Notice');
    await activateApp();

    expect(shares).toHaveLength(2);
  });

  test('reports an image as a copy in the cache', async () => {
    sender.shareImage();

    const shares = await collectShares();

    expect(listCachePaths()).toHaveLength(1);
    expect(shares).toEqual([{ type: 'image', path: listCachePaths()[0] }]);
  });

  test('does not overwrite the copy of an earlier image', async () => {
    sender.shareImage();
    await collectShares();

    sender.shareImage();
    await activateApp();

    expect(listCachePaths()).toHaveLength(2);
  });

  test.each([
    [MAX_IMAGE_SIZE_BYTES, 'image'],
    [MAX_IMAGE_SIZE_BYTES + 1, 'oversized'],
  ])('reports an image of %i bytes as %s', async (size, expectedType) => {
    sender.shareImage({ size });

    expect(await collectShares()).toMatchObject([{ type: expectedType }]);
  });

  test('reports a failure of the native module as unreadable', async () => {
    phone.shareReceiver.nativeModule.getFileNames.mockRejectedValueOnce(
      new Error('The intent has no EXTRA_STREAM.'),
    );

    expect(await collectShares()).toEqual([{ type: 'unreadable' }]);
  });

  test('deletes the partial copy of an unreadable image', async () => {
    sender.shareImage();
    phone.fileSystem.nativeModule.copyFile.mockImplementationOnce(
      async (_source, targetPath) => {
        phone.fileSystem.writeFile(targetPath);
        throw new Error('No space left on device');
      },
    );

    expect(await collectShares()).toEqual([{ type: 'unreadable' }]);
    expect(listCachePaths()).toEqual([]);
  });
});

describe('shareReceiver with an Android stream', () => {
  beforeEach(() => setUpReceiver('android'));

  test.each([
    ['application/pdf', 'application/pdf', 'unsupported'],
    ['application/pdf', 'image/*', 'unsupported'],
    ['text/x-vcard', 'text/plain', 'unsupported'],
    [null, '*/*', 'unsupported'],
    [null, null, 'unsupported'],
    ['image/png', '*/*', 'image'],
    [null, 'image/*', 'image'],
    ['application/octet-stream', 'image/jpeg', 'image'],
  ])(
    'reports provider type %s with intent type %s as %s',
    async (mimeType, intentMimeType, expectedType) => {
      sender.shareStream({ size: 2048 }, mimeType, { intentMimeType });

      expect(await collectShares()).toMatchObject([{ type: expectedType }]);
    },
  );

  test.each([
    'file:///data/user/0/com.papertell/files/notes.txt',
    '/data/user/0/com.papertell/files/notes.txt',
  ])('does not read the non-content URI %s', async contentUri => {
    sender.shareStream(createTextFile('Private'), 'text/plain', { contentUri });

    expect(await collectShares()).toEqual([{ type: 'unreadable' }]);
  });

  test('does not copy an image that its provider reports as oversized', async () => {
    sender.shareImage({ size: MAX_IMAGE_SIZE_BYTES + 1 });

    await collectShares();

    expect(phone.fileSystem.nativeModule.copyFile).not.toHaveBeenCalled();
  });

  test('discards an oversized image whose provider reports no size', async () => {
    sender.shareStream({ size: MAX_IMAGE_SIZE_BYTES + 1 }, 'image/jpeg', {
      fileSize: -1,
    });

    expect(await collectShares()).toEqual([{ type: 'oversized' }]);
    expect(listCachePaths()).toEqual([]);
  });

  test('reports the content of a text file', async () => {
    sender.shareStream(createTextFile('Fällig am 5. März'), 'text/plain');

    expect(await collectShares()).toEqual([
      { type: 'text', text: 'Fällig am 5. März' },
    ]);
  });

  test('keeps no copy of a text file', async () => {
    sender.shareStream(createTextFile('Notice'), 'text/plain');

    await collectShares();

    expect(listCachePaths()).toEqual([]);
  });

  test.each(['a', 'ü', 'क', '💊'])(
    'reads a long file of "%s" only to a whole character past the limit',
    async character => {
      const fileText = character.repeat(200000);
      sender.shareStream(createTextFile(fileText), 'text/plain');

      const [{ text }] = await collectShares();

      expect(new Set(text)).toEqual(new Set([character]));
      expect([...text].length).toBeGreaterThan(MAX_SHARED_TEXT_LENGTH);
      expect(text.length).toBeLessThan(fileText.length);
    },
  );

  test('reports a text file that is not UTF-8 as unreadable', async () => {
    sender.shareStream(createTextFile([0xff, 0xd8, 0xff, 0xe0]), 'text/plain');

    expect(await collectShares()).toEqual([{ type: 'unreadable' }]);
  });
});

describe('shareReceiver with the iOS App Group', () => {
  beforeEach(() => setUpReceiver('ios'));

  test.each([
    ['text', () => sender.shareText('Notice')],
    ['an image', () => sender.shareImage()],
    [
      'an oversized image',
      () => sender.shareImage({ size: MAX_IMAGE_SIZE_BYTES + 1 }),
    ],
  ])('removes %s from the App Group', async (_description, sendShare) => {
    sendShare();

    await collectShares();

    expect(listPaths(APP_GROUP_DIRECTORY)).toEqual([]);
  });

  test('removes an image that could not be copied', async () => {
    sender.shareImage();
    phone.fileSystem.nativeModule.copyFile.mockRejectedValueOnce(
      new Error('No space left on device'),
    );

    await collectShares();

    expect(listPaths(APP_GROUP_DIRECTORY)).toEqual([]);
  });
});
