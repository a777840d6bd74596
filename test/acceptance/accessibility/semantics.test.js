import { fireEvent, screen } from '@testing-library/react-native';
import { BILL, LETTER } from '../../support/paperTexts';
import {
  advanceToWord,
  getActiveSpeech,
  listPassageButtons,
  openPaper,
} from '../../support/readingActions';
import {
  advanceTime,
  capturePaper,
  pressControl,
  renderApp,
} from '../../support/renderApp';

/** The `{role, label}` of every native view that reacts to a press. */
function listPressableViews() {
  return screen.root
    .findAll(node => node.type === 'View' && node.props.onClick)
    .map(({ props }) => ({
      role: props.role,
      label: props.accessibilityLabel,
    }));
}

test.each([
  ['Camera', () => pressControl('Read a paper')],
  ['Reading', phone => capturePaper(phone, BILL)],
  ['Settings', () => pressControl('Settings')],
])(
  'every control on Home and %s has a role and a label',
  async (_, openScreen) => {
    await openScreen(await renderApp());

    const views = listPressableViews();
    expect(views).toContainEqual({ role: 'button', label: 'Back' });
    expect(views.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);

test('the kind of paper and the key facts are headings', async () => {
  await openPaper(BILL);

  expect(
    screen.getAllByRole('heading').map(({ props }) => props.children),
  ).toEqual(['Bill', 'Key facts']);
});

describe('the text of a paper', () => {
  test('is exposed by paragraph, also while a word is highlighted', async () => {
    await openPaper(LETTER);
    await advanceToWord('glasses');

    expect(listPassageButtons().map(({ props }) => props)).toMatchObject(
      LETTER.map(paragraph => ({
        accessible: true,
        accessibilityLabel: paragraph,
      })),
    );
  });

  test('carries its own language, not that of the interface', async () => {
    await openPaper(['Gracias por su visita.']);

    expect(screen.getByLabelText('Gracias por su visita.')).toHaveProp(
      'accessibilityLanguage',
      'es',
    );
  });

  test("is read from a paragraph on VoiceOver's double tap", async () => {
    const phone = await openPaper(LETTER);

    fireEvent(
      screen.getByLabelText('The shop closes at noon.'),
      'accessibilityTap',
    );
    await advanceTime();

    expect(getActiveSpeech(phone)).toBe('The shop closes at noon.');
  });
});

// iOS derives its adjustable trait from the role "adjustable", and none from "slider".
test.each([
  ['increment', '225%'],
  ['decrement', '175%'],
])(
  'the %s action sets the text size from 200%% to %s',
  async (actionName, expectedText) => {
    await openPaper(LETTER, { settings: { textScale: 2 } });
    const slider = screen.getByRole('adjustable', { name: 'Text size' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();

    expect(slider.props.accessibilityActions).toContainEqual({
      name: actionName,
    });
    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  },
);
