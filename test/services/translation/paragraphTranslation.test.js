import { translateParagraphs } from '../../../src/services/translation/paragraphTranslation';

/** Marks each call's result with brackets and, like ML Kit, drops its line breaks. */
const translateWithBrackets = async text => `[${text.replace(/\n/g, ' ')}]`;

function translateText(
  text,
  { translate = translateWithBrackets, ...options } = {},
) {
  return translateParagraphs(
    { translate },
    {
      text,
      sourceLang: 'en',
      targetLang: 'hi',
      onProgress: () => {},
      signal: new AbortController().signal,
      ...options,
    },
  );
}

test.each([
  [
    'paragraphs',
    'Dear Ann\n\nCome in. We are open.',
    '[Dear Ann]\n\n[Come in. We are open.]',
  ],
  ['table rows', 'Water 120\nRent 450', '[Water 120]\n[Rent 450]'],
  [
    'a wrapped sentence',
    'Please come to the clinic on\nthe first day of the month.',
    '[Please come to the clinic on the first day of the month.]',
  ],
])('keeps the structure of %s', async (_, text, expected) => {
  expect(await translateText(text)).toBe(expected);
});

test('translates a long paragraph in calls of at most 1,000 characters', async () => {
  const text = 'Take it daily. '.repeat(150).trim();
  const translate = jest.fn(async chunk => chunk);

  expect(await translateText(text, { translate })).toBe(text);
  expect(translate.mock.calls.map(([chunk]) => chunk.length)).toEqual([
    989, 989, 269,
  ]);
});

test('keeps the original of a paragraph whose translation is empty', async () => {
  expect(await translateText('Rx 500', { translate: async () => ' ' })).toBe(
    'Rx 500',
  );
});

test('never adds a paragraph', async () => {
  expect(
    await translateText('Hello', { translate: async () => 'one\n\ntwo' }),
  ).toBe('one\ntwo');
});

test('reports the translated share of the text', async () => {
  const onProgress = jest.fn();

  await translateText('Stop\n\nWait', { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

test('rejects instead of returning a partial translation', async () => {
  const translate = jest
    .fn()
    .mockResolvedValueOnce('रुकें')
    .mockRejectedValue(new Error('The model is missing'));

  await expect(translateText('Stop\n\nWait', { translate })).rejects.toThrow(
    'The model is missing',
  );
});

test('makes no further call after an abort', async () => {
  const controller = new AbortController();
  const translate = jest.fn(translateWithBrackets);

  const translation = translateText('Stop\n\nWait', {
    translate,
    signal: controller.signal,
  });
  controller.abort();

  await expect(translation).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(translate.mock.calls).toEqual([['Stop', 'en', 'hi']]);
});
