import { analyzePage } from './analyzePage';

/** Returns the analysis of the pages of `read` followed by the page in `pageInput`. */
export function appendPage(read, pageInput) {
  const page = analyzePage(pageInput);
  return {
    ...page,
    text: `${read.text}\n\n${page.text}`,
    lowConfidence: read.lowConfidence || page.lowConfidence,
  };
}
