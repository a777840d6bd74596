import { AppState, NativeModules, Platform } from 'react-native';
import { createPendingEventSource } from './pendingEventSource';

const { CameraShortcut } = NativeModules;

// Some launchers pin or refuse a shortcut without showing a dialog.
const DIALOG_OPEN_TIMEOUT_MS = 3000;

/** Resolves when the launcher's dialog has closed, or when none has opened in time. */
function waitForLauncherDialog() {
  return new Promise(resolve => {
    const timeoutId = setTimeout(stopWaiting, DIALOG_OPEN_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', appState => {
      clearTimeout(timeoutId);
      if (appState === 'active') {
        stopWaiting();
      }
    });

    function stopWaiting() {
      subscription.remove();
      resolve();
    }
  });
}

function createHomeScreenMethods() {
  return Platform.select({
    android: {
      async getStatus() {
        if (await CameraShortcut.isPinned()) {
          return 'added';
        }
        const isSupported = await CameraShortcut.isPinningSupported();
        return isSupported ? 'available' : 'unsupported';
      },

      async requestShortcut(label) {
        const isRequestAccepted = await CameraShortcut.requestPin(label);
        if (!isRequestAccepted) {
          return 'unsupported';
        }
        // Android has no callback for a refusal, so the pinned list gives the outcome.
        await waitForLauncherDialog();
        const isPinned = await CameraShortcut.isPinned();
        return isPinned ? 'added' : 'declined';
      },
    },
    ios: {
      getStatus: async () => 'quickAction',
      requestShortcut: async () => 'unsupported',
    },
  });
}

async function consumeLaunch() {
  const isShortcutLaunch = await CameraShortcut.consumeLaunch();
  return isShortcutLaunch ? 'launch' : null;
}

/** @returns {import('./adapterTypes').CameraShortcut} */
export function createCameraShortcut() {
  const launchSource = createPendingEventSource(consumeLaunch);
  return {
    ...createHomeScreenMethods(),
    subscribe: listener => launchSource.subscribe(() => listener()),
  };
}
