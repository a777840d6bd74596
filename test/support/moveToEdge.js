import { createTextLine, IMAGE_SIZE } from '../fakes/createTextBlocks';

/** Returns the one-line `block` moved against the 'top', 'bottom', 'left' or 'right' of the photo. */
export function moveToEdge({ lines: [{ text, frame, confidence }] }, edge) {
  const edgePositions = {
    top: { top: 0 },
    bottom: { top: IMAGE_SIZE.height - frame.height },
    left: { left: 0 },
    right: { left: IMAGE_SIZE.width - frame.width },
  };
  const movedFrame = { ...frame, ...edgePositions[edge] };
  return { lines: [createTextLine(text, movedFrame, confidence)] };
}
