// The host page launches the app on a new in-memory phone without reloading, which takes a fraction
// of the time of a page load. The clock comes first, since libraries keep references to timers.
import { advanceClock } from './clock';
import '../../../dev/index.css';
import { AppRegistry } from 'react-native';
import { loadFonts } from '../../../dev/loadFonts';
import App from '../../../src/App';
import { createHostPhone } from './createHostPhone';
import { getHiddenContentHeight, getSpokenWord, scrollToEnd } from './elements';
import { findAxeViolations } from './findAxeViolations';
import { findLayoutFaults } from './findLayoutFaults';
import { waitUntilIdle } from './waitUntilIdle';

const PRESS_INTERVAL_MS = 1000;

let application = null;

async function launchApp(options) {
  application?.unmount();
  await loadFonts();
  window.phone = await createHostPhone(options);
  application = AppRegistry.runApplication('Papertell', {
    rootTag: document.getElementById('root'),
    initialProps: { adapters: window.phone.adapters },
  });
}

// The app drops a press that closely follows another, so each one comes at a person's pace.
addEventListener('pointerdown', () => advanceClock(PRESS_INTERVAL_MS), {
  capture: true,
});

AppRegistry.registerComponent('Papertell', () => App);

window.host = {
  advanceClock,
  findAxeViolations,
  findLayoutFaults,
  getHiddenContentHeight,
  getSpokenWord,
  launchApp,
  scrollToEnd,
  waitUntilIdle,
};
