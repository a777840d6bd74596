import { sumBy } from '../collections';
import {
  getBounds,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  translateY,
} from './geometry';
import { findNeighborPairs } from './rows';
import { hasAmount } from './textPatterns';

/**
 * A row's slope is `slope + convergence * position`, where `position` runs from -1 at the top of
 * the text to 1 at its bottom. Rows converge under perspective and on curled paper.
 *
 * @typedef {{slope: number, convergence: number}} Skew
 */

// Damps the fitted convergence when all long lines lie close together.
const MIN_POSITION_VARIANCE = 0.1;

// One step shifts the right end of a row against its left end by this much.
const STEP_IN_LINE_HEIGHTS = 0.25;
const SEARCH_STEP_COUNTS = { slope: 7, convergence: 4 };
// Each step from the fitted skew forfeits this share of the score, because a table that is sheared
// by one whole row aligns almost as well as a level one.
const STEP_PENALTY = 0.03;
// Any single pair can be aligned, so a correction must gain more than one.
const MIN_SCORE_GAIN = 1;
const TOLERANCE_IN_LINE_HEIGHTS = 0.5;

function getPosition(line, bounds) {
  return (2 * (getCenterY(line) - getCenterY(bounds))) / getHeight(bounds);
}

/** A least-squares fit to the lines' own slopes. A longer line's slope is more precise. */
function fitSkew(lines, slopes, bounds) {
  const samples = lines.map((line, index) => ({
    position: getPosition(line, bounds),
    slope: slopes[index],
    weight: getWidth(line) ** 2,
  }));
  const totalWeight = sumBy(samples, sample => sample.weight);
  const getMean = getValue =>
    sumBy(samples, sample => sample.weight * getValue(sample)) / totalWeight;
  const meanPosition = getMean(({ position }) => position);
  const meanSlope = getMean(({ slope }) => slope);
  const variance = getMean(({ position }) => (position - meanPosition) ** 2);
  const covariance = getMean(
    ({ position, slope }) => (position - meanPosition) * slope,
  );
  const convergence = covariance / Math.max(variance, MIN_POSITION_VARIANCE);
  return { slope: meanSlope - convergence * meanPosition, convergence };
}

/**
 * The offsets between amounts and their neighbours, as multiples of the alignment tolerance. Other
 * neighbours, such as two addresses, need not be level.
 */
function getAmountOffsets(lines, bounds) {
  const amounts = new Set(lines.filter(line => hasAmount(line.text)));
  return findNeighborPairs(lines)
    .filter(({ first, second, deltaX }) =>
      amounts.has(deltaX > 0 ? second : first),
    )
    .map(({ first, deltaX, deltaY, height }) => ({
      deltaX: deltaX / (TOLERANCE_IN_LINE_HEIGHTS * height),
      deltaY: deltaY / (TOLERANCE_IN_LINE_HEIGHTS * height),
      position: getPosition(first, bounds),
    }));
}

/** Counts the neighbours that `skew` puts on one row; a near miss counts in part. */
function scoreAlignment(offsets, { slope, convergence }) {
  let score = 0;
  for (let index = 0; index < offsets.length; index += 1) {
    const { deltaX, deltaY, position } = offsets[index];
    const error = deltaY - (slope + convergence * position) * deltaX;
    const closeness = 1 - error * error;
    score += closeness > 0 ? closeness * closeness : 0;
  }
  return score;
}

/** Searches for the value of one `parameter` of `skew` that aligns the most neighbours. */
function refineSkew(skew, parameter, stepSize, offsets) {
  const stepCount = SEARCH_STEP_COUNTS[parameter];
  let bestSkew = skew;
  let bestScore = scoreAlignment(offsets, skew) + MIN_SCORE_GAIN;
  for (let step = -stepCount; step <= stepCount; step += 1) {
    const candidate = { ...skew };
    candidate[parameter] += step * stepSize;
    const score =
      scoreAlignment(offsets, candidate) * (1 - STEP_PENALTY * Math.abs(step));
    if (score > bestScore) {
      bestSkew = candidate;
      bestScore = score;
    }
  }
  return bestSkew;
}

/**
 * Shifts lines vertically so that each row is level. The slopes of a receipt's short lines are too
 * coarse for this alone, so the fit is refined by how well amounts align with their labels.
 *
 * @param {PageLine[]} lines With the page's rotation already undone.
 * @param {number[]} slopes The remaining slope of each line.
 */
export function correctSkew(lines, slopes) {
  const bounds = getBounds(lines);
  const offsets = getAmountOffsets(lines, bounds);
  const lineHeight = sumBy(lines, getHeight) / lines.length;
  const stepSize = (STEP_IN_LINE_HEIGHTS * lineHeight) / getWidth(bounds);
  let skew = fitSkew(lines, slopes, bounds);
  skew = refineSkew(skew, 'slope', stepSize, offsets);
  skew = refineSkew(skew, 'convergence', stepSize, offsets);
  return lines.map(line => {
    const rowSlope = skew.slope + skew.convergence * getPosition(line, bounds);
    return translateY(line, rowSlope * (getCenterX(bounds) - getCenterX(line)));
  });
}
