import TextRecognition from '@react-native-ml-kit/text-recognition';
import { getFileUri } from './fileUri';

function convertLine({ text, frame, cornerPoints, confidence }) {
  return { text, frame, cornerPoints, confidence };
}

/** @returns {TextRecognizer} */
export function createTextRecognizer() {
  return {
    async recognizeText(path, script) {
      const { blocks } = await TextRecognition.recognize(
        getFileUri(path),
        script,
      );
      return blocks.map(block => ({ lines: block.lines.map(convertLine) }));
    },
  };
}
