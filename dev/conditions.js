import { DEFAULT_PAPER_ID, SAMPLE_PAPERS } from './papers/samplePapers';

function createToggle(label, setEnabled) {
  return {
    label,
    defaultValue: 'off',
    apply: (phone, value) => setEnabled(phone, value === 'on'),
  };
}

/**
 * What the phone and its surroundings supply, keyed by URL parameter. A condition without
 * `options` takes `on` or `off`.
 */
export const CONDITIONS = {
  paper: {
    label: 'Paper',
    defaultValue: DEFAULT_PAPER_ID,
    options: SAMPLE_PAPERS,
    apply: (phone, paperId) => phone.camera.setPaper(paperId),
  },
  blur: createToggle('Blur', (phone, isOn) => phone.camera.setBlurred(isOn)),
  dark: createToggle('Dark', (phone, isOn) => phone.camera.setDark(isOn)),
  tooClose: createToggle('Too close', (phone, isOn) =>
    phone.camera.setTooClose(isOn),
  ),
  network: {
    label: 'Network',
    defaultValue: 'wifi',
    options: {
      wifi: { label: 'Wi-Fi' },
      metered: { label: 'Mobile data' },
      offline: { label: 'Offline' },
    },
    apply: (phone, connection) =>
      phone.networkMonitor.setConnection(connection),
  },
  camera: {
    label: 'Camera permission',
    defaultValue: 'granted',
    options: {
      granted: { label: 'Granted' },
      denied: { label: 'Denied' },
      missing: { label: 'No camera' },
    },
    // Granting is the only change that a running app survives on a phone.
    needsRestart: (previousValue, value) =>
      previousValue !== 'denied' || value !== 'granted',
    apply(phone, value) {
      // The user leaves the app to change a permission.
      phone.appLifecycle.setInForeground(false);
      phone.camera.setPermission(value !== 'denied');
      phone.camera.setHasDevice(value !== 'missing');
      setTimeout(() => phone.appLifecycle.setInForeground(true), 100);
    },
  },
  screenReader: createToggle('Screen reader', (phone, isOn) =>
    phone.screenReader.setEnabled(isOn),
  ),
};

export function getConditionValue(params, name) {
  const { options = { on: {} }, defaultValue } = CONDITIONS[name];
  const value = params.get(name);
  return Object.hasOwn(options, value) ? value : defaultValue;
}

export function applyConditions(phone, params) {
  for (const [name, { defaultValue, apply }] of Object.entries(CONDITIONS)) {
    const value = getConditionValue(params, name);
    if (value !== defaultValue) {
      apply(phone, value);
    }
  }
}
