import { analyzePage } from '../../analysis/analyzePage';
import { appendPage } from '../../analysis/appendPage';
import { createImagePath } from '../storage/readFiles';
import { getImagePaths } from '../storage/readRecords';

/** A read with no pages yet. It is never stored or shown. */
export function createEmptyRead(id) {
  return {
    id,
    createdAt: new Date().toISOString(),
    source: null,
    imagePath: null,
    extraImagePaths: [],
    text: '',
    lang: null,
    starred: false,
    cutOffEdges: [],
    isTruncated: false,
  };
}

/**
 * Analyses `page` and returns `read` with it as the last page. The first page sets the source and
 * the language. A translation no longer covers the text, so it is dropped.
 *
 * @returns {Read}
 */
export function addPageToRead(read, page) {
  const analysis = read.text
    ? appendPage(read, page.analysisInput)
    : analyzePage(page.analysisInput);
  const imagePaths = getImagePaths(read);
  if (page.temporaryImagePath) {
    imagePaths.push(createImagePath(read.id));
  }
  return {
    ...read,
    source: read.source ?? page.source,
    imagePath: imagePaths[0] ?? null,
    extraImagePaths: imagePaths.slice(1),
    text: analysis.text,
    lang: read.lang ?? page.analysisInput.lang,
    kind: analysis.kind,
    keyFacts: analysis.keyFacts,
    pendingFacts: analysis.pendingFacts,
    translatedText: null,
    translatedLang: null,
    lowConfidence: analysis.lowConfidence,
    cutOffEdges: [...new Set([...read.cutOffEdges, ...analysis.cutOffEdges])],
    isTruncated: read.isTruncated || page.isTruncated,
  };
}
