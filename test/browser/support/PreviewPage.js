import { AppPage } from './AppPage';
import { loadCatalogue } from './catalogue';

const RECOGNITION_TIMEOUT_MS = 90000;

/** The app as `npm run dev` serves it, with real recognition and speech on timers. */
export class PreviewPage extends AppPage {
  /** Requests to any origin but the preview's, including those of workers. */
  externalUrls = [];

  async loadPreview(previewUrl, conditions) {
    this.page.context().on('request', request => {
      if (new URL(request.url()).origin !== new URL(previewUrl).origin) {
        this.externalUrls.push(request.url());
      }
    });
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

  /** Skips through Reading's speech, and resolves its texts in spoken order. */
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
