import { act } from '@testing-library/react-native';
import { listPassageButtons, openText } from '../../support/readingActions';
import { finishSpeech } from '../../support/userActions';
import { getTextContent } from './passageElements';

const SENTENCE = 'The garden is open to visitors all day. ';
const UNPUNCTUATED_WORDS = 'the garden is open and ';

const repeatToLength = (text, length) => ''.padEnd(length, text).trim();

/** Runs `emitEvent` and counts the rows in which any element received a new props object. */
function countRenderedRows(rows, emitEvent) {
  const listProps = row => row.findAll(() => true).map(node => node.props);
  const previousProps = new Set(rows.flatMap(listProps));
  act(emitEvent);
  return rows.filter(row =>
    listProps(row).some(props => !previousProps.has(props)),
  ).length;
}

test.each([
  ['sentences', SENTENCE],
  ['unpunctuated words', UNPUNCTUATED_WORDS],
  ['letters without a space', 'x'],
])(
  '20,000 characters of %s mount as a few rows of at most 300 characters',
  async (_, text) => {
    await openText(repeatToLength(text, 20000));

    const rowLengths = listPassageButtons().map(
      row => getTextContent(row).length,
    );
    expect(Math.max(...rowLengths)).toBeLessThanOrEqual(300);
    expect(rowLengths.length).toBeLessThanOrEqual(20);
  },
);

test('inside a 20,000-character paragraph, a speech event renders at most two rows', async () => {
  const { speechEngine } = await openText(repeatToLength(SENTENCE, 20000));
  const rows = listPassageButtons();
  const rowCounts = [];

  // Ten sentences cross from the first row into the second.
  for (let sentenceIndex = 0; sentenceIndex < 10; sentenceIndex += 1) {
    const { utteranceId } = speechEngine.getActiveRequest();
    for (const event of [{ type: 'word', charIndex: 4 }, { type: 'finish' }]) {
      rowCounts.push(
        countRenderedRows(rows, () =>
          speechEngine.emitEvent({ ...event, utteranceId }),
        ),
      );
    }
  }

  expect(new Set(rowCounts)).toEqual(new Set([1, 2]));
});

test('unpunctuated text is spoken in pieces that lose no word', async () => {
  const text = repeatToLength(UNPUNCTUATED_WORDS, 1000);
  const { speechEngine } = await openText(text);

  await finishSpeech();

  expect(speechEngine.requests.length).toBeGreaterThan(1);
  expect(speechEngine.getSpokenTexts().join(' ')).toBe(text);
});
