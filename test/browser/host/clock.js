// Importing this module replaces `Date` and `setTimeout`. Playwright's own clock can only pause every
// timer, which would also stop React Native's layout events and axe.

const START_TIME_MS = new Date(2027, 1, 20, 9, 41).getTime();

/** A timer this long never fires, so toasts and loading states last however slow the machine is. */
const MIN_SUSPENDED_DELAY_MS = 2000;

/** A timer this short is part of rendering: a layout event, a batch of list rows, a scroll's end. */
const MAX_RENDER_DELAY_MS = 100;

const { Date: SystemDate, setTimeout, clearTimeout } = window;
const renderTimers = new Set();
let offsetMs = START_TIME_MS - SystemDate.now();

window.Date = class extends SystemDate {
  constructor(...args) {
    super(...(args.length > 0 ? args : [Date.now()]));
  }

  static now() {
    return SystemDate.now() + offsetMs;
  }
};

window.setTimeout = (callback, delayMs = 0, ...args) => {
  const timer = setTimeout(() => {
    renderTimers.delete(timer);
    if (delayMs < MIN_SUSPENDED_DELAY_MS) {
      callback(...args);
    }
  }, delayMs);
  if (delayMs <= MAX_RENDER_DELAY_MS) {
    renderTimers.add(timer);
  }
  return timer;
};

window.clearTimeout = timer => {
  renderTimers.delete(timer);
  clearTimeout(timer);
};

// React schedules renders with `setImmediate` where it exists, which makes them render timers too.
window.setImmediate = callback => window.setTimeout(callback);

/** Moves the date forward without firing any timer. */
export function advanceClock(durationMs) {
  offsetMs += durationMs;
}

export function hasRenderTimers() {
  return renderTimers.size > 0;
}
