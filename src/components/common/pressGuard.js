// A tremor turns one press into two.
const REPEAT_INTERVAL_MS = 500;
const REPEAT_DISTANCE = 32;

let lastPress = { atMs: -Infinity };

/**
 * Records a press and returns true, unless it repeats the previous one: on the same control, or at
 * the same point, where the first press may have put a dialog's Delete button.
 *
 * @param {object} control Any value that identifies the pressed control.
 * @param {object} [event] A screen reader's press has no coordinates.
 */
export function acceptPress(control, event, { allowsRepeat = false } = {}) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const isRecent = Math.abs(Date.now() - lastPress.atMs) < REPEAT_INTERVAL_MS;
  const isAtSamePoint =
    Math.hypot(x - lastPress.x, y - lastPress.y) < REPEAT_DISTANCE;
  if (
    isRecent &&
    (control === lastPress.control ? !allowsRepeat : isAtSamePoint)
  ) {
    return false;
  }
  lastPress = { atMs: Date.now(), control, x, y };
  return true;
}
