import { screen } from '@testing-library/react-native';
import { DEFAULT_VOICES } from '../../fakes/createFakeSpeechEngine';
import {
  createSetUpPhone,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  pressButtons,
  receiveText,
  suspendApp,
} from '../../support/userActions';

const TEXT = 'See you at noon.';

function removeVoices({ speechEngine }, idPrefix) {
  speechEngine.setVoices(
    DEFAULT_VOICES.filter(({ id }) => !id.startsWith(idPrefix)),
  );
}

test('the voice chosen in Settings reads the next paper', async () => {
  const phone = await renderApp();
  await pressButtons('Settings', /^Voice, /);
  await pressControl(/India$/, 'radio');
  await receiveText(phone, TEXT);

  expect(phone.speechEngine.getActiveRequest()).toMatchObject({
    text: TEXT,
    voiceId: 'en-IN-3',
  });
});

describe('a chosen voice that is removed', () => {
  const settings = { voiceId: 'en-IN-3' };

  test('in the background is replaced by the best remaining one', async () => {
    const phone = await renderApp(createSetUpPhone({ settings }));
    await suspendApp(phone, () => removeVoices(phone, 'en-IN-3'));
    await receiveText(phone, TEXT);

    expect(phone.speechEngine.requests).toMatchObject([{ voiceId: 'en-US-1' }]);
  });

  test('in the foreground is replaced when Play is pressed', async () => {
    const phone = await renderApp(
      createSetUpPhone({
        settings: { listenLang: 'hi', uiLang: 'en', voiceId: 'hi-IN-2' },
      }),
    );
    removeVoices(phone, 'hi-IN-2');
    await receiveText(phone, 'बिजली का बिल');
    await pressButtons('Play');

    expect(phone.speechEngine.requests).toMatchObject([{ voiceId: 'hi-IN-1' }]);
  });

  test('is reported in Settings if its language has no other', async () => {
    const phone = await renderApp(createSetUpPhone({ settings }));
    await suspendApp(phone, () => removeVoices(phone, 'en-'));
    await pressButtons('Settings', 'Voice, No voice yet');

    expect(
      screen.getByText('This phone has no English voice yet.'),
    ).toBeOnTheScreen();
  });
});

test('Get the voice asks for Wi-Fi while offline', async () => {
  await renderApp(
    createSetUpPhone({
      speechEngine: { voices: [] },
      networkMonitor: { connection: 'offline' },
    }),
  );
  await pressButtons('Settings', 'Voice, No voice yet', 'Get the voice');

  expect(
    screen.getByText('Needs a one-time download. Connect to Wi-Fi.'),
  ).toBeOnTheScreen();
});
