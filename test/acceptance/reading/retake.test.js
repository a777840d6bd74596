import { screen } from '@testing-library/react-native';
import { createTextBlocks } from '../../fakes/createTextBlocks';
import {
  addPage,
  captureBlocks,
  openCamera,
} from '../../support/cameraActions';
import { moveToEdge } from '../../support/moveToEdge';
import { BILL } from '../../support/paperTexts';
import { getActiveSpeech, openPaper } from '../../support/readingActions';
import { listStoredReads, pressControl } from '../../support/renderApp';

const [CENTRED_BLOCK] = createTextBlocks(['Your new glasses are']);
const BLURRED_BLOCKS = createTextBlocks(['Yuor nwe glases are'], {
  confidence: 0.4,
});

async function openBlocks(blocks) {
  const phone = await openCamera();
  await captureBlocks(phone, blocks);
  return phone;
}

async function retakePhoto(phone, text) {
  await pressControl('Take it again');
  await captureBlocks(phone, createTextBlocks([text]));
}

describe('cut-off notice', () => {
  test.each([
    ['bottom', 'The bottom of the paper may be missing.'],
    ['right', 'The right side of the paper may be missing.'],
  ])(
    'a line at the %s edge shows and says "%s"',
    async (edge, expectedNotice) => {
      const phone = await openBlocks([moveToEdge(CENTRED_BLOCK, edge)]);

      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
      expect(getActiveSpeech(phone)).toBe(expectedNotice);
    },
  );

  test('a picked photo whose text reaches the edge has none', async () => {
    const phone = await openCamera();
    phone.textRecognizer.setBlocks([moveToEdge(CENTRED_BLOCK, 'left')]);

    await pressControl('Pick photo');

    expect(getActiveSpeech(phone)).toBe('Your new glasses are');
  });

  test('a due date that touches the edge is not a key fact', async () => {
    const blocks = createTextBlocks(BILL);
    const dueDateBlock = blocks.pop();

    await openBlocks([...blocks, moveToEdge(dueDateBlock, 'right')]);

    expect(screen.getByText('Amount to pay')).toBeOnTheScreen();
    expect(screen.queryByText('Pay by')).not.toBeOnTheScreen();
  });
});

describe('Take it again', () => {
  test.each([
    ['cut-off', [moveToEdge(CENTRED_BLOCK, 'right')]],
    ['low-confidence', BLURRED_BLOCKS],
  ])('replaces a %s photo, its text and its notice', async (_, blocks) => {
    const phone = await openBlocks(blocks);

    await retakePhoto(phone, 'Your new glasses are ready.');

    expect(getActiveSpeech(phone)).toBe('Your new glasses are ready.');
    expect(listStoredReads(phone)).toMatchObject([
      { text: 'Your new glasses are ready.' },
    ]);
    expect(phone.fileSystem.listPaths()).toHaveLength(1);
  });

  test('replaces a blurred second page and keeps the first', async () => {
    const phone = await openPaper(['This is the first page.']);
    await addPage(phone, ['Tihs is the secnod'], { confidence: 0.4 });

    await retakePhoto(phone, 'This is the second page.');

    expect(listStoredReads(phone)).toMatchObject([
      {
        text: 'This is the first page.\n\nThis is the second page.',
        lowConfidence: false,
      },
    ]);
  });

  test('never replaces a sharp second page for a blurred first one', async () => {
    const phone = await openBlocks(BLURRED_BLOCKS);
    await addPage(phone, ['This is the second page.']);

    await retakePhoto(phone, 'Your new glasses are ready.');

    expect(listStoredReads(phone)[0].text).toContain(
      'This is the second page.',
    );
  });
});
