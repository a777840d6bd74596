import { STATES } from './states';
import { setUpHostPage } from './support/setUpHostPage';

const reachState = setUpHostPage();

function applyStyle(locator, style) {
  return locator.evaluate((element, newStyle) => {
    Object.assign(element.style, newStyle);
  }, style);
}

test.each([
  [
    'an ellipsis',
    {
      width: '60px',
      overflow: 'hidden',
      textOverflow: 'ellipsis',
      whiteSpace: 'nowrap',
    },
    'Clipped text: "Past reads"',
  ],
  [
    'a fixed height',
    { height: '12px', overflow: 'hidden' },
    'Clipped text: "Past reads"',
  ],
  [
    'text that leaves its button',
    { top: '-90px' },
    'Clipped text: "Past reads"',
  ],
  [
    'text over other text',
    { marginBottom: '-20px' },
    'Overlap: "Past reads" and "Hear a paper again"',
  ],
  ['text over an icon', { left: '-60px' }, 'Overlap: "Past reads" and <svg>'],
  [
    'a column narrower than its word',
    { width: '40px' },
    'Broken word: "reads" in "Past reads"',
  ],
])('detects %s', async (_description, style, expectedFault) => {
  const app = await reachState(STATES.home);

  await applyStyle(app.getMessage('home.history'), style);

  expect(await app.findLayoutFaults()).toContain(expectedFault);
});

test.each([
  [
    'wider than the screen',
    { minWidth: '500px' },
    'Horizontal overflow: "Settings"',
  ],
  [
    'under 56 dp',
    { minHeight: '55px', height: '55px' },
    'Small target: "Settings" is 56 × 55',
  ],
  [
    'under the status bar',
    { top: '-30px' },
    'Outside the safe area: "Settings"',
  ],
])('detects a button %s', async (_description, style, expectedFault) => {
  const app = await reachState(STATES.home);

  await applyStyle(app.getControl('settings.title'), style);

  expect(await app.findLayoutFaults()).toContain(expectedFault);
});

test.each([
  ['scrolled out of view', 'settings', 'settings.deleteAll'],
  ['in a dialog', 'history-delete-dialog', 'common.keep'],
  ['in a toast', 'history-deleted-toast', 'history.deleted'],
])('detects clipped text that is %s', async (_description, stateName, key) => {
  const app = await reachState(STATES[stateName]);

  await applyStyle(app.getMessage(key), { height: '12px', overflow: 'hidden' });

  expect(await app.findLayoutFaults()).toEqual([
    expect.stringContaining('Clipped text'),
  ]);
});
