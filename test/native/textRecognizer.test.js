import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('textRecognizer on %s', platform => {
  let phone;
  let textRecognizer;

  beforeEach(() => {
    phone = installNativeModules(platform);
    textRecognizer =
      require('../../src/native/textRecognizer').createTextRecognizer();
  });

  function recognizePage(script = 'Latin') {
    const path = `${phone.fileSystem.cacheDirectory}/page 1.jpg`;
    phone.fileSystem.writeFile(path, { image: { width: 1536, height: 2048 } });
    return textRecognizer.recognizeText(path, script);
  }

  test('keeps the lines of each block together', async () => {
    const paragraphs = [['City Water', 'Main Street'], ['Total 40.00']];
    phone.textRecognizer.setParagraphs(paragraphs);

    const blocks = await recognizePage();

    expect(blocks.map(block => block.lines.map(line => line.text))).toEqual(
      paragraphs,
    );
  });

  test("returns a line's geometry, with its confidence on Android only", async () => {
    phone.textRecognizer.setParagraphs(['Total'], { confidence: 0.42 });

    const [{ lines }] = await recognizePage();

    expect(lines).toEqual([
      {
        text: 'Total',
        frame: { left: 200, top: 200, width: 90, height: 36 },
        cornerPoints: [
          { x: 200, y: 200 },
          { x: 290, y: 200 },
          { x: 290, y: 236 },
          { x: 200, y: 236 },
        ],
        confidence: platform === 'android' ? 0.42 : undefined,
      },
    ]);
  });

  test('passes an encoded file URI and the script', async () => {
    phone.textRecognizer.setParagraphs(['वीज बिल']);

    await recognizePage('Devanagari');

    expect(phone.textRecognizer.nativeModule.recognize).toHaveBeenCalledWith(
      `file://${phone.fileSystem.cacheDirectory}/page%201.jpg`,
      'Devanagari',
    );
  });

  test('resolves no blocks, or rejects on iOS, for a page without text', async () => {
    const [result] = await Promise.allSettled([recognizePage()]);

    expect(result).toMatchObject(
      platform === 'ios' ? { status: 'rejected' } : { value: [] },
    );
  });
});
