import { SAMPLE_LANGS, STATES } from './states';
import { setUpHostPage } from './support/setUpHostPage';
import { VIEWPORTS } from './support/viewports';

const reachState = setUpHostPage();

describe.each(['en', ...SAMPLE_LANGS])(
  "Reading's controls in lang %s",
  lang => {
    let app;

    beforeAll(async () => {
      app = await reachState(STATES['reading-bill'], { lang });
    });

    describe.each(Object.keys(VIEWPORTS))(
      'in the %s viewport',
      viewportName => {
        beforeAll(() => app.resizeWindow(viewportName));

        test('leave half the screen to the text', async () => {
          const list = await app.page.getByTestId('reading-list').boundingBox();

          expect(list.height).toBeGreaterThanOrEqual(app.viewport.height / 2);
          expect(list.width).toBeGreaterThanOrEqual(app.viewport.width / 2);
        });

        test('show all of Pause without scrolling', async () => {
          const { y, height } = await app
            .getControl('reading.pause')
            .boundingBox();

          expect(y + height).toBeLessThanOrEqual(
            app.viewport.height - app.viewport.insets.bottom,
          );
        });
      },
    );
  },
);
