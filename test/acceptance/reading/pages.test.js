import { screen } from '@testing-library/react-native';
import { addPage } from '../../support/cameraActions';
import { BILL, createMedicineLabel } from '../../support/paperTexts';
import { getActiveSpeech, openPaper } from '../../support/readingActions';
import { listStoredReads, pressControl } from '../../support/renderApp';
import { answerDialog, finishSpeech } from '../../support/userActions';
import { createListLayout } from './createListLayout';

const FIRST_PAGE = 'This is the first page.';
const SECOND_PAGE = 'This is the second page.';

describe('a read with two pages', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPaper([FIRST_PAGE]);
    await addPage(phone, [SECOND_PAGE]);
  });

  test('is stored as one read with both photos', () => {
    expect(listStoredReads(phone)).toMatchObject([
      {
        text: `${FIRST_PAGE}\n\n${SECOND_PAGE}`,
        imagePath: expect.any(String),
        extraImagePaths: [expect.any(String)],
      },
    ]);
    expect(phone.fileSystem.listPaths('/documents')).toHaveLength(2);
  });

  test('continues speaking at the new page', () => {
    expect(getActiveSpeech(phone)).toBe(SECOND_PAGE);
  });

  test('sends both photos to family', async () => {
    await pressControl('Share');
    await pressControl('Send to family');

    expect(phone.shareSheet.sharedFiles[0].paths).toHaveLength(2);
  });

  test('loses both photos when it is deleted', async () => {
    await pressControl('Delete');
    await answerDialog('Delete this read?', 'Delete');

    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

describe('key facts', () => {
  test('a later page fills a missing fact', async () => {
    const phone = await openPaper([
      'Account number 44710928',
      'Amount due £84.20',
    ]);

    await addPage(phone, ['Due date 25/03/2027']);

    expect(screen.getByLabelText('Amount to pay, £84.20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pay by, 25 March 2027')).toBeOnTheScreen();
  });

  test('facts that a page changed are spoken before that page', async () => {
    const phone = await openPaper([FIRST_PAGE]);

    await addPage(phone, BILL);

    expect(getActiveSpeech(phone)).toBe('Amount to pay');
  });

  test('an amount on which the pages disagree is omitted', async () => {
    const phone = await openPaper(BILL);

    await addPage(phone, ['Amount due £48.20']);

    expect(screen.queryByText('Amount to pay')).not.toBeOnTheScreen();
    expect(screen.getByText('5 March 2027')).toBeOnTheScreen();
  });

  test('a past expiry date on the new page is announced before that page', async () => {
    const [name, instruction, expiry] = createMedicineLabel('01/2025');
    const phone = await openPaper([name, instruction]);

    await addPage(phone, [expiry]);

    expect(getActiveSpeech(phone)).toBe(
      'This medicine is past its expiry date.',
    );
  });
});

test('a new page drops the translation and is spoken as printed', async () => {
  const phone = await openPaper(['La tienda cierra por la tarde para usted.'], {
    translator: { downloadedLangs: ['es'] },
  });
  await pressControl('Translate');
  expect(listStoredReads(phone)).toMatchObject([{ translatedLang: 'en' }]);

  await addPage(phone, ['Gracias por su visita.']);

  expect(listStoredReads(phone)).toMatchObject([{ translatedText: null }]);
  expect(getActiveSpeech(phone)).toBe('Gracias por su visita.');
});

test('the tenth page is the last that can be added', async () => {
  const phone = await openPaper([FIRST_PAGE]);
  // Without a layout, the list mounts only its first ten rows.
  const layout = createListLayout('android');

  for (let pageNumber = 2; pageNumber <= 10; pageNumber += 1) {
    await addPage(phone, [`This is page ${pageNumber}.`]);
    layout.layOutNewPassages();
  }
  await finishSpeech();

  expect(screen.getByText('One read holds up to 10 pages.')).toBeOnTheScreen();
  expect(screen.queryByText('Add a page')).not.toBeOnTheScreen();
});
