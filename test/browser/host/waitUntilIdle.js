import { hasRenderTimers } from './clock';

const IDLE_FRAME_COUNT = 2;

function isRendering() {
  return (
    hasRenderTimers() || [...document.images].some(image => !image.complete)
  );
}

/** The safe-area library learns of new insets through the end of a CSS transition. */
function finishTransitions() {
  document
    .getAnimations()
    .filter(animation => animation instanceof CSSTransition)
    .forEach(transition => transition.finish());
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
    finishTransitions();
    await new Promise(requestAnimationFrame);
    // A background task runs after the frame's resize observers.
    await window.scheduler.postTask(() => {}, { priority: 'background' });
    idleFrameCount = isRendering() ? 0 : idleFrameCount + 1;
  }
  observer.disconnect();
}
