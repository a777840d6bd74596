import { createLongText } from './states/fixtures';
import { openRead } from './states/reading';
import { scrollToMessage } from './states/steps';
import { setUpHostPage } from './support/setUpHostPage';

const reachState = setUpHostPage();

function openText(text, textScale) {
  return reachState({
    ...openRead('other', { read: { text }, settings: { textScale } }),
    expectedKey: 'reading.pause',
  });
}

async function skipSentences(app, sentenceCount) {
  for (let index = 0; index < sentenceCount; index += 1) {
    await app.endUtterance('finish');
    await app.waitUntilIdle();
  }
}

/** Speaks `wordCount` words, and lists those that were out of view while highlighted. */
async function listHiddenWords(app, wordCount) {
  const hiddenWords = [];
  for (let index = 0; index < wordCount; index += 1) {
    await app.speakNextWord();
    const { text, isInView } = await app.callHost('getSpokenWord');
    if (!isInView) {
      hiddenWords.push(`${index}: ${text}`);
    }
  }
  return hiddenWords;
}

test.each([
  { kind: 'other', textScale: 1.25, viewportName: 'small', wordCount: 60 },
  { kind: 'other', textScale: 4, viewportName: 'phone', wordCount: 60 },
  { kind: 'other', textScale: 4, viewportName: 'landscape', wordCount: 20 },
  { kind: 'medicine', textScale: 4, viewportName: 'phone', wordCount: 30 },
])(
  'keeps the spoken word of kind $kind in view at scale $textScale in the $viewportName viewport',
  async ({ kind, textScale, viewportName, wordCount }) => {
    const app = await reachState(
      {
        ...openRead(kind, { settings: { textScale } }),
        expectedKey: 'reading.pause',
      },
      { viewportName },
    );

    expect(await listHiddenWords(app, wordCount)).toEqual([]);
  },
);

test('keeps the spoken word in view beyond the rows that were first mounted', async () => {
  const app = await openText(createLongText(280), 1.25);

  await skipSentences(app, 60);

  expect(await listHiddenWords(app, 30)).toEqual([]);
});

test.each([1.25, 4])(
  'Replay brings the first word back into view at scale %d',
  async textScale => {
    const app = await openText(`Welcome. ${createLongText(280)}`, textScale);
    await skipSentences(app, 12);

    await app.getControl('reading.replay').click();
    await app.waitUntilIdle();

    expect(await app.callHost('getSpokenWord')).toEqual({
      text: 'Welcome',
      isInView: true,
    });
  },
);

test('Replay brings the first word back into view after the user has scrolled away', async () => {
  const app = await openText(`Welcome. ${createLongText(12)}`, 1.25);
  await app.callHost('advanceClock', 10000);
  await scrollToMessage('common.delete')(app);
  await app.waitUntilIdle();

  await app.getControl('reading.replay').click();
  await app.waitUntilIdle();

  expect(await app.callHost('getSpokenWord')).toEqual({
    text: 'Welcome',
    isInView: true,
  });
});

describe('while paused far into a long text, the word stays in view', () => {
  let app;

  beforeEach(async () => {
    app = await openText(createLongText(280), 1.25);
    await skipSentences(app, 60);
    await app.getControl('reading.pause').click();
    await app.callHost('advanceClock', 10000);
  });

  test('when the text grows to 400%', async () => {
    const slider = app.getControl('settings.textSize', 'slider');
    const { width, height } = await slider.boundingBox();

    await slider.click({ position: { x: width - 2, y: height / 2 } });
    await app.waitUntilIdle();

    expect((await app.callHost('getSpokenWord')).isInView).toBe(true);
  });

  test('when the phone is rotated', async () => {
    await app.resizeWindow('landscape');

    expect((await app.callHost('getSpokenWord')).isInView).toBe(true);
  });
});
