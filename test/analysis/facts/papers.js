import { analyzePage, preparePage } from '../../../src/analysis/analyzePage';
import { extractKeyFacts } from '../../../src/analysis/facts/keyFacts';

const CHARACTER_WIDTH = 14;
const LINE_HEIGHT = 30;
const ROW_PITCH = 42;
const COLUMN_PITCH = 520;
const MARGIN = 200;

export const IMAGE_SIZE = { width: 2000, height: 2000 };

function createBlock(cell, rowIndex, columnIndex) {
  const {
    text,
    confidence = 0.95,
    isCutOff,
  } = typeof cell === 'string' ? { text: cell } : cell;
  const left = MARGIN + columnIndex * COLUMN_PITCH;
  const width = isCutOff
    ? IMAGE_SIZE.width - left
    : text.length * CHARACTER_WIDTH;
  const frame = {
    left,
    top: MARGIN + rowIndex * ROW_PITCH,
    width,
    height: LINE_HEIGHT,
  };
  return { lines: [{ text, frame, confidence }] };
}

/** A cell that was recognised with low confidence. */
export function createBlurredCell(text) {
  return { text, confidence: 0.4 };
}

/** A cell that runs into the right edge of the photo. */
export function createCutOffCell(text) {
  return { text, isCutOff: true };
}

/** @param {string | Array[]} paper Shared text, or a photo as rows of cells. */
export function createPageInput(
  paper,
  { lang = 'en', readLang = lang, region = 'GB' } = {},
) {
  if (typeof paper === 'string') {
    return { text: paper, lang, readLang, region };
  }
  const blocks = paper.flatMap((row, rowIndex) =>
    row.map((cell, columnIndex) => createBlock(cell, rowIndex, columnIndex)),
  );
  return { blocks, imageSize: IMAGE_SIZE, lang, readLang, region };
}

export function analyzePaper(paper, options) {
  return analyzePage(createPageInput(paper, options));
}

function extractFacts(kind, paper, options) {
  return extractKeyFacts(
    preparePage(createPageInput(paper, options)).page,
    kind,
  );
}

export function extractBillFacts(paper, options) {
  return extractFacts('bill', paper, options);
}

export function extractMedicineFacts(paper, options) {
  return extractFacts('medicine', paper, options);
}

export function getTotal(paper, lang) {
  return extractBillFacts(paper, { lang }).total;
}
