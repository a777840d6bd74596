import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../../fakes/createFakePhone';
import { LETTER, LETTER_SENTENCES } from '../../support/paperTexts';
import {
  advanceToStartOfSpeech,
  getActiveSpeech,
} from '../../support/readingActions';
import {
  advanceTime,
  capturePaper,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { finishSpeech, typeText } from '../../support/userActions';
import { SCREEN_READER_ON } from './screenReaderPhone';

const SETUP_HEADINGS = [
  'What language are your papers in?',
  'What language do you listen in?',
  'Choose a voice you like',
  'How fast should it speak?',
  'Download once, read anywhere',
  'Add camera shortcut to home screen',
];

test('setup, reading, replaying a sentence, starring and calling need only roles and labels', async () => {
  const phone = await renderApp(createFakePhone(SCREEN_READER_ON));

  for (const name of SETUP_HEADINGS) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    await pressControl('Next');
    await advanceTime(1000);
  }
  typeText('Name', 'Maya');
  typeText('Phone number', '202 555 0143');
  await pressControl('Finish');

  await capturePaper(phone, LETTER);
  await advanceToStartOfSpeech(phone);
  await finishSpeech();
  expect(phone.speechEngine.getSpokenTexts()).toEqual(LETTER_SENTENCES);

  await pressControl('The shop closes at noon.');
  expect(getActiveSpeech(phone)).toBe('The shop closes at noon.');

  await pressControl('Star', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Star' })).toBeChecked();

  await pressControl('Back');
  await pressControl('Family help');
  await pressControl('Call Maya');
  expect(phone.linking.dialedNumbers).toEqual(['+12025550143']);
});
