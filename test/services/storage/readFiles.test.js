import { flushPromises, launchServices } from '../launchServices';
import { createPhoneWithReads } from './historyFixtures';

const HOUR_MS = 60 * 60 * 1000;

test.each([
  ['recent audio', '/cache/outgoing/read-1_a.wav', 23, true],
  ['expired audio', '/cache/outgoing/read-1_a.wav', 24, false],
  ['an expired photo copy', '/cache/outgoing/read-1_a.jpg', 24, false],
  ['audio of a deleted read', '/cache/outgoing/read-9_a.wav', 0, false],
  ['a photo without a read', '/documents/images/read-9_a.jpg', 0, false],
  ['the photo of a read', '/documents/images/read-1_first.jpg', 9000, true],
  ['an abandoned capture', '/cache/capture.JPEG', 1, false],
  ['the share that launched the app', '/cache/shared.jpg', 0, true],
  ["another library's file", '/cache/fonts.db', 9000, true],
])(
  'at launch, %s (%s, %d h old) is kept: %s',
  async (_, path, ageHours, expected) => {
    const phone = createPhoneWithReads(1);
    phone.fileSystem.writeFile(path, {
      modifiedAtMs: Date.now() - ageHours * HOUR_MS,
    });

    await launchServices(phone);

    expect(phone.fileSystem.isFile(path)).toBe(expected);
  },
);

test('expired audio is deleted when the app returns to the foreground', async () => {
  const { phone } = await launchServices(createPhoneWithReads(1));
  phone.fileSystem.writeFile('/cache/outgoing/read-1_a.wav');
  jest.advanceTimersByTime(24 * HOUR_MS);

  phone.appLifecycle.setInForeground(true);
  await flushPromises();

  expect(phone.fileSystem.listPaths('/cache')).toEqual([]);
});
