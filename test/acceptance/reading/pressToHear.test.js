import { fireEvent, screen } from '@testing-library/react-native';
import { fireGesture } from '../../support/fireGesture';
import { BILL, LETTER } from '../../support/paperTexts';
import { getActiveSpeech, openPaper } from '../../support/readingActions';
import { advanceTime, pressControl } from '../../support/renderApp';
import { finishSpeech } from '../../support/userActions';

async function pressSentence(sentence) {
  fireEvent.press(screen.getByText(sentence));
  await advanceTime();
}

function dragList() {
  const list = screen.getByTestId('reading-list');
  const event = { nativeEvent: { contentOffset: { x: 0, y: 40 } } };
  fireEvent(list, 'scrollBeginDrag', event);
  fireEvent(list, 'scrollEndDrag', event);
}

test('pressing a sentence inside a paragraph reads from it to the end', async () => {
  const phone = await openPaper(LETTER);
  await pressControl('Pause');

  await pressSentence('Please collect them on Friday.');
  await finishSpeech();

  expect(phone.speechEngine.getSpokenTexts().slice(1)).toEqual([
    'Please collect them on Friday.',
    'The shop closes at noon.',
  ]);
});

test('pressing a key fact reads from its label', async () => {
  const phone = await openPaper(BILL);

  await pressSentence('5 March 2027');
  await finishSpeech();

  expect(phone.speechEngine.getSpokenTexts().slice(1, 4)).toEqual([
    'Pay by',
    '5 March 2027',
    'Account number',
  ]);
});

test.each([
  ['a drag', dragList],
  ['a pinch', () => fireGesture('text-pinch', { scale: 2 })],
])('lifting the finger after %s reads nothing', async (_, performGesture) => {
  const phone = await openPaper(LETTER);
  await pressControl('Pause');

  await performGesture();
  await pressSentence('The shop closes at noon.');

  expect(getActiveSpeech(phone)).toBeNull();
});
