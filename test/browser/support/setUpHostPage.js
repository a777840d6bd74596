import { HostPage } from './HostPage';
import { launchBrowser } from './launchBrowser';

/** Opens one host page for the test file. The result reaches a state and resolves that page. */
export function setUpHostPage() {
  let browser;
  let app;

  beforeAll(async () => {
    browser = await launchBrowser();
    app = await HostPage.open(browser, process.env.HOST_URL);
  });
  afterAll(() => browser?.close());

  return async function reachState(state, options) {
    await app.reachState(state, options);
    return app;
  };
}
