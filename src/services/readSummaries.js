import { foldText } from '../analysis/foldText';
import { truncateText } from '../utils/text';

const MAX_TITLE_LENGTH = 60;

const searchTextBySummary = new WeakMap();

/** The first line of a read's text, shortened at a word where it is long. */
export function getReadTitle(text) {
  const firstLine = text.trimStart().split('\n', 1)[0].trim();
  if (firstLine.length <= MAX_TITLE_LENGTH) {
    return firstLine;
  }
  return `${truncateText(firstLine, MAX_TITLE_LENGTH).replace(/\s+\S*$/, '')}…`;
}

function getSearchText(summary) {
  if (!searchTextBySummary.has(summary)) {
    searchTextBySummary.set(summary, foldText(summary.excerpt));
  }
  return searchTextBySummary.get(summary);
}

/** Keeps the summaries whose excerpt contains every word of `query`, whatever the case or accents. */
export function filterSummaries(summaries, { query, isStarredOnly }) {
  const queryWords = foldText(query).split(/\s+/).filter(Boolean);
  return summaries.filter(
    summary =>
      (summary.starred || !isStarredOnly) &&
      queryWords.every(word => getSearchText(summary).includes(word)),
  );
}
