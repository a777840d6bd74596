import { hangCall, rejectCall } from './fixtures';
import { openRead } from './reading';
import { controlPhone, pressControl } from './steps';

const HINDI_TRANSLATION = [
  'रियो पुस्तकालय',
  'ओल्मो मार्ग 12, सेविया',
  'प्रिय श्रीमती गार्सिया,',
  'आपकी मँगाई हुई बड़े अक्षरों वाली किताबें आ गई हैं। आप उन्हें अगले बुधवार सुबह ले जा सकती हैं।',
].join('\n\n');

function translateSpanishLetter({
  downloadedLangs,
  translatedText = null,
} = {}) {
  return openRead('other', {
    read: {
      paperIds: ['spanishLetter'],
      translatedText,
      translatedLang: translatedText && 'hi',
    },
    settings: { readLang: 'es', listenLang: 'hi' },
    downloadedLangs,
    steps: [pressControl('translate.action')],
  });
}

const pressOnLetter = (...keys) =>
  openRead('other', { steps: keys.map(key => pressControl(key)) });

const deletePhoto = controlPhone(phone =>
  phone.adapters.fileSystem.deleteFile(phone.fileSystem.listPaths()[0]),
);

export const READING_ACTION_STATES = {
  photo: { ...pressOnLetter('reading.seePhoto'), expectedKey: 'photo.title' },
  'photo-zoomed': {
    ...pressOnLetter('reading.seePhoto', 'photo.zoomIn'),
    expectedKey: 'photo.title',
  },
  'photo-two-pages': {
    ...openRead('other', {
      read: { paperIds: ['letter', 'billPage2'] },
      steps: [pressControl('reading.seePhotos')],
    }),
    expectedKey: 'photo.pageTitle',
  },
  'photo-missing': {
    ...openRead('other', {
      steps: [deletePhoto, pressControl('reading.seePhoto')],
    }),
    expectedKey: 'photo.missing',
  },
  'share-sheet': {
    ...pressOnLetter('reading.share'),
    expectedKey: 'share.audio',
  },
  'share-failed': {
    ...pressOnLetter('reading.share', 'share.text'),
    faults: [rejectCall('shareSheet.shareText')],
    expectedKey: 'share.failed',
  },
  'share-audio-loading': {
    ...pressOnLetter('reading.share', 'share.audio'),
    faults: [hangCall('speechEngine.synthesizeToFile')],
    expectedKey: 'share.audioProgress',
  },
  'share-audio-failed': {
    ...pressOnLetter('reading.share', 'share.audio'),
    faults: [rejectCall('speechEngine.synthesizeToFile')],
    expectedKey: 'share.audioFailed',
  },
  'translate-language-sheet': {
    ...pressOnLetter('translate.action'),
    expectedKey: 'translate.chooseTarget',
  },
  'translate-download-offer': {
    ...translateSpanishLetter(),
    expectedKey: 'translate.needsDownload',
  },
  'translate-offline': {
    ...translateSpanishLetter(),
    conditions: { network: 'offline' },
    expectedKey: 'packs.offline',
  },
  'translate-metered': {
    ...translateSpanishLetter(),
    conditions: { network: 'metered' },
    expectedKey: 'packs.meteredMessage',
  },
  'translate-downloading': {
    ...translateSpanishLetter(),
    faults: [hangCall('translator.downloadModel')],
    steps: [...translateSpanishLetter().steps, pressControl('packs.download')],
    expectedKey: 'packs.downloading',
  },
  'translate-download-failed': {
    ...translateSpanishLetter(),
    faults: [rejectCall('translator.downloadModel')],
    steps: [...translateSpanishLetter().steps, pressControl('packs.download')],
    expectedKey: 'translate.downloadFailed',
  },
  'translate-loading': {
    ...translateSpanishLetter({ downloadedLangs: ['es', 'hi'] }),
    faults: [hangCall('translator.translate')],
    expectedKey: 'translate.progress',
  },
  'translate-failed': {
    ...translateSpanishLetter({ downloadedLangs: ['es', 'hi'] }),
    faults: [rejectCall('translator.translate')],
    expectedKey: 'translate.failed',
  },
  'translate-result': {
    ...translateSpanishLetter({ translatedText: HINDI_TRANSLATION }),
    expectedKey: 'translate.attribution',
  },
  'translate-numbers-changed': {
    ...translateSpanishLetter({
      translatedText: HINDI_TRANSLATION.replace('12', '21'),
    }),
    expectedKey: 'translate.numbersChanged',
  },
};
