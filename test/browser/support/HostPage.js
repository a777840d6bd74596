import { AppPage } from './AppPage';

/** Drives the page in `host/`, which loads once and launches the app any number of times. */
export class HostPage extends AppPage {
  static async open(browser, hostUrl, contextOptions) {
    const app = await this.create(browser, contextOptions);
    await app.page.goto(hostUrl);
    if (app.consoleErrors.length > 0) {
      throw new Error(`${hostUrl} failed to load: ${app.consoleErrors}`);
    }
    return app;
  }

  /** Calls a function of `window.host`. */
  callHost(functionName, argument) {
    return this.page.evaluate(
      call => window.host[call.functionName](call.argument),
      { functionName, argument },
    );
  }

  waitUntilIdle() {
    return this.callHost('waitUntilIdle');
  }

  async resizeWindow(viewportName) {
    await this.setViewport(viewportName);
    await this.waitUntilIdle();
  }

  findLayoutFaults() {
    return this.callHost('findLayoutFaults', this.viewport.insets);
  }

  async speakNextWord() {
    await this.page.evaluate(() => window.phone.speechEngine.speakNextWord());
    await this.waitUntilIdle();
  }

  /** Launches the app anew and takes it to `state`, an entry of `STATES`. */
  async reachState(
    state,
    { lang = 'en', viewportName = 'phone', settings } = {},
  ) {
    const { steps = [], expectedKey, seed, ...launchOptions } = state;
    this.lang = lang;
    this.consoleErrors = [];
    await this.setViewport(viewportName);
    await this.callHost('launchApp', {
      ...launchOptions,
      lang,
      seed: { ...seed, settings: { ...seed?.settings, ...settings } },
    });
    for (const runStep of steps) {
      await runStep(this);
    }
    await this.getMessage(expectedKey).waitFor();
    await this.waitUntilIdle();
  }
}
