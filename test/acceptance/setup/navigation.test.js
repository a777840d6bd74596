import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakePhone } from '../../fakes/createFakePhone';
import {
  createSetUpPhone,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import {
  listLabels,
  queryButton,
  queryHeading,
} from '../../support/screenQueries';
import { getStoredSettings } from '../../support/storedData';
import { pressButtons } from '../../support/userActions';

afterEach(() => {
  jest.restoreAllMocks();
});

test('Setup has seven steps, and only the language steps cannot be skipped', async () => {
  const expectedSteps = [
    ['What language are your papers in?', ['Next']],
    ['What language do you listen in?', ['Back', 'Next']],
    ['Choose a voice you like', ['Back', 'Skip', 'Next']],
    ['How fast should it speak?', ['Back', 'Skip', 'Next']],
    ['Download once, read anywhere', ['Back', 'Skip', 'Next']],
    ['Add camera shortcut to home screen', ['Back', 'Skip', 'Next']],
    ['Who can help you with a paper?', ['Back', 'Skip', 'Finish']],
  ];
  await renderApp(createFakePhone());

  for (const [headline, buttonNames] of expectedSteps) {
    expect(queryHeading(headline)).toBeOnTheScreen();
    expect(listLabels('button', { name: /^(Back|Skip|Next|Finish)$/ })).toEqual(
      buttonNames,
    );
    await pressButtons(buttonNames.at(-1));
  }
});

test('skipping every optional step stores the defaults and ends Setup for good', async () => {
  const phone = await renderApp(createFakePhone());
  await pressButtons('Next', 'Next', 'Skip', 'Skip', 'Skip', 'Skip', 'Skip');
  await restartApp(phone);

  expect(queryButton('Read a paper')).toBeOnTheScreen();
  expect(getStoredSettings(phone)).toMatchObject({
    rate: 0.9,
    textScale: 1.25,
    highContrast: false,
    autoReadOnShortcut: true,
    setupDone: true,
  });
});

test('a double press on Next advances one step', async () => {
  await renderApp(createFakePhone());
  await pressButtons('Next', 'Next');
  await pressControl('Next');

  expect(screen.getByText('Step 3 of 7')).toBeOnTheScreen();
});

test('a restart midway keeps the step and the choices', async () => {
  const phone = await renderApp(createFakePhone());
  await pressControl('मराठी, Marathi', 'radio');
  await pressButtons('Next', 'Next');
  await restartApp(phone);
  expect(screen.getByText('Step 3 of 7')).toBeOnTheScreen();

  await pressButtons('Back', 'Back');
  expect(listLabels('radio', { checked: true })).toEqual(['मराठी, Marathi']);
});

test('a stored step that does not exist starts Setup from the first step', async () => {
  await renderApp(
    createSetUpPhone({ settings: { setupDone: false, setupStepIndex: 7 } }),
  );

  expect(screen.getByText('Step 1 of 7')).toBeOnTheScreen();
});

test('Android’s back button goes one step back, and leaves the app from the first step', async () => {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  /** Resolves false if no listener handled the press, in which case Android closes the app. */
  const pressHardwareBack = () =>
    act(async () => [...listeners].reverse().some(listener => listener()));
  await renderApp(createFakePhone());
  await pressButtons('Next');

  expect(await pressHardwareBack()).toBe(true);
  expect(screen.getByText('Step 1 of 7')).toBeOnTheScreen();
  expect(await pressHardwareBack()).toBe(false);
});
