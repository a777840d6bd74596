import { STATES } from './states';
import { dragFinger, getCenter, pinchElement } from './support/gestures';
import { setUpHostPage } from './support/setUpHostPage';

const reachState = setUpHostPage();

const getFrame = app => app.getControl('photo.description', 'img');

const getPhotoBox = app =>
  app.page.getByTestId('magnified-photo').boundingBox();

async function getZoom(app) {
  return (await getPhotoBox(app)).width / app.viewport.width;
}

test.each([
  ['photo.zoomIn', 3],
  ['photo.zoomOut', 1],
])('%s changes the zoom from 2 to %d', async (key, expectedZoom) => {
  const app = await reachState(STATES['photo-zoomed']);

  await app.getControl(key).click();
  await app.waitUntilIdle();

  expect(await getZoom(app)).toBeCloseTo(expectedZoom);
});

test('pinching outwards magnifies the photo', async () => {
  const app = await reachState(STATES.photo);

  await pinchElement(app, getFrame(app), { startSpan: 80, endSpan: 300 });

  expect(await getZoom(app)).toBeGreaterThan(2);
});

test('dragging moves the magnified photo', async () => {
  const app = await reachState(STATES['photo-zoomed']);
  const initialBox = await getPhotoBox(app);

  await dragFinger(app, await getCenter(getFrame(app)), { y: 120 });

  expect((await getPhotoBox(app)).y - initialBox.y).toBeGreaterThan(60);
});

test("dragging stops at the photo's edge", async () => {
  const app = await reachState(STATES['photo-zoomed']);

  await dragFinger(app, { x: 40, y: 400 }, { x: 340 });

  expect((await getPhotoBox(app)).x).toBeCloseTo(0);
});

test('pressing a point moves it to the centre', async () => {
  const app = await reachState(STATES['photo-zoomed']);
  const initialBox = await getPhotoBox(app);
  const center = await getCenter(getFrame(app));

  await app.page.touchscreen.tap(center.x - 100, center.y);
  await app.waitUntilIdle();

  expect((await getPhotoBox(app)).x - initialBox.x).toBeCloseTo(100);
});
