import { MAX_IMAGE_SIZE_BYTES } from '../../src/constants/limits';
import { encodeJpeg } from '../canvas';
import { drawScene } from '../papers/drawScene';
import { DEFAULT_PAPER_ID } from '../papers/samplePapers';
import { createFileRecord } from './fileSystem';

export function createBrowserShareReceiver({ emitImageShare, ...fake }) {
  async function emitFileShare(blob) {
    if (blob.type === 'text/plain') {
      fake.emitShare({ type: 'text', text: await blob.text() });
    } else if (!blob.type.startsWith('image/')) {
      fake.emitShare({ type: 'unsupported' });
    } else if (blob.size > MAX_IMAGE_SIZE_BYTES) {
      fake.emitShare({ type: 'oversized' });
    } else {
      emitImageShare(createFileRecord(blob));
    }
  }

  async function emitPaperShare(paperId = DEFAULT_PAPER_ID) {
    await emitFileShare(await encodeJpeg(drawScene({ paperId })));
  }

  return { ...fake, emitFileShare, emitPaperShare };
}
