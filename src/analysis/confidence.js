import { MIN_RECOGNITION_CONFIDENCE } from '../constants/limits';
import { MIN_SHARPNESS } from './frameQuality';

/**
 * @param {{text: string, confidence?: number}[]} lines
 * @param {number} [sharpness] Of the photo, from `measureFrameQuality`.
 */
export function hasLowConfidence(lines, sharpness) {
  const confidences = lines
    .map(line => line.confidence)
    .filter(Number.isFinite);
  if (confidences.length === 0) {
    return sharpness !== undefined && sharpness < MIN_SHARPNESS;
  }
  const sum = confidences.reduce((total, value) => total + value, 0);
  return sum / confidences.length < MIN_RECOGNITION_CONFIDENCE;
}
