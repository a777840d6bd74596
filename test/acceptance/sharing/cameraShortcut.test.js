import { act } from '@testing-library/react-native';
import { emitFrames } from '../../support/cameraActions';
import { delayAdapterMethod } from '../../support/adapterFaults';
import {
  advanceTime,
  createSetUpPhone,
  listStoredReads,
  renderApp,
} from '../../support/renderApp';
import { queryButton } from '../../support/screenQueries';
import { pressButtons, suspendApp } from '../../support/userActions';

const AUTO_CAPTURE_TIMEOUT_MS = 6000;

async function launchThroughShortcut(settings) {
  const phone = createSetUpPhone({ settings });
  phone.cameraShortcut.emitLaunch();
  return renderApp(phone);
}

describe('a launch through the shortcut', () => {
  test('says that it is about to read, and reads once the preview is steady', async () => {
    const phone = await launchThroughShortcut();
    await emitFrames(phone, 'sharp', 5000);

    const spokenTexts = phone.speechEngine.getSpokenTexts();
    expect(spokenTexts[0]).toBe(
      'Point at the paper. Reading starts by itself.',
    );
    expect(spokenTexts.at(-1)).toBe('Your new glasses are ready.');
  });

  test('captures after 6 seconds if the preview stays blurred', async () => {
    const phone = await launchThroughShortcut();
    await emitFrames(phone, 'blurred', 5750);
    expect(phone.camera.capturedPaths).toHaveLength(0);

    await emitFrames(phone, 'blurred', 250);
    expect(phone.camera.capturedPaths).toHaveLength(1);
  });

  test('does not capture again after finding no text', async () => {
    const phone = await launchThroughShortcut();
    phone.textRecognizer.setBlocks([]);
    await advanceTime(AUTO_CAPTURE_TIMEOUT_MS);
    await suspendApp(phone);
    await emitFrames(phone, 'sharp', 8000);

    expect(phone.camera.capturedPaths).toHaveLength(1);
  });

  test('does not capture again while a manual capture is being read', async () => {
    const phone = await launchThroughShortcut();
    delayAdapterMethod(phone, 'textRecognizer.recognizeText', 8000);
    await pressButtons('Read');
    await advanceTime(8000);

    expect(phone.camera.capturedPaths).toHaveLength(1);
  });

  test('only opens the camera if automatic reading is off', async () => {
    const phone = await launchThroughShortcut({ autoReadOnShortcut: false });
    await emitFrames(phone, 'sharp', 7000);

    expect(phone.camera.isActive()).toBe(true);
    expect(phone.camera.capturedPaths).toHaveLength(0);
  });

  test('reads again on a second launch, and Back leads to Home', async () => {
    const phone = await launchThroughShortcut();
    await advanceTime(AUTO_CAPTURE_TIMEOUT_MS);
    await act(async () => phone.cameraShortcut.emitLaunch());
    await advanceTime();
    await advanceTime(AUTO_CAPTURE_TIMEOUT_MS);
    await pressButtons('Back');

    expect(listStoredReads(phone)).toHaveLength(2);
    expect(queryButton('Past reads')).toBeOnTheScreen();
  });

  test('during Setup opens the camera when Setup ends', async () => {
    const phone = await launchThroughShortcut({
      setupDone: false,
      setupStepIndex: 6,
    });
    expect(phone.camera.isActive()).toBe(false);

    await pressButtons('Finish');
    expect(phone.camera.isActive()).toBe(true);
  });
});
