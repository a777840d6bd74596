import { createCameraGuide } from '../../src/services/cameraGuide';
import { createObservable } from '../../src/utils/observable';

const FRAME_INTERVAL_MS = 250;
const QUALITIES = {
  dark: { brightness: 20, sharpness: 0.2 },
  blurred: { brightness: 180, sharpness: 0.04 },
  sharp: { brightness: 180, sharpness: 0.2 },
};

let guide;
let hints;
let speechPlayer;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  hints = [];
  speechPlayer = createObservable({ isSpeaking: false });
  guide = createCameraGuide({
    speechPlayer,
    onHint: hint => hints.push({ hint, timeMs: Date.now() }),
  });
});

function addFrames(state, durationMs) {
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_INTERVAL_MS) {
    guide.addFrame(QUALITIES[state]);
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  }
}

test.each(['dark', 'blurred', 'sharp'])(
  'gives the hint "%s" once, when the state is stable',
  hint => {
    addFrames(hint, 10000);

    expect(hints).toEqual([{ hint, timeMs: 750 }]);
  },
);

test('gives no hint while the state keeps changing', () => {
  addFrames('blurred', 500);
  addFrames('sharp', 500);
  addFrames('blurred', 500);

  expect(hints).toEqual([]);
});

test('leaves 3 seconds between hints', () => {
  addFrames('blurred', 1000);
  addFrames('sharp', 5000);

  expect(hints).toEqual([
    { hint: 'blurred', timeMs: 750 },
    { hint: 'sharp', timeMs: 3750 },
  ]);
});

test('waits until speech has ended', () => {
  speechPlayer.setState({ isSpeaking: true });
  addFrames('dark', 2000);
  speechPlayer.setState({ isSpeaking: false });
  addFrames('dark', 250);

  expect(hints).toEqual([{ hint: 'dark', timeMs: 2000 }]);
});

test('repeats a hint 3 seconds after another prompt has replaced it', () => {
  addFrames('dark', 1000);

  guide.postponeHints();
  addFrames('dark', 5000);

  expect(hints).toEqual([
    { hint: 'dark', timeMs: 750 },
    { hint: 'dark', timeMs: 4000 },
  ]);
});
