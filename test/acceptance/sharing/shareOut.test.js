import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createSetUpPhone,
  renderApp,
} from '../../support/renderApp';
import { listLabels, queryHeading } from '../../support/screenQueries';
import { seedReads } from '../../support/storedData';
import { pressButtons, suspendApp } from '../../support/userActions';

const HOUR_MS = 60 * 60 * 1000;
// Four chunks of audio, which the fake engine writes in 200 ms each.
const LONG_TEXT = 'The clinic opens at nine. '.repeat(140).trim();

/** Opens the share panel of a read that is not the newest. */
async function openSharePanel(readFields, phoneOptions) {
  const phone = createSetUpPhone(phoneOptions);
  await seedReads(phone, [
    { text: 'Newer letter' },
    { text: 'The clinic opens at nine.', ...readFields },
  ]);
  await renderApp(phone);
  await pressButtons('Past reads', /^The clinic/, 'Share');
  return phone;
}

function listSharedContents({ fileSystem, shareSheet }) {
  return shareSheet.sharedFiles
    .flatMap(({ paths }) => paths)
    .map(path => fileSystem.readFile(path).content);
}

test('Share text hands over the text and closes the panel', async () => {
  const phone = await openSharePanel();
  await pressButtons('Share text');

  expect(phone.shareSheet.sharedTexts).toEqual(['The clinic opens at nine.']);
  expect(queryHeading('Share this paper')).toBeNull();
});

test('Share text puts the warning before the text of a cut-off paper', async () => {
  const phone = await openSharePanel({ cutOffEdges: ['right'] });
  await pressButtons('Share text');

  expect(phone.shareSheet.sharedTexts).toEqual([
    'The right side of the paper may be missing.\n\nThe clinic opens at nine.',
  ]);
});

test('a press beside the panel closes it', async () => {
  await openSharePanel();
  // The scrim has no role, since it is hidden from screen readers.
  const scrim = screen
    .getByLabelText('Share this paper')
    .findByProps({ tabIndex: -1 });

  fireEvent.press(scrim);

  expect(queryHeading('Share this paper')).toBeNull();
});

describe('Send to family', () => {
  test('shares the photo of the open read with a caption', async () => {
    const phone = await openSharePanel();
    await pressButtons('Send to family');

    expect(listSharedContents(phone)).toEqual([
      'Photo of The clinic opens at nine.',
    ]);
    expect(phone.shareSheet.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', caption: 'Can you help me with this paper?' },
    ]);
  });

  test('shares the text if the photo file is missing', async () => {
    const phone = await openSharePanel();
    await phone.adapters.fileSystem.deleteFile(
      '/documents/images/read-2_first.jpg',
    );
    await pressButtons('Send to family');

    expect(phone.shareSheet.sharedTexts).toEqual(['The clinic opens at nine.']);
  });
});

describe('Share audio', () => {
  test('uses the chosen voice and rate', async () => {
    const settings = { voiceId: 'en-IN-3', rate: 1.3 };
    const phone = await openSharePanel({}, { settings });
    await pressButtons('Share audio');

    expect(phone.speechEngine.synthesisRequests).toMatchObject([settings]);
  });

  test('shows its progress, then shares one file with the whole text', async () => {
    const phone = await openSharePanel({ text: LONG_TEXT });
    await pressButtons('Share audio');
    await advanceTime(400);
    expect(
      screen.getByRole('progressbar', { name: 'Making the audio…' }),
    ).toHaveAccessibilityValue({ now: 50 });

    await advanceTime(400);
    expect(listSharedContents(phone)).toEqual([LONG_TEXT]);
    expect(phone.shareSheet.sharedFiles[0].mimeType).toBe('audio/wav');
  });

  test('shares nothing and leaves no file after Cancel', async () => {
    const phone = await openSharePanel({ text: LONG_TEXT });
    await pressButtons('Share audio', 'Cancel');
    await advanceTime(1000);

    expect(phone.shareSheet.sharedFiles).toEqual([]);
    expect(phone.fileSystem.listPaths('/cache')).toEqual([]);
  });

  test.each([
    ['cannot write a file', { canSynthesizeToFile: false }],
    ['has no voice for the text', { voices: [] }],
  ])('is hidden if the engine %s', async (_, speechEngine) => {
    await openSharePanel({}, { speechEngine });

    expect(listLabels('button', { name: /^Share / })).toEqual(['Share text']);
  });

  test('keeps its file for 24 hours', async () => {
    const phone = await openSharePanel();
    await pressButtons('Share audio');
    await advanceTime(200);

    await suspendApp(phone, () => advanceTime(23 * HOUR_MS));
    expect(phone.fileSystem.listPaths('/cache')).toHaveLength(1);

    await suspendApp(phone, () => advanceTime(HOUR_MS));
    expect(phone.fileSystem.listPaths('/cache')).toEqual([]);
  });
});
