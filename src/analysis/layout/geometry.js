/** @typedef {{left: number, top: number, right: number, bottom: number}} Box */

export const getWidth = box => box.right - box.left;
export const getHeight = box => box.bottom - box.top;
export const getCenterX = box => (box.left + box.right) / 2;
export const getCenterY = box => (box.top + box.bottom) / 2;

/** Negative when the boxes overlap horizontally. */
export function getHorizontalGap(first, second) {
  return Math.max(first.left - second.right, second.left - first.right);
}

/** The smallest box that contains all of `boxes`, which must not be empty. */
export function getBounds(boxes) {
  let { left, top, right, bottom } = boxes[0];
  boxes.forEach(box => {
    left = Math.min(left, box.left);
    top = Math.min(top, box.top);
    right = Math.max(right, box.right);
    bottom = Math.max(bottom, box.bottom);
  });
  return { left, top, right, bottom };
}

export function translateY(box, offset) {
  return { ...box, top: box.top + offset, bottom: box.bottom + offset };
}
