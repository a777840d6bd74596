import { fireEvent, screen } from '@testing-library/react-native';
import { LETTER } from '../../support/paperTexts';
import { getActiveSpeech, openPaper } from '../../support/readingActions';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';
import { createScreenReaderPhone, SCREEN_READER_ON } from './screenReaderPhone';

const TRANSITION_DURATION_MS = 1000;

/** Waits for the transition to end, and returns the element that last received the focus. */
async function getFocusedElement(phone) {
  await advanceTime(TRANSITION_DURATION_MS);
  const focusedInstance = phone.screenReader.focusedElements.at(-1);
  return screen.root.find(node => node.instance === focusedInstance)
    .children[0];
}

test.each([
  ['Read a paper', 'Read', 'button'],
  ['Past reads', 'Past reads', 'heading'],
])('%s moves the focus to the "%s" %s', async (button, name, role) => {
  const phone = await renderApp(createScreenReaderPhone());

  await pressControl(button);

  const focusedElement = await getFocusedElement(phone);
  expect(focusedElement).toHaveAccessibleName(name);
  expect(focusedElement).toHaveProp('role', role);
});

test('going back moves the focus to the heading of Home', async () => {
  const phone = await renderApp(createScreenReaderPhone());
  await pressControl('Past reads');
  await advanceTime(TRANSITION_DURATION_MS);

  await pressControl('Back');

  expect(await getFocusedElement(phone)).toHaveAccessibleName('Papertell');
});

describe('on Reading', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPaper(LETTER, SCREEN_READER_ON);
    await advanceTime(TRANSITION_DURATION_MS);
  });

  test('the focus starts on the button that pauses the speech', async () => {
    const focusedElement = await getFocusedElement(phone);
    await advanceTime(2000);

    expect(focusedElement).toHaveAccessibleName('Pause');
  });

  test.each([
    ['Share', 'Share this paper'],
    ['Delete', 'Delete this read?'],
    [/^See the photo/, 'Photo'],
  ])(
    '%s moves the focus to "%s", and the paper is not spoken over it',
    async (button, expectedHeading) => {
      await pressControl(button);
      await advanceTime(2000);

      expect(await getFocusedElement(phone)).toHaveAccessibleName(
        expectedHeading,
      );
      expect(getActiveSpeech(phone)).toBeNull();
    },
  );

  test("VoiceOver's escape gesture closes a sheet", async () => {
    await pressControl('Share');

    fireEvent(screen.getByText('Share this paper'), 'accessibilityEscape');

    expect(screen.queryByText('Share this paper')).not.toBeOnTheScreen();
  });
});
