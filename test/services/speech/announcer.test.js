import { createUtterances, setUpPlayback } from './setUpPlayback';

async function setUpScreenReader(spokenTexts) {
  const services = await setUpPlayback(spokenTexts);
  services.phone.screenReader.setEnabled(true);
  return {
    ...services,
    announcements: services.phone.screenReader.announcements,
  };
}

test('announces nothing without a screen reader', async () => {
  const { announcer, phone } = await setUpPlayback([]);

  announcer.announceText('Deleted');

  expect(phone.screenReader.announcements).toEqual([]);
});

test('announces at once while the app is silent', async () => {
  const { announcer, announcements } = await setUpScreenReader([]);

  announcer.announceText('Deleted');

  expect(announcements).toEqual(['Deleted']);
});

test('holds an announcement until the reading ends', async () => {
  const { announcer, announcements, emitEvent } = await setUpScreenReader([
    'One.',
    'Two.',
  ]);

  announcer.announceText('Not saved');
  emitEvent('finish');
  expect(announcements).toEqual([]);

  emitEvent('finish');
  expect(announcements).toEqual(['Not saved']);
});

test('keeps holding an announcement when one playback replaces another', async () => {
  const { announcer, announcements, speechPlayer } = await setUpScreenReader([
    'One.',
  ]);
  announcer.announceText('Not saved');

  speechPlayer.createPlayback().play(createUtterances('Two.'));

  expect(announcements).toEqual([]);
});

test('drops momentary feedback during the reading', async () => {
  const { announcer, announcements, emitEvent } = await setUpScreenReader([
    'One.',
  ]);

  announcer.announceIfSilent('1.1×');
  emitEvent('finish');

  expect(announcements).toEqual([]);
});
