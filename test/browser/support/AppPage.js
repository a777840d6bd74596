import { getMessagePattern } from './catalogue';
import { VIEWPORTS } from './viewports';

const PAGE_LOAD_TIMEOUT_MS = 120000;

/** A browser tab that shows the app. Controls are found by role and catalogue key. */
export class AppPage {
  lang = 'en';
  consoleErrors = [];

  static async create(browser, contextOptions) {
    const context = await browser.newContext({
      hasTouch: true,
      locale: 'en-IN',
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    const page = await context.newPage();
    page.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);
    return new this(page, await context.newCDPSession(page));
  }

  constructor(page, cdpSession) {
    this.page = page;
    this.cdpSession = cdpSession;
    page.on('pageerror', error => this.consoleErrors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  async setViewport(viewportName) {
    this.viewport = VIEWPORTS[viewportName];
    const { width, height, insets } = this.viewport;
    await this.cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets,
    });
    await this.page.setViewportSize({ width, height });
    await this.page.waitForFunction(
      size => innerWidth === size.width && innerHeight === size.height,
      { width, height },
    );
  }

  getActiveLayer() {
    return this.page.locator('#root, [aria-modal=true]').last();
  }

  /** The first control whose label is the message at `key`, alone or followed by a description. */
  getControl(key, role = 'button') {
    const name = new RegExp(`^${getMessagePattern(this.lang, key)}($|[,:] )`);
    return this.getActiveLayer().getByRole(role, { name }).first();
  }

  getReadCard(kind) {
    const name = new RegExp(
      `, ${getMessagePattern(this.lang, `kinds.${kind}`)}, `,
    );
    return this.page.getByRole('button', { name }).first();
  }

  getMessage(key) {
    return this.getActiveLayer()
      .getByText(new RegExp(`^${getMessagePattern(this.lang, key)}$`))
      .filter({ visible: true })
      .first();
  }

  /** Runs `callback(phone, argument)` in the page, so it can use no variable from outside itself. */
  async evaluateOnPhone(callback, argument) {
    const phone = await this.page.evaluateHandle(() => window.phone);
    return phone.evaluate(callback, argument).finally(() => phone.dispose());
  }

  /** Ends the current utterance, if any, with an event of type 'finish' or 'error'. */
  endUtterance(eventType) {
    return this.evaluateOnPhone((phone, type) => {
      const request = phone.speechEngine.getActiveRequest();
      if (request) {
        phone.speechEngine.emitEvent({
          type,
          utteranceId: request.utteranceId,
        });
      }
    }, eventType);
  }

  getSpokenTexts() {
    return this.evaluateOnPhone(phone => phone.speechEngine.getSpokenTexts());
  }

  close() {
    return this.page.context().close();
  }
}
