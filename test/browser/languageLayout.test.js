import { SAMPLE_LANGS, STATES } from './states';
import { setUpHostPage } from './support/setUpHostPage';
import { NARROW_VIEWPORT_NAMES } from './support/viewports';

const CASES = SAMPLE_LANGS.flatMap(lang =>
  Object.keys(STATES)
    .filter(stateName => STATES[stateName].isMultilingual)
    .map(stateName => [stateName, lang]),
);

const reachState = setUpHostPage();

describe.each(CASES)('%s in lang %s', (stateName, lang) => {
  let app;

  beforeAll(async () => {
    app = await reachState(STATES[stateName], { lang, viewportName: 'small' });
  });

  test.each(NARROW_VIEWPORT_NAMES)(
    'has no layout fault in the %s viewport',
    async viewportName => {
      await app.resizeWindow(viewportName);

      expect(await app.findLayoutFaults()).toEqual([]);
    },
  );
});
