import {
  createPendingPromise,
  flushPromises,
  launchServices,
  rejectCalls,
} from './launchServices';

const LONG_TEXT = 'Take it daily. '.repeat(260).trim();

let services;
let phone;

beforeEach(async () => {
  services = await launchServices();
  phone = services.phone;
});

describe('sharing photos', () => {
  const sharePhotos = photoPaths =>
    services.readSharer.sharePhotos({
      readId: 'read-1',
      photoPaths,
      caption: 'Please help',
      text: 'Paper 1',
    });

  test('sends a cached copy of each existing page, with the caption', async () => {
    phone.fileSystem.writeFile('/documents/1.jpg', { content: 'first' });
    phone.fileSystem.writeFile('/documents/3.jpg', { content: 'third' });

    await sharePhotos([
      '/documents/1.jpg',
      '/documents/2.jpg',
      '/documents/3.jpg',
    ]);

    const [{ paths, caption }] = phone.shareSheet.sharedFiles;
    expect(paths.map(path => phone.fileSystem.readFile(path).content)).toEqual([
      'first',
      'third',
    ]);
    expect(caption).toBe('Please help');
  });

  test.each([[[]], [['/documents/missing.jpg']]])(
    'sends the text for the paths %j',
    async photoPaths => {
      await sharePhotos(photoPaths);

      expect(phone.shareSheet.sharedTexts).toEqual(['Paper 1']);
    },
  );
});

describe('an audio file', () => {
  /** `outcome` resolves the file's path or the error's code. */
  async function startAudioFile() {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const outcome = services.readSharer
      .createAudioFile({
        readId: 'read-1',
        text: LONG_TEXT,
        lang: 'en',
        onProgress,
        signal: controller.signal,
      })
      .catch(error => error.code);
    await flushPromises();
    return { controller, onProgress, outcome };
  }

  test('holds the whole of a text above the length limit', async () => {
    const { outcome } = await startAudioFile();

    await jest.runAllTimersAsync();

    const [{ chunks }] = phone.speechEngine.synthesisRequests;
    expect(chunks.map(({ length }) => length)).toEqual([989, 989, 989, 929]);
    expect(phone.fileSystem.readFile(await outcome).content).toBe(LONG_TEXT);
  });

  test('uses the chosen voice and rate', async () => {
    await services.settingsRepository.updateSettings({
      voiceId: 'en-GB-2',
      rate: 1.3,
    });

    await startAudioFile();

    expect(phone.speechEngine.synthesisRequests).toMatchObject([
      { voiceId: 'en-GB-2', rate: 1.3 },
    ]);
  });

  test('reports its progress', async () => {
    const { onProgress } = await startAudioFile();

    await jest.runAllTimersAsync();

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });

  test('is not written after a cancellation', async () => {
    const { controller, outcome } = await startAudioFile();

    controller.abort();
    await jest.runAllTimersAsync();

    expect(await outcome).toBe('CANCELLED');
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test('fails after a minute without progress', async () => {
    services.adapters.speechEngine.synthesizeToFile = createPendingPromise;
    const { outcome } = await startAudioFile();

    await jest.advanceTimersByTimeAsync(60000);

    expect(await outcome).toBe('TIMEOUT');
  });

  test('is not cancelled by late progress of an earlier one', async () => {
    const { controller } = await startAudioFile();
    controller.abort();
    await flushPromises();
    phone.speechEngine.synthesisRequests[0].onProgress(0.25);
    await jest.advanceTimersByTimeAsync(59900);

    const { outcome } = await startAudioFile();
    await jest.runAllTimersAsync();

    expect(await outcome).toMatch(/^\/cache\/outgoing\/read-1_.+\.wav$/);
  });

  test('is not offered if the engine does not answer', async () => {
    rejectCalls(phone.adapters.speechEngine, 'canSynthesizeToFile');

    expect(await services.readSharer.canCreateAudioFile()).toBe(false);
  });
});
