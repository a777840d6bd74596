import { setUpHostPage } from './setUpHostPage';
import { VIEWPORTS } from './viewports';

/** Defines the layout, axe and console tests for each of `states`. */
export function describeStates(states) {
  const reachState = setUpHostPage();

  describe.each(Object.keys(states))('%s', stateName => {
    let app;

    beforeAll(async () => {
      app = await reachState(states[stateName], { viewportName: 'small' });
    });

    describe.each(Object.keys(VIEWPORTS))(
      'in the %s viewport',
      viewportName => {
        beforeAll(() => app.resizeWindow(viewportName));

        test('has no layout fault', async () => {
          expect(await app.findLayoutFaults()).toEqual([]);
        });

        test('has no axe violation', async () => {
          expect(await app.callHost('findAxeViolations')).toEqual([]);
        });
      },
    );

    test('logs no error other than an injected fault', () => {
      expect(
        app.consoleErrors.filter(text => !text.includes('Injected fault')),
      ).toEqual([]);
    });
  });
}
