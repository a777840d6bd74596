import { hasLowConfidence } from './confidence';
import { classifyPage } from './facts/classifyPage';
import { extractKeyFacts } from './facts/keyFacts';
import { layoutText } from './facts/parsing/layoutText';
import { parsePage } from './facts/parsing/parsePage';
import { layoutPage } from './layout/layoutPage';

/**
 * @typedef {object} PageInput Has either `blocks` or `text`.
 * @property {TextBlock[]} [blocks] From the text recogniser.
 * @property {string} [text] Shared text, which is returned unchanged.
 * @property {string} lang The paper's language.
 * @property {string} readLang The language that the user reads; its keywords also apply.
 * @property {?string} region The phone's ISO 3166-1 region.
 * @property {{width: number, height: number}} [imageSize] Enables the detection of cut-off text.
 * @property {number} [sharpness] Of the photo; used where the recogniser reports no confidence.
 *
 * @typedef {object} PageAnalysis
 * @property {string} text In reading order.
 * @property {'bill' | 'medicine' | 'other'} kind
 * @property {?import('./facts/keyFacts').KeyFacts} keyFacts Null for the kind "other".
 * @property {?{bill: KeyFacts, medicine: KeyFacts}} pendingFacts For the kind "other" only: the facts
 *   that apply if a further page shows the kind. They are never shown.
 * @property {boolean} lowConfidence
 * @property {('left' | 'right' | 'top' | 'bottom')[]} cutOffEdges
 */

/** Runs the steps that do not depend on the paper's kind. */
export function preparePage(input) {
  const { blocks, imageSize, sharpness } = input;
  const layout = blocks
    ? layoutPage(blocks, imageSize)
    : layoutText(input.text);
  return {
    page: parsePage(layout, input),
    text: layout.text,
    lowConfidence: blocks ? hasLowConfidence(layout.lines, sharpness) : false,
    cutOffEdges: layout.cutOffEdges,
  };
}

/** Returns the `kind`, `keyFacts` and `pendingFacts` of a `PageAnalysis`. */
export function selectFacts(kind, getFacts) {
  if (kind !== 'other') {
    return { kind, keyFacts: getFacts(kind), pendingFacts: null };
  }
  const pendingFacts = {
    bill: getFacts('bill'),
    medicine: getFacts('medicine'),
  };
  return { kind, keyFacts: null, pendingFacts };
}

/**
 * @param {PageInput} input
 * @returns {PageAnalysis}
 */
export function analyzePage(input) {
  const { page, text, lowConfidence, cutOffEdges } = preparePage(input);
  const facts = selectFacts(classifyPage(page), kind =>
    extractKeyFacts(page, kind),
  );
  return { text, ...facts, lowConfidence, cutOffEdges };
}
