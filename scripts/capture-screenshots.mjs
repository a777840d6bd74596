import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { ALL_LANGS } from '../src/constants/languages.js';
import { SAMPLE_LANGS, STATES } from '../test/browser/states/index.js';
import { HostPage } from '../test/browser/support/HostPage.js';
import { launchBrowser } from '../test/browser/support/launchBrowser.js';
import { startServer } from '../test/browser/support/startServer.mjs';
import {
  NARROW_VIEWPORT_NAMES,
  VIEWPORTS,
} from '../test/browser/support/viewports.js';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_FULL_HEIGHT = 6000;
const MAX_TAB_COUNT = 3;

const THEMES = {
  light: { colorScheme: 'light', highContrast: false },
  dark: { colorScheme: 'dark', highContrast: false },
  contrast: { colorScheme: 'light', highContrast: true },
};

const FILTER_VALUES = {
  state: Object.keys(STATES),
  viewport: Object.keys(VIEWPORTS),
  theme: Object.keys(THEMES),
  lang: ALL_LANGS,
};

/** Expands `patterns`, a comma-separated list in which `*` is a wildcard. */
function expandFilter(filterName, patterns) {
  const values = FILTER_VALUES[filterName];
  return patterns?.split(',').flatMap(pattern => {
    const expression = new RegExp(`^${pattern.replaceAll('*', '.*')}$`);
    const matches = values.filter(value => expression.test(value));
    if (matches.length === 0) {
      throw new Error(
        `--${filterName} "${pattern}" matches none of: ${values.join(', ')}`,
      );
    }
    return matches;
  });
}

function parseOptions() {
  const filterNames = Object.keys(FILTER_VALUES);
  const { values } = parseArgs({
    options: Object.fromEntries(
      [...filterNames, 'scale'].map(name => [name, { type: 'string' }]),
    ),
  });
  const deviceScaleFactor = Number(values.scale ?? 1);
  if (!(deviceScaleFactor > 0)) {
    throw new Error(`--scale "${values.scale}" is not a positive number`);
  }
  return {
    deviceScaleFactor,
    filters: Object.fromEntries(
      filterNames.map(name => [name, expandFilter(name, values[name])]),
    ),
  };
}

/** English gets every combination; other languages get their main states on narrow screens. */
function getDefaultFilters(lang) {
  return lang === 'en'
    ? FILTER_VALUES
    : {
        state: FILTER_VALUES.state.filter(name => STATES[name].isMultilingual),
        viewport: NARROW_VIEWPORT_NAMES,
        theme: ['light'],
      };
}

function listJobs(filters) {
  return (filters.lang ?? ['en', ...SAMPLE_LANGS]).flatMap(lang => {
    const getValues = name => filters[name] ?? getDefaultFilters(lang)[name];
    return getValues('theme').flatMap(themeName =>
      getValues('viewport').flatMap(viewportName =>
        getValues('state').map(stateName => ({
          lang,
          themeName,
          viewportName,
          stateName,
        })),
      ),
    );
  });
}

function getOutputPath(
  { lang, themeName, viewportName, stateName },
  suffix = '',
) {
  return `${OUTPUT_DIRECTORY}/${lang}-${viewportName}-${themeName}/${stateName}${suffix}.png`;
}

async function captureState(app, job) {
  const { lang, themeName, viewportName, stateName } = job;
  const { colorScheme, highContrast } = THEMES[themeName];
  await app.page.emulateMedia({ colorScheme });
  await app.reachState(STATES[stateName], {
    lang,
    viewportName,
    settings: { highContrast },
  });
  await app.page.screenshot({ path: getOutputPath(job) });

  // A taller window shows a long page whole, but would turn a landscape layout into a portrait one.
  const { width, height } = app.viewport;
  const hiddenHeight = await app.callHost('getHiddenContentHeight');
  if (hiddenHeight > 0 && height > width) {
    await app.page.setViewportSize({
      width,
      height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT),
    });
    await app.waitUntilIdle();
    await app.page.screenshot({ path: getOutputPath(job, '.full') });
  }
}

async function processQueue(app, queue) {
  while (queue.length > 0) {
    const job = queue.shift();
    try {
      await captureState(app, job);
      console.log(getOutputPath(job));
    } catch (error) {
      console.error(`${getOutputPath(job)} failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

async function captureScreenshots({ filters, deviceScaleFactor }) {
  const queue = listJobs(filters);
  if (!Object.values(filters).some(Boolean)) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }

  const browser = await launchBrowser();
  const server = await startServer();
  const tabCount = Math.min(
    MAX_TAB_COUNT,
    availableParallelism(),
    queue.length,
  );
  try {
    await Promise.all(
      Array.from({ length: tabCount }, async () =>
        processQueue(
          await HostPage.open(browser, server.hostUrl, { deviceScaleFactor }),
          queue,
        ),
      ),
    );
  } finally {
    await browser.close();
    await server.close();
  }
}

try {
  await captureScreenshots(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
