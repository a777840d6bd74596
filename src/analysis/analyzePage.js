import { hasLowConfidence } from './confidence';
import { layoutPage } from './layout/layoutPage';

/** Turns recognised blocks or shared text into the text to speak. */
export function analyzePage({ blocks, text, imageSize, sharpness }) {
  const page = blocks
    ? layoutPage(blocks, imageSize)
    : { text, cutOffEdges: [] };
  return {
    text: page.text,
    kind: 'other',
    keyFacts: null,
    lowConfidence: blocks ? hasLowConfidence(page.lines, sharpness) : false,
    cutOffEdges: page.cutOffEdges,
  };
}
