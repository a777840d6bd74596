import { act, screen } from '@testing-library/react-native';
import { DOWNLOAD_DURATION_MS } from '../../fakes/createFakeTranslator';
import { FAULTS, spyOnAdapterMethod } from '../../support/adapterFaults';
import {
  advanceTime,
  createSetUpPhone,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { queryButton } from '../../support/screenQueries';
import { answerDialog, pressButtons } from '../../support/userActions';

async function pressDownload(phone) {
  await renderApp(phone);
  await pressButtons(
    'Settings',
    /^Language packs/,
    'Download: Translate Hindi',
  );
  return phone;
}

function createPhoneOn(connection) {
  return createSetUpPhone({ networkMonitor: { connection } });
}

describe('on Wi-Fi', () => {
  test('a download shows a bar without a percentage, then the pack with its size', async () => {
    await pressDownload(createPhoneOn('wifi'));
    expect(screen.getByRole('progressbar')).not.toHaveProp(
      'aria-valuenow',
      expect.anything(),
    );

    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(screen.getByText('On this phone, 30 MB')).toBeOnTheScreen();
  });

  test('Retry completes a failed download', async () => {
    const phone = createPhoneOn('wifi');
    spyOnAdapterMethod(
      phone,
      'translator.downloadModel',
    ).mockImplementationOnce(FAULTS.rejects);
    await pressDownload(phone);
    await pressButtons('Retry: Translate Hindi');
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(queryButton('Remove: Translate Hindi')).toBeOnTheScreen();
  });
});

describe('a pending download offers Retry', () => {
  // The phone keeps a download pending for as long as it lacks a permitted network.
  function startPendingDownload() {
    const phone = createPhoneOn('wifi');
    spyOnAdapterMethod(phone, 'translator.downloadModel').mockImplementation(
      FAULTS.hangs,
    );
    return pressDownload(phone);
  }

  test.each(['offline', 'metered'])(
    'as soon as the connection becomes %s',
    async connection => {
      const phone = await startPendingDownload();
      await act(async () => phone.networkMonitor.setConnection(connection));

      expect(queryButton('Retry: Translate Hindi')).toBeOnTheScreen();
    },
  );

  test('after a restart', async () => {
    await restartApp(await startPendingDownload());
    await pressButtons('Settings', /^Language packs/);

    expect(queryButton('Retry: Translate Hindi')).toBeOnTheScreen();
  });
});

describe('on mobile data', () => {
  test('nothing downloads without consent', async () => {
    const phone = await pressDownload(createPhoneOn('metered'));
    await answerDialog('Use mobile data?', 'Cancel');

    expect(phone.translator.downloadRequests).toEqual([]);
  });

  test('consent covers one download only', async () => {
    const phone = await pressDownload(createPhoneOn('metered'));
    await answerDialog('Use mobile data?', 'Use mobile data');
    await pressButtons('Download: Translate Tamil');

    expect(phone.translator.downloadRequests).toEqual([
      { lang: 'hi', allowsMeteredNetwork: true },
    ]);
  });
});

test('offline, Download asks for Wi-Fi', async () => {
  const phone = await pressDownload(createPhoneOn('offline'));

  expect(
    screen.getByText('Needs a one-time download. Connect to Wi-Fi.'),
  ).toBeOnTheScreen();
  expect(phone.translator.downloadRequests).toEqual([]);
});

test('Remove deletes one pack after asking', async () => {
  const phone = await renderApp(
    createSetUpPhone({ translator: { downloadedLangs: ['hi', 'ta'] } }),
  );
  await pressButtons(
    'Settings',
    'Language packs, Downloaded: 2',
    'Remove: Translate Hindi',
  );
  await answerDialog('Remove this pack?', 'Remove');

  expect(phone.translator.getDownloadedLangs()).toEqual(['ta']);
  expect(queryButton('Download: Translate Hindi')).toBeOnTheScreen();
});
