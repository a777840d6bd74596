import { encodeJpeg } from '../canvas';
import { drawScene } from './drawScene';
import { SAMPLE_PAPERS } from './samplePapers';

const photoByPaperId = {};

/** Resolves a sharp JPEG Blob of the whole paper. */
export function getPaperPhoto(paperId) {
  photoByPaperId[paperId] ??= encodeJpeg(drawScene({ paperId }));
  return photoByPaperId[paperId];
}

/** The paper's text without recognition, with one paragraph per row. */
export function getPaperText(paperId) {
  return SAMPLE_PAPERS[paperId].rows
    .map(({ text, value }) => (value ? `${text} ${value}` : text))
    .join('\n\n');
}
