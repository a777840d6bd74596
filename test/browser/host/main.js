// The host page launches the app on a new in-memory phone without reloading, which takes a fraction
// of the time of a page load. The clock comes first, since libraries keep references to timers.
import { advanceClock, resetClock } from './clock';
import '../../../dev/index.css';
import { AppRegistry } from 'react-native';
import { loadFonts } from '../../../dev/loadFonts';
import App from '../../../src/App';
import { createHostPhone } from './createHostPhone';
import { getHiddenContentHeight, getSpokenWord, scrollToEnd } from './elements';
import { findAxeViolations } from './findAxeViolations';
import { findLayoutFaults } from './findLayoutFaults';
import { waitUntilIdle } from './waitUntilIdle';

let application = null;

async function launchApp(options) {
  application?.unmount();
  resetClock();
  await loadFonts();
  window.phone = await createHostPhone(options);
  application = AppRegistry.runApplication('Papertell', {
    rootTag: document.getElementById('root'),
    initialProps: { adapters: window.phone.adapters },
  });
}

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
