import { ALL_LANGS } from '../../constants/languages';
import { truncateText } from '../../utils/text';

/**
 * @typedef {object} Read
 * @property {string} id A UUID.
 * @property {string} createdAt An ISO date and time.
 * @property {'camera' | 'gallery' | 'share-image' | 'share-text'} source
 * @property {string | null} imagePath The first page, relative to the documents directory.
 * @property {string[]} extraImagePaths The later pages.
 * @property {string} text
 * @property {string} lang
 * @property {'bill' | 'medicine' | 'other'} kind
 * @property {KeyFacts | null} keyFacts
 * @property {{bill: KeyFacts, medicine: KeyFacts} | null} pendingFacts For the kind "other": the
 *   facts that apply if a further page shows the kind.
 * @property {string | null} translatedText
 * @property {string | null} translatedLang
 * @property {boolean} starred
 * @property {boolean} lowConfidence
 * @property {string[]} cutOffEdges The sides at which text runs out of any page's photo.
 * @property {boolean} isTruncated Whether shared text was cut at the length limit.
 */

const READ_RECORD_PREFIX = 'read:';
const EXCERPT_LENGTH = 200;
const KINDS = ['bill', 'medicine', 'other'];

export const INDEX_RECORD_NAME = 'read-index';

export function getReadRecordName(readId) {
  return READ_RECORD_PREFIX + readId;
}

export async function listStoredReadIds(recordStore) {
  const names = await recordStore.listRecordNames();
  return names
    .filter(name => name.startsWith(READ_RECORD_PREFIX))
    .map(name => name.slice(READ_RECORD_PREFIX.length));
}

export function getImagePaths(read) {
  return [read.imagePath, ...read.extraImagePaths].filter(Boolean);
}

/** The part of a read that the index holds, which is all that History needs. */
export function summarizeRead(read) {
  return {
    id: read.id,
    createdAt: read.createdAt,
    kind: read.kind,
    lang: read.lang,
    starred: read.starred,
    excerpt: truncateText(read.text, EXCERPT_LENGTH),
    imagePaths: getImagePaths(read),
    total: read.keyFacts?.total ?? null,
    currency: read.keyFacts?.currency ?? null,
    food: read.keyFacts?.food ?? null,
  };
}

function hasValidMetadata({ id, createdAt, kind, lang }) {
  return (
    typeof id === 'string' &&
    !Number.isNaN(Date.parse(createdAt)) &&
    KINDS.includes(kind) &&
    ALL_LANGS.includes(lang)
  );
}

export function isValidRead(read) {
  return (
    hasValidMetadata(read) &&
    typeof read.text === 'string' &&
    Array.isArray(read.extraImagePaths) &&
    Array.isArray(read.cutOffEdges)
  );
}

export function isValidIndex({ summaries }) {
  return summaries.every(
    summary =>
      hasValidMetadata(summary) &&
      typeof summary.excerpt === 'string' &&
      Array.isArray(summary.imagePaths),
  );
}
