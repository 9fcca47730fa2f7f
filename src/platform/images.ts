import type { ImageSourcePropType } from 'react-native';

export const jpegQualityPercent = 85;

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Resolves with at most `maxCount` images, and with none if the user cancels. */
  pickImages: (maxCount: number) => Promise<LocalImage[]>;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG whose longer side is at most `maxDimension` pixels to a temporary file.
   * Never enlarges. Rejects if the file is not a readable image.
   */
  resizeImage: (image: LocalImage, maxDimension: number) => Promise<LocalImage>;
}

export interface PrivateImages {
  /** Resolves with an `<Image source>` for an absolute `url` that needs the bearer `token`. */
  loadSource: (url: string, token: string) => Promise<ImageSourcePropType>;
}
