import { PAST_READS, hangCall, rejectCall } from './fixtures';
import { fillField, longPressRead, pressControl } from './steps';

const OPEN_HISTORY = [pressControl('home.history')];
const OPEN_STARRED = [
  ...OPEN_HISTORY,
  pressControl('history.starred', 'radio'),
];
const OPEN_FIND = [...OPEN_HISTORY, pressControl('history.find')];
const OPEN_DELETE_DIALOG = [...OPEN_HISTORY, longPressRead('bill')];
const DELETE_READ = [...OPEN_DELETE_DIALOG, pressControl('common.delete')];

export const HISTORY_STATES = {
  history: {
    seed: PAST_READS,
    steps: OPEN_HISTORY,
    expectedKey: 'dates.earlier',
  },
  'history-starred': {
    seed: PAST_READS,
    steps: OPEN_STARRED,
    expectedKey: 'dates.earlier',
  },
  'history-starred-empty': {
    seed: { reads: [{ paperIds: ['bill'] }] },
    steps: OPEN_STARRED,
    expectedKey: 'history.noStarred',
  },
  'history-find': {
    seed: PAST_READS,
    steps: [
      ...OPEN_FIND,
      fillField('history.findLabel', 'clinic', 'searchbox'),
    ],
    expectedKey: 'dates.earlier',
  },
  'history-find-empty': {
    seed: PAST_READS,
    steps: [
      ...OPEN_FIND,
      fillField('history.findLabel', 'pension', 'searchbox'),
    ],
    expectedKey: 'history.noMatches',
  },
  'history-delete-dialog': {
    seed: PAST_READS,
    steps: OPEN_DELETE_DIALOG,
    expectedKey: 'history.deleteTitle',
  },
  'history-deleted-toast': {
    seed: PAST_READS,
    steps: DELETE_READ,
    expectedKey: 'history.deleted',
  },
  'history-delete-failed-toast': {
    seed: PAST_READS,
    faults: [rejectCall('keyValueStore.multiRemove')],
    steps: DELETE_READ,
    expectedKey: 'common.deleteFailed',
  },
  'history-empty': { steps: OPEN_HISTORY, expectedKey: 'history.empty' },
  'history-loading': {
    faults: [hangCall('keyValueStore.getAllKeys')],
    steps: OPEN_HISTORY,
    expectedKey: 'common.loading',
  },
  'history-load-failed': {
    faults: [rejectCall('keyValueStore.getAllKeys')],
    steps: OPEN_HISTORY,
    expectedKey: 'history.loadFailed',
  },
};
