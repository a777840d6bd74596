import { createEmitter } from '../test/fakes/createEmitter';
import { observeCalls } from './observeCalls';

/** Reports each call whose effect a browser cannot show, as `{id, kind, text, detail, fileUri}`. */
export function createCallLog(adapters) {
  const { emit, subscribe } = createEmitter({ buffersEvents: true });
  let entryCount = 0;

  function logCalls(adapterName, methodName, kind, describeCall) {
    observeCalls(adapters[adapterName], methodName, argument => {
      entryCount += 1;
      emit({ id: entryCount, kind, ...describeCall(argument) });
    });
  }

  logCalls('speechEngine', 'speak', 'Speech', ({ text, voiceId, rate }) => ({
    text,
    detail: `${voiceId}, ${rate}×`,
  }));
  logCalls('speechEngine', 'openVoiceInstaller', 'System', () => ({
    text: 'Opened the voice installer',
  }));
  logCalls('screenReader', 'announce', 'Announced', text => ({ text }));
  logCalls('linking', 'openDialer', 'Dialer', text => ({ text }));
  logCalls('linking', 'openAppSettings', 'System', () => ({
    text: 'Opened the app’s settings',
  }));
  logCalls('cameraShortcut', 'requestShortcut', 'Shortcut', text => ({ text }));
  logCalls('shareSheet', 'shareText', 'Share', text => ({ text }));
  logCalls(
    'shareSheet',
    'shareFiles',
    'Share',
    ({ paths, mimeType, caption }) => ({
      text: caption,
      detail: `${paths.length} × ${mimeType}`,
      fileUri: adapters.fileSystem.getFileUri(paths[0]),
    }),
  );

  return { subscribe };
}
