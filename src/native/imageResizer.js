import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Images } from 'react-native-nitro-image';
import { extractLuminance } from './extractLuminance';
import { getFileUri } from './fileUri';

const JPEG_QUALITY = 90;
const MAX_LUMINANCE_SIDE_PX = 1280;

async function resizeImage(sourcePath, maxSidePx) {
  const { path, width, height } = await ImageResizer.createResizedImage(
    getFileUri(sourcePath),
    maxSidePx,
    maxSidePx,
    'JPEG',
    JPEG_QUALITY,
    0, // rotation, in addition to the EXIF orientation
    null, // outputPath, which defaults to the cache directory
    false, // keepMeta
    { mode: 'contain', onlyScaleDown: true },
  );
  return { path, width, height };
}

async function readLuminance(path) {
  const image = await Images.loadFromFileAsync(path);
  let scaledImage = null;
  try {
    const scale = MAX_LUMINANCE_SIDE_PX / Math.max(image.width, image.height);
    if (scale < 1) {
      const scaleSide = sidePx => Math.max(1, Math.round(sidePx * scale));
      scaledImage = await image.resizeAsync(
        scaleSide(image.width),
        scaleSide(image.height),
      );
    }
    return extractLuminance(await (scaledImage ?? image).toRawPixelDataAsync());
  } finally {
    scaledImage?.dispose();
    image.dispose();
  }
}

/** @returns {ImageResizer} */
export function createImageResizer() {
  return { resizeImage, readLuminance };
}
