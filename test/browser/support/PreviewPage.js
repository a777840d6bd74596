import { AppPage } from './AppPage';
import { loadCatalogue } from './catalogue';

const RECOGNITION_TIMEOUT_MS = 90000;

/** The app as `npm run dev` serves it, with real recognition and speech on timers. */
export class PreviewPage extends AppPage {
  /** Requests to any origin but the preview's, which are blocked. */
  externalUrls = [];

  async loadPreview(previewUrl, conditions) {
    await this.page.context().route(
      url => url.origin !== new URL(previewUrl).origin,
      route => {
        this.externalUrls.push(route.request().url());
        return route.abort();
      },
    );
    const params = new URLSearchParams({
      panel: 'off',
      scenario: 'home',
      ...conditions,
    });
    this.page.setDefaultTimeout(RECOGNITION_TIMEOUT_MS);
    await this.setViewport('phone');
    await this.page.goto(`${previewUrl}?${params}`);
    await this.getControl('home.read').waitFor();
  }

  async capturePhoto() {
    await this.getControl('home.read').click();
    await this.getControl('camera.shutter').click();
  }

  /** Waits for Reading to start speaking, and resolves its texts from then on in spoken order. */
  async finishSpeech() {
    await this.page.getByTestId('spoken-word').waitFor();
    const playButton = this.getControl('reading.play');
    while (!(await playButton.isVisible())) {
      await this.endUtterance('finish');
    }
    const cameraHints = Object.values(loadCatalogue(this.lang).camera.hints);
    return (await this.getSpokenTexts()).filter(
      text => !cameraHints.includes(text),
    );
  }

  /** Collects each highlighted word in the page, where none can be missed between two polls. */
  recordHighlights() {
    return this.page.evaluate(() => {
      window.highlightedWords = [];
      new MutationObserver(() => {
        const word = document.querySelector('[data-testid=spoken-word]');
        if (word && word.textContent !== window.highlightedWords.at(-1)) {
          window.highlightedWords.push(word.textContent);
        }
      }).observe(document.body, {
        characterData: true,
        childList: true,
        subtree: true,
      });
    });
  }

  async waitForHighlights(wordCount) {
    await this.page.waitForFunction(
      count => window.highlightedWords.length >= count,
      wordCount,
    );
    return this.page.evaluate(
      count => window.highlightedWords.slice(0, count),
      wordCount,
    );
  }
}
