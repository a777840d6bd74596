import { MAX_IMAGE_SIZE_BYTES } from '../../src/constants/limits';
import { getPaperPhoto } from '../papers/paperContent';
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
    await emitFileShare(await getPaperPhoto(paperId));
  }

  return { ...fake, emitFileShare, emitPaperShare };
}
