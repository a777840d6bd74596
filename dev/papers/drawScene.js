import { createContext } from '../canvas';
import { drawPaper } from './drawPaper';
import { SAMPLE_PAPERS } from './samplePapers';

const WIDTH = 1536;
const HEIGHT = 2048;
const TILT_RADIANS = -0.015;

/**
 * A shaken photo is a blurred double image. Tesseract still finds its lines, with a mean confidence
 * well under 0.6; blur alone makes it drop the small print and read the title confidently.
 */
const SHAKE_PX = { blurRadius: 2.5, x: 6, y: 3 };

/** The paper's centre and scale. `tooClose` pushes the ends of its lines off the right side. */
const FRAMINGS = {
  whole: { x: WIDTH / 2, y: 950, scale: 1 },
  tooClose: { x: 1130, y: 1000, scale: 1.9 },
};

function drawDesk(context) {
  const { x, y } = FRAMINGS.whole;
  const gradient = context.createRadialGradient(x, y, 0, x, y, HEIGHT * 0.7);
  gradient.addColorStop(0, '#86684a');
  gradient.addColorStop(1, '#43301f');
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
}

function getBrightness(isDark, isTorchOn) {
  if (isDark) {
    return isTorchOn ? 0.9 : 0.25;
  }
  return isTorchOn ? 1.06 : 1;
}

/** Returns a canvas with what the camera sees, at the size of a photo. */
export function drawScene({
  paperId,
  isBlurred,
  isDark,
  isTooClose,
  isTorchOn,
}) {
  const scene = createContext(WIDTH, HEIGHT);
  const { x, y, scale } = isTooClose ? FRAMINGS.tooClose : FRAMINGS.whole;
  drawDesk(scene);
  scene.translate(x, y);
  scene.scale(scale, scale);
  scene.rotate(TILT_RADIANS);
  drawPaper(scene, SAMPLE_PAPERS[paperId]);

  const photo = createContext(WIDTH, HEIGHT);
  const blurRadius = isBlurred ? SHAKE_PX.blurRadius * scale : 0;
  const brightness = getBrightness(isDark, isTorchOn);
  photo.filter = `blur(${blurRadius}px) brightness(${brightness})`;
  photo.drawImage(scene.canvas, 0, 0);
  if (isBlurred) {
    photo.globalCompositeOperation = 'darken';
    photo.drawImage(scene.canvas, SHAKE_PX.x * scale, SHAKE_PX.y * scale);
  }
  return photo.canvas;
}
