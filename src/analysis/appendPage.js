import { preparePage, selectFacts } from './analyzePage';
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
  const earlierFacts = read.keyFacts ?? read.pendingFacts?.[kind];
  if (!earlierFacts) {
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
      earlierFacts[`${field}AsPrinted`] &&
      earlierPage.dateOrder !== newPage.dateOrder,
  );
  return mergeKeyFacts(omitFacts(earlierFacts, misreadDates), newFacts);
}

/**
 * Analyses a further page of a paper. The first kind found holds for all pages.
 *
 * @param {import('./analyzePage').PageAnalysis} read The earlier pages. Without `pendingFacts`, pages
 *   of the kind "other" supply no facts.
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
  const earlierPage = parseText(read.text);
  return {
    text,
    ...selectFacts(kind, factKind =>
      combineFacts(read, earlierPage, newPage, factKind),
    ),
    lowConfidence: read.lowConfidence || prepared.lowConfidence,
    cutOffEdges: prepared.cutOffEdges,
  };
}
