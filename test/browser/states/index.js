import { CAMERA_STATES } from './camera';
import { FAMILY_STATES } from './family';
import { HISTORY_STATES } from './history';
import { LAUNCH_STATES } from './launch';
import { READING_STATES } from './reading';
import { READING_ACTION_STATES } from './readingActions';
import { SETTINGS_STATES } from './settings';
import { SETUP_STATES } from './setup';

/** Each group has its own test file, so that the groups run in parallel. */
export const STATE_GROUPS = {
  home: {
    ...LAUNCH_STATES,
    ...CAMERA_STATES,
    ...HISTORY_STATES,
    ...FAMILY_STATES,
  },
  reading: { ...READING_STATES, ...READING_ACTION_STATES },
  settings: { ...SETUP_STATES, ...SETTINGS_STATES },
};

/**
 * Every screen and state by name, for both the screenshots and the tests. A state has the
 * `LaunchOptions` of `host/createHostPhone`, and:
 *
 * @typedef {object} State
 * @property {Function[]} [steps] From `./steps`; they lead from the app's launch to the state.
 * @property {string} expectedKey The catalogue key of a message that shows the state was reached.
 * @property {boolean} [isMultilingual] Whether it is also checked and captured in `SAMPLE_LANGS`.
 */
export const STATES = Object.assign({}, ...Object.values(STATE_GROUPS));

/** Long compounds, tall marks, the widest words, and right-to-left text. */
export const SAMPLE_LANGS = ['de', 'hi', 'ta', 'ur'];
