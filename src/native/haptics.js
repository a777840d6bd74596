import { Vibration } from 'react-native';

// Applies to Android. iOS has one fixed duration.
const PULSE_DURATION_MS = 50;

/** @returns {Haptics} */
export function createHaptics() {
  return { vibrate: () => Vibration.vibrate(PULSE_DURATION_MS) };
}
