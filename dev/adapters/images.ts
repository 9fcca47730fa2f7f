import {
  jpegQualityPercent,
  type ImagePicker,
  type ImageResizer,
  type LocalImage,
  type PrivateImages,
} from '../../src/platform/images';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = isMultiple;
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function describeImage(blob: Blob): Promise<LocalImage> {
  const { width, height } = await createImageBitmap(blob);
  return { uri: URL.createObjectURL(blob), width, height };
}

export const imagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const chosenFiles = await chooseFiles(maxCount > 1);
    return Promise.all(chosenFiles.slice(0, maxCount).map(describeImage));
  },
};

export const imageResizer: ImageResizer = {
  async resizeImage(image, maxDimension) {
    const bitmap = await createImageBitmap(await (await fetch(image.uri)).blob());
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const width = Math.ceil(bitmap.width * scale);
    const height = Math.ceil(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const quality = jpegQualityPercent / 100;
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};

// An <img> cannot send a header, so the image is fetched first.
export const privateImages: PrivateImages = {
  async loadSource(url, token) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    return { uri: URL.createObjectURL(await response.blob()) };
  },
};
