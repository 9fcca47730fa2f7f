import type { FileReference } from '../../src/platform/files';

export function createFakeFiles() {
  /** The source URI of each kept image. */
  const keptImages = new Map<FileReference, string>();
  let fileCount = 0;

  return {
    keptImages,
    async keepImage(uri: string) {
      fileCount += 1;
      const reference = `${fileCount}.jpg`;
      keptImages.set(reference, uri);
      return reference;
    },
    getDisplayUri: (reference: FileReference) => `file:///kept/${reference}`,
    async appendToForm(form: FormData, fieldName: string, reference: FileReference) {
      const uri = keptImages.get(reference);
      if (uri === undefined) {
        throw new Error(`No file exists for reference ${reference}.`);
      }
      form.append(fieldName, uri);
    },
    deleteImage: async (reference: FileReference) => void keptImages.delete(reference),
    deleteAllImages: async () => keptImages.clear(),
  };
}
