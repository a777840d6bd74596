import { hasRenderTimers } from './clock';

const IDLE_FRAME_COUNT = 2;

const getWindowSize = () => `${innerWidth} × ${innerHeight}`;

// Chromium can dispatch the event several frames after the size has changed.
let reportedWindowSize = getWindowSize();
addEventListener('resize', () => {
  reportedWindowSize = getWindowSize();
});

function isRendering() {
  return (
    reportedWindowSize !== getWindowSize() ||
    hasRenderTimers() ||
    [...document.images].some(image => !image.complete)
  );
}

/** Resolves after consecutive frames with no change to the document and none pending. */
export async function waitUntilIdle() {
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    idleFrameCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  while (idleFrameCount < IDLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    // A background task runs after the frame's resize observers.
    await window.scheduler.postTask(() => {}, { priority: 'background' });
    idleFrameCount = isRendering() ? 0 : idleFrameCount + 1;
  }
  observer.disconnect();
}
