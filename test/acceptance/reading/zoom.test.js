import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGesture } from '../../support/fireGesture';
import { BILL, LETTER, LETTER_SENTENCES } from '../../support/paperTexts';
import { advanceToWord, openPaper } from '../../support/readingActions';
import { advanceTime } from '../../support/renderApp';
import { finishSpeech } from '../../support/userActions';
import { getPassageElement } from './passageElements';

const SLIDER_WIDTH = 200;

const getTextStyle = text =>
  StyleSheet.flatten(getPassageElement(text).props.style);
const getBodyStyle = () => getTextStyle('The shop closes at noon.');
const pinchText = scale => fireGesture('text-pinch', { scale });

describe('slider', () => {
  beforeEach(async () => {
    await openPaper(LETTER);
    fireEvent(screen.getByLabelText('Text size'), 'layout', {
      nativeEvent: { layout: { width: SLIDER_WIDTH } },
    });
    await advanceTime();
  });

  test.each([
    [-50, { fontSize: 24, lineHeight: 36 }],
    [SLIDER_WIDTH + 50, { fontSize: 96, lineHeight: 125 }],
  ])(
    'a drag past the end, to x = %d, stops at %j',
    async (x, expectedStyle) => {
      await fireGesture('slider-drag', { x });

      expect(getBodyStyle()).toMatchObject(expectedStyle);
    },
  );

  test('a press on the middle of the track sets 250%', async () => {
    await fireGesture('slider-press', { x: SLIDER_WIDTH / 2 });

    expect(getBodyStyle().fontSize).toBe(60);
  });
});

describe('pinch', () => {
  test.each([
    [0.1, 24],
    [1.5, 72],
    [10, 96],
  ])('by %d from 200%% gives font size %d', async (scale, expectedFontSize) => {
    await openPaper(LETTER, { settings: { textScale: 2 } });

    await pinchText(scale);

    expect(getBodyStyle().fontSize).toBe(expectedFontSize);
  });

  test('does not interrupt the speech', async () => {
    const phone = await openPaper(LETTER);
    await advanceToWord('collect');

    await pinchText(2);
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual(LETTER_SENTENCES);
  });
});

test.each([
  ['a key fact', '5 March 2027'],
  [
    'the warning',
    'Check against the paper. Ask your pharmacist or the sender if unsure.',
  ],
])('the zoom, and not the system font scale, enlarges %s', async (_, text) => {
  await openPaper(BILL, { settings: { textScale: 1 } });
  const initialFontSize = getTextStyle(text).fontSize;

  await pinchText(4);

  expect(getTextStyle(text).fontSize).toBe(4 * initialFontSize);
  expect(getPassageElement(text)).toHaveProp('allowFontScaling', false);
});
