import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  jpegQualityPercent,
  type ImagePicker,
  type ImageResizer,
  type PrivateImages,
} from '../images';

export const imagePicker: ImagePicker = {
  async pickImages(maxCount) {
    // A selectionLimit of 0 means no limit.
    if (maxCount < 1) {
      return [];
    }
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`);
    }
    // Android pickers before version 13 ignore selectionLimit.
    return (response.assets ?? [])
      .flatMap(({ uri, width = 0, height = 0 }) => (uri ? [{ uri, width, height }] : []))
      .slice(0, maxCount);
  },
};

export const imageResizer: ImageResizer = {
  async resizeImage(image, maxDimension) {
    const rotation = 0;
    const outputPath = null;
    const keepMetadata = false;
    const { uri, width, height } = await NativeImageResizer.createResizedImage(
      image.uri,
      maxDimension,
      maxDimension,
      'JPEG',
      jpegQualityPercent,
      rotation,
      outputPath,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },
};

export const privateImages: PrivateImages = {
  // On Android, <Image> sends the headers only if its source is an array.
  loadSource: (url, token) =>
    Promise.resolve([{ uri: url, headers: { Authorization: `Bearer ${token}` } }]),
};
