import { launchImageLibrary } from 'react-native-image-picker';
import { getFilePath } from './fileUri';

/** @returns {ImagePicker} */
export function createImagePicker() {
  return {
    async pickImage() {
      const { didCancel, errorCode, errorMessage, assets } =
        await launchImageLibrary({
          mediaType: 'photo',
          // Converts HEIC, which iOS would otherwise hand over under a .jpg name.
          assetRepresentationMode: 'compatible',
        });
      if (didCancel) {
        return null;
      }
      const uri = assets?.[0]?.uri;
      if (!uri) {
        throw new Error(
          `launchImageLibrary returned no uri (errorCode: ${errorCode}, errorMessage: ${errorMessage})`,
        );
      }
      return getFilePath(uri);
    },
  };
}
