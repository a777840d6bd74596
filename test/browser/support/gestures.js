const MOVE_COUNT = 10;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each `[start, end]` of `paths` at the same time. */
async function moveFingers(app, paths) {
  const sendTouchEvent = (type, touchPoints) =>
    app.cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getTouchPoints = fraction =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));

  await sendTouchEvent('touchStart', getTouchPoints(0));
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    await sendTouchEvent('touchMove', getTouchPoints(index / MOVE_COUNT));
  }
  await sendTouchEvent('touchEnd', []);
  await app.waitUntilIdle();
}

export function dragFinger(app, start, { x = 0, y = 0 }) {
  return moveFingers(app, [[start, { x: start.x + x, y: start.y + y }]]);
}

/** Pinches around the centre of `locator`. The spans are the distances between the fingers. */
export async function pinchElement(app, locator, { startSpan, endSpan }) {
  const { x, y } = await getCenter(locator);
  await moveFingers(
    app,
    [-0.5, 0.5].map(side => [
      { x: x + side * startSpan, y },
      { x: x + side * endSpan, y },
    ]),
  );
}
