import { preparePage } from './analyzePage';
import { classifyPage } from './facts/classifyPage';
import {
  createKeyFacts,
  extractKeyFacts,
  FACT_DETAILS,
} from './facts/keyFacts';
import { mergeKeyFacts } from './facts/mergeKeyFacts';
import { layoutText } from './facts/parsing/layoutText';
import { parsePage } from './facts/parsing/parsePage';

const FACT_FIELDS = Object.keys(FACT_DETAILS);

/** Omits `fields` from `keyFacts` and leaves them open for a later page. */
function omitFacts(keyFacts, fields) {
  const findings = { ...keyFacts };
  for (const field of FACT_FIELDS) {
    const isOpen = fields.includes(field) || keyFacts[field] === null;
    if (isOpen && !keyFacts.withheldFields.includes(field)) {
      delete findings[field];
    }
  }
  return createKeyFacts(findings);
}

function combineFacts(read, earlierPage, newPage, kind) {
  const newFacts = extractKeyFacts(newPage, kind);
  if (read.keyFacts === null) {
    // Stored text no longer shows which lines were blurred or cut off, so it can only contradict.
    const merged = mergeKeyFacts(extractKeyFacts(earlierPage, kind), newFacts);
    return omitFacts(
      merged,
      FACT_FIELDS.filter(field => merged[field] !== newFacts[field]),
    );
  }
  // The new page can show that an earlier date was read with day and month swapped.
  const misreadDates = FACT_FIELDS.filter(
    field =>
      read.keyFacts[`${field}AsPrinted`] &&
      earlierPage.dateOrder !== newPage.dateOrder,
  );
  return mergeKeyFacts(omitFacts(read.keyFacts, misreadDates), newFacts);
}

/**
 * Analyses a further page of a paper. The first kind found holds for all pages.
 *
 * @param {{text: string, kind: string, keyFacts: ?object, lowConfidence: boolean}} read
 * @param {import('./analyzePage').PageInput} pageInput
 * @returns {import('./analyzePage').PageAnalysis} For all pages; `cutOffEdges` is the new page's.
 */
export function appendPage(read, pageInput) {
  const prepared = preparePage(pageInput);
  const text = `${read.text}\n\n${prepared.text}`;
  const parseText = pageText => parsePage(layoutText(pageText), pageInput);
  const allPages = parseText(text);
  const kind = read.kind === 'other' ? classifyPage(allPages) : read.kind;
  const newPage = { ...prepared.page, dateOrder: allPages.dateOrder };
  return {
    text,
    kind,
    keyFacts:
      kind === 'other'
        ? null
        : combineFacts(read, parseText(read.text), newPage, kind),
    lowConfidence: read.lowConfidence || prepared.lowConfidence,
    cutOffEdges: prepared.cutOffEdges,
  };
}
