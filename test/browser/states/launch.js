import { PAST_READS, hangCall, rejectCall } from './fixtures';
import { controlPhone, emitShare, pressControl } from './steps';

export const LAUNCH_STATES = {
  home: { expectedKey: 'home.read', isMultilingual: true },
  'incoming-share-loading': {
    faults: [hangCall('textRecognizer.recognizeText')],
    steps: [controlPhone(phone => phone.shareReceiver.emitImageShare())],
    expectedKey: 'camera.reading',
  },
  'incoming-share-unsupported': {
    steps: [emitShare({ type: 'unsupported' })],
    expectedKey: 'readErrors.unsupported',
  },
  'incoming-share-oversized': {
    steps: [emitShare({ type: 'oversized' })],
    expectedKey: 'readErrors.imageTooLarge',
  },
  'incoming-share-unreadable': {
    steps: [emitShare({ type: 'unreadable' })],
    expectedKey: 'readErrors.shareUnreadable',
  },
  'incoming-share-empty': {
    steps: [emitShare({ type: 'text', text: ' ' })],
    expectedKey: 'readErrors.emptyText',
  },
  'failure-settings': {
    faults: [rejectCall('keyValueStore.getItem', 'papertell:settings')],
    expectedKey: 'errors.settingsTitle',
  },
  'failure-unexpected': {
    seed: PAST_READS,
    faults: [{ method: 'fileSystem.getFileUri', outcome: 'throw' }],
    steps: [pressControl('home.family')],
    expectedKey: 'errors.unexpectedTitle',
  },
};
