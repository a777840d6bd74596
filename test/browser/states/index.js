import { CAMERA_STATES } from './camera';
import { FAMILY_STATES } from './family';
import { HISTORY_STATES } from './history';
import { LAUNCH_STATES } from './launch';
import { READING_STATES } from './reading';
import { READING_ACTION_STATES } from './readingActions';
import { SETTINGS_STATES } from './settings';
import { SETUP_STATES } from './setup';

/**
 * Every screen and state by name, for both the screenshots and the tests. A state has the
 * `LaunchOptions` of `host/createHostPhone`, and:
 *
 * @typedef {object} State
 * @property {Function[]} [steps] From `./steps`; they lead from the app's launch to the state.
 * @property {string} expectedKey The catalogue key of a message that shows the state was reached.
 * @property {boolean} [isMultilingual] Whether it is also checked and captured in `SAMPLE_LANGS`.
 */
export const STATES = {
  ...SETUP_STATES,
  ...LAUNCH_STATES,
  ...CAMERA_STATES,
  ...READING_STATES,
  ...READING_ACTION_STATES,
  ...HISTORY_STATES,
  ...FAMILY_STATES,
  ...SETTINGS_STATES,
};

/** Long compounds, tall marks, the widest words, and right-to-left text. */
export const SAMPLE_LANGS = ['de', 'hi', 'ta', 'ur'];
