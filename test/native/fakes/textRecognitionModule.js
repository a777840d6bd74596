import { fileURLToPath } from 'url';
import { createCodedError } from '../../../src/utils/errors';
import { createTextBlocks } from '../../fakes/createTextBlocks';
import { decodeImage } from './imageModules';
import { registerNativeModule } from './registerNativeModule';

const joinText = items => items.map(item => item.text).join('\n');

/** The native side of the text recognition library, as patched. It finds no text until `setParagraphs`. */
export function installTextRecognitionModule(platform, fileSystem) {
  const recognizedLanguages =
    platform === 'ios' ? [] : [{ languageCode: 'und' }];

  function createNativeBlock({ lines }) {
    return {
      text: joinText(lines),
      recognizedLanguages,
      lines: lines.map(line => ({
        ...line,
        recognizedLanguages,
        elements: line.text.split(' ').map(text => ({ text })),
      })),
    };
  }

  const recognizer = {
    blocks: [],

    /** Takes the arguments of `createTextBlocks`. iOS reports no confidence. */
    setParagraphs(paragraphs, options) {
      const blocks = createTextBlocks(
        paragraphs,
        platform === 'ios' ? { confidence: null } : options,
      );
      recognizer.blocks = blocks.map(createNativeBlock);
    },
  };

  recognizer.nativeModule = registerNativeModule('TextRecognition', {
    async recognize(uri) {
      decodeImage(fileSystem, fileURLToPath(uri));
      const { blocks } = recognizer;
      if (platform === 'ios' && blocks.length === 0) {
        throw createCodedError('Text Recognition', 'Text recognition failed');
      }
      return { text: joinText(blocks), blocks };
    },
  });

  return recognizer;
}
