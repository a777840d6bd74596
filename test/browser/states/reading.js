import { createKeyFacts } from '../../../src/analysis/facts/keyFacts';
import { MAX_PAGE_COUNT } from '../../../src/constants/limits';
import { NO_VOICES, createLongText, hangCall, rejectCall } from './fixtures';
import {
  emitShare,
  injectFault,
  pressControl,
  pressRead,
  scrollToMessage,
  speakWords,
  waitForMessage,
} from './steps';

const PAPER_IDS_BY_KIND = {
  bill: ['bill'],
  medicine: ['medicine'],
  other: ['letter'],
};

/** Stores one read of `kind`, opens it from Past reads, and then runs `steps`. */
export function openRead(kind, { read, steps = [], ...seed } = {}) {
  return {
    seed: { ...seed, reads: [{ paperIds: PAPER_IDS_BY_KIND[kind], ...read }] },
    steps: [pressControl('home.history'), pressRead(kind), ...steps],
  };
}

/** Past reads loads the same record, so `fault` is injected once that list shows. */
function openReadWithFault(fault) {
  return {
    ...openRead('bill'),
    steps: [
      pressControl('home.history'),
      waitForMessage('dates.today'),
      injectFault(fault),
      pressRead('bill'),
    ],
  };
}

const failUtterance = app => app.endUtterance('error');

export const READING_STATES = {
  'reading-bill': {
    ...openRead('bill', { read: { starred: true } }),
    expectedKey: 'facts.title',
    isMultilingual: true,
  },
  'reading-bill-400': {
    ...openRead('bill', { settings: { textScale: 4 } }),
    expectedKey: 'facts.title',
    isMultilingual: true,
  },
  'reading-medicine': {
    ...openRead('medicine'),
    expectedKey: 'facts.expired',
    isMultilingual: true,
  },
  'reading-medicine-400': {
    ...openRead('medicine', { settings: { textScale: 4 } }),
    expectedKey: 'facts.expired',
  },
  'reading-letter': {
    ...openRead('other', { steps: [speakWords(8)] }),
    expectedKey: 'reading.pause',
  },
  'reading-letter-100-paused': {
    ...openRead('other', {
      settings: { textScale: 1 },
      steps: [pressControl('reading.pause')],
    }),
    expectedKey: 'reading.play',
  },
  'reading-letter-400': {
    ...openRead('other', {
      settings: { textScale: 4 },
      steps: [speakWords(15)],
    }),
    expectedKey: 'reading.pause',
  },
  'reading-hindi': {
    ...openRead('other', { read: { paperIds: ['hindiNotice'] } }),
    expectedKey: 'reading.pause',
  },
  'reading-no-facts': {
    ...openRead('bill', { read: { keyFacts: createKeyFacts({}) } }),
    expectedKey: 'facts.none',
  },
  'reading-low-confidence': {
    ...openRead('other', { read: { lowConfidence: true } }),
    expectedKey: 'reading.notices.lowConfidence',
  },
  'reading-cut-off': {
    ...openRead('other', { read: { cutOffEdges: ['right'] } }),
    expectedKey: 'reading.notices.cutOff.right',
  },
  'reading-long-text': {
    steps: [emitShare({ type: 'text', text: createLongText(300) })],
    expectedKey: 'reading.notices.truncated',
  },
  'reading-end': {
    ...openRead('other', { steps: [scrollToMessage('reading.addPage')] }),
    expectedKey: 'reading.addPage',
  },
  'reading-two-pages': {
    ...openRead('other', { read: { paperIds: ['letter', 'billPage2'] } }),
    expectedKey: 'reading.seePhotos',
  },
  'reading-page-limit': {
    ...openRead('other', {
      read: { paperIds: Array(MAX_PAGE_COUNT).fill('letter') },
      steps: [scrollToMessage('reading.pageLimit')],
    }),
    expectedKey: 'reading.pageLimit',
  },
  'reading-voice-missing': {
    ...openRead('other'),
    phoneOptions: NO_VOICES,
    expectedKey: 'voice.missing',
  },
  'reading-speech-failed': {
    ...openRead('other', { steps: [speakWords(1), failUtterance] }),
    expectedKey: 'reading.speechFailed',
  },
  'reading-save-failed': {
    faults: [rejectCall('keyValueStore.multiSet')],
    steps: [emitShare({ type: 'text', text: createLongText(2) })],
    expectedKey: 'reading.notSaved',
  },
  'reading-loading': {
    ...openReadWithFault(hangCall('keyValueStore.getItem')),
    expectedKey: 'common.loading',
  },
  'reading-load-failed': {
    ...openReadWithFault(rejectCall('keyValueStore.getItem')),
    expectedKey: 'reading.loadFailed',
  },
  'reading-delete-dialog': {
    ...openRead('other', {
      steps: [scrollToMessage('common.delete'), pressControl('common.delete')],
    }),
    expectedKey: 'history.deleteTitle',
  },
};
