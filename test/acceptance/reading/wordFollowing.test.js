import { fireGesture } from '../../support/fireGesture';
import { advanceToWord, openText } from '../../support/readingActions';
import {
  advanceTime,
  getHighlightedWord,
  pressControl,
} from '../../support/renderApp';
import { createListLayout } from './createListLayout';

// Shorter than the shortest word takes to speak.
const SAMPLE_INTERVAL_MS = 200;

/** The distinct words "w<start>" to "w<end>", joined by `separator`. */
function joinWords(start, end, separator) {
  return Array.from(
    { length: end - start + 1 },
    (_, index) => `w${start + index}`,
  ).join(separator);
}

async function openLaidOutText(text, { platform = 'android', textScale }) {
  await openText(text, { settings: { textScale } });
  return createListLayout(platform);
}

/** Listens to the end, and lists the words that were in view while they were highlighted. */
async function collectVisibleWords(layout) {
  const visibleWords = new Set();
  for (let word = getHighlightedWord(); word; word = getHighlightedWord()) {
    if (layout.isWordVisible(word)) {
      visibleWords.add(word);
    }
    await advanceTime(SAMPLE_INTERVAL_MS);
    layout.layOutNewPassages();
  }
  return [...visibleWords];
}

describe('every spoken word is in view', () => {
  // One-word lines before full ones make a proportional estimate miss.
  const UNEVEN_TEXT = `${joinWords(1, 20, '\n')} ${joinWords(21, 60, ' ')}`;

  test.each([
    { platform: 'android', textScale: 1 },
    { platform: 'android', textScale: 4 },
    { platform: 'ios', textScale: 1 },
    { platform: 'ios', textScale: 4 },
  ])('with the lines of $platform at text scale $textScale', async options => {
    const layout = await openLaidOutText(UNEVEN_TEXT, options);

    expect(await collectVisibleWords(layout)).toEqual(UNEVEN_TEXT.split(/\s/));
  });

  test('by an estimate while no lines are reported', async () => {
    const text = joinWords(10, 40, ' ');
    const layout = await openLaidOutText(text, {
      platform: null,
      textScale: 4,
    });

    expect(await collectVisibleWords(layout)).toEqual(text.split(' '));
  });

  test('in rows that were not mounted at first', async () => {
    const text = joinWords(10, 35, '\n\n');
    const layout = await openLaidOutText(text, { textScale: 4 });

    expect(await collectVisibleWords(layout)).toEqual(text.split('\n\n'));
  });
});

test('the list stays still while the spoken word is in view', async () => {
  const layout = await openLaidOutText(joinWords(1, 20, ' '), { textScale: 1 });

  await advanceToWord('w20');

  expect(layout.getScrollOffset()).toBe(0);
});

test.each([
  ['a drag', ['scrollBeginDrag', 'scroll', 'scrollEndDrag']],
  ['a scroll by the screen reader', ['scroll']],
])('the list yields to %s, then follows again', async (_, eventNames) => {
  const layout = await openLaidOutText(joinWords(1, 60, ' '), { textScale: 4 });
  await pressControl('Pause');
  await advanceTime(2000);
  await pressControl('Play');

  layout.scrollAsUser(eventNames, 6000);
  await advanceTime(2000);
  expect(layout.getScrollOffset()).toBe(6000);

  await advanceTime(5000);
  expect(layout.isWordVisible(getHighlightedWord())).toBe(true);
});

test('the paused word stays in view when the text is enlarged', async () => {
  const layout = await openLaidOutText(joinWords(1, 40, ' '), { textScale: 1 });
  await advanceToWord('w20');
  await pressControl('Pause');

  await fireGesture('text-pinch', { scale: 4 });
  layout.layOutAllPassages();

  expect(layout.isWordVisible('w20')).toBe(true);
});
