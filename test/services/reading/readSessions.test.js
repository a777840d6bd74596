import { createTextBlocks } from '../../fakes/createTextBlocks';
import {
  createPendingPromise,
  flushPromises,
  launchServices,
  rejectCalls,
} from '../launchServices';

const TRANSLATION = { translatedText: 'पहला पन्ना', translatedLang: 'hi' };

let services;
let phone;

beforeEach(async () => {
  services = await launchServices();
  phone = services.phone;
});

/** A photographed page whose image file has the page's text as its content. */
function createPage(text) {
  return {
    source: 'camera',
    temporaryImagePath: phone.fileSystem.writeTemporaryFile('page.jpg', {
      content: text,
    }),
    isTruncated: false,
    analysisInput: {
      blocks: createTextBlocks([text]),
      lang: 'en',
      readLang: 'en',
      region: 'US',
    },
  };
}

async function startSession(text = 'First page') {
  const readId = services.readSessions.startSession(createPage(text));
  await flushPromises();
  return services.readSessions.openSession(readId);
}

async function loadAfterRestart(session) {
  await flushPromises();
  const { readSessions } = await launchServices(phone);
  const reopenedSession = readSessions.openSession(session.getState().read.id);
  await flushPromises();
  return reopenedSession.getState().read;
}

const listContents = paths =>
  paths.map(path => phone.fileSystem.readFile(path).content);

test('a new read is ready while storage hangs', async () => {
  phone.adapters.keyValueStore.multiSet = createPendingPromise;

  const session = await startSession('First page');

  expect(session.getState()).toMatchObject({
    status: 'ready',
    read: { text: 'First page' },
  });
});

test('a new read is stored with its facts', async () => {
  const session = await startSession('1 tablet twice daily after food');

  expect(await loadAfterRestart(session)).toMatchObject({
    createdAt: '2027-01-09T12:00:00.000Z',
    source: 'camera',
    kind: 'medicine',
    keyFacts: { dosesPerDay: 2, food: 'after' },
  });
});

test('the photo moves from the cache to the documents directory', async () => {
  const session = await startSession();

  expect(session.getPhotoPaths()).toEqual([
    `/documents/${session.getState().read.imagePath}`,
  ]);
  expect(phone.fileSystem.listPaths()).toEqual(session.getPhotoPaths());
});

test('a read that is gone fails to open', async () => {
  const session = services.readSessions.openSession('deleted-id');

  await flushPromises();

  expect(session.getState().status).toBe('failed');
});

test('a translation is stored', async () => {
  const session = await startSession();

  await session.setTranslation(TRANSLATION);

  expect(await loadAfterRestart(session)).toMatchObject(TRANSLATION);
});

describe('more pages', () => {
  test('are all kept, in order, when added before the last save has ended', async () => {
    const session = await startSession('First page');

    session.addPage(createPage('Second page'));
    session.addPage(createPage('Third page'));

    expect(await loadAfterRestart(session)).toMatchObject({
      text: 'First page\n\nSecond page\n\nThird page',
    });
    expect(listContents(session.getPhotoPaths())).toEqual([
      'First page',
      'Second page',
      'Third page',
    ]);
  });

  test("keep the first page's facts when a later page shows the kind", async () => {
    const session = await startSession('EXP 01/2025');

    session.addPage(createPage('1 tablet twice daily after food'));

    expect(session.getState().read).toMatchObject({
      kind: 'medicine',
      keyFacts: { expiry: '2025-01-31', dosesPerDay: 2 },
    });
  });

  test('keep the star and drop the translation', async () => {
    const session = await startSession();
    await session.setStarred(true);
    await session.setTranslation(TRANSLATION);

    session.addPage(createPage('Second page'));

    expect(await loadAfterRestart(session)).toMatchObject({
      starred: true,
      translatedText: null,
    });
  });

  test('can be retaken, which replaces the last text and photo', async () => {
    const session = await startSession('First page');
    session.addPage(createPage('Blurred page'));

    session.replaceLastPage(createPage('Sharp page'));

    expect(await loadAfterRestart(session)).toMatchObject({
      text: 'First page\n\nSharp page',
    });
    expect(listContents(phone.fileSystem.listPaths()).sort()).toEqual([
      'First page',
      'Sharp page',
    ]);
  });
});

describe('a read that could not be saved', () => {
  let multiSet;
  let session;

  beforeEach(async () => {
    multiSet = rejectCalls(phone.adapters.keyValueStore, 'multiSet');
    session = await startSession('First page');
  });

  test('stays usable, with its photo', () => {
    expect(session.getState()).toMatchObject({
      status: 'ready',
      isSaveFailed: true,
    });
    expect(listContents(session.getPhotoPaths())).toEqual(['First page']);
  });

  test('leaves no file when it closes', async () => {
    await services.readSessions.closeSession(session.getState().read.id);

    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test('gets no star while the disk is still full', async () => {
    await expect(session.setStarred(true)).rejects.toThrow('multiSet failed');

    expect(session.getState().read.starred).toBe(false);
  });

  test('is saved by a star once the disk has room', async () => {
    multiSet.mockRestore();

    await session.setStarred(true);

    expect(await loadAfterRestart(session)).toMatchObject({
      text: 'First page',
      starred: true,
    });
  });

  test('is saved with the next page once the disk has room', async () => {
    multiSet.mockRestore();

    session.addPage(createPage('Second page'));
    await flushPromises();

    expect(session.getState().isSaveFailed).toBe(false);
    expect(
      listContents(phone.fileSystem.listPaths('/documents')).sort(),
    ).toEqual(['First page', 'Second page']);
  });
});
