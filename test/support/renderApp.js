import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../src/App';
import { createFakePhone } from '../fakes/createFakePhone';
import { createTextBlocks } from '../fakes/createTextBlocks';

export const STATUS_BAR_HEIGHT = 47;

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: PHONE_WINDOW.width, height: PHONE_WINDOW.height },
  insets: { top: STATUS_BAR_HEIGHT, bottom: 34, left: 0, right: 0 },
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
});

/** Advances the clock, and settles every promise and render that follows. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A fake phone on which Setup is finished in English. The other options go to `createFakePhone`. */
export function createSetUpPhone({ settings, ...phoneOptions } = {}) {
  const phone = createFakePhone(phoneOptions);
  phone.keyValueStore.setJson('papertell:settings', {
    version: 1,
    data: { setupDone: true, readLang: 'en', listenLang: 'en', ...settings },
  });
  return phone;
}

/** Launches the whole app on `phone`, and returns that phone. */
export async function renderApp(
  phone = createSetUpPhone(),
  windowOverrides = {},
) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...windowOverrides } });
  // The app's own provider takes its first insets from this one, as it does from the phone.
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App adapters={phone.adapters} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  return phone;
}

export async function restartApp(phone) {
  screen.unmount();
  await renderApp(phone);
}

/** Presses a control. The clock stands still, so the repeat guard drops a second press on it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** From Home, photographs a paper with `paragraphs`. `options` go to `createTextBlocks`. */
export async function capturePaper(phone, paragraphs, options) {
  phone.textRecognizer.setBlocks(createTextBlocks(paragraphs, options));
  await pressControl('Read a paper');
  await pressControl('Read');
}

export function getHighlightedWord() {
  return screen.queryByTestId('spoken-word')?.props.children ?? null;
}

/** The reads in the phone's storage, in the order in which they were first saved. */
export function listStoredReads(phone) {
  return [...phone.keyValueStore.entries.keys()]
    .filter(key => key.startsWith('papertell:read:'))
    .map(key => phone.keyValueStore.getJson(key).data);
}
