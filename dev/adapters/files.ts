import type { FileReference, Files } from '../../src/platform/files';

// The Cache API keeps the images across reloads. A reference is the path of a cache entry.
const cache = await caches.open('kept-images');
const displayUris = new Map<FileReference, string>();

async function readImage(reference: FileReference): Promise<Blob> {
  const response = await cache.match(reference);
  if (!response) {
    throw new Error(`No file exists for reference ${reference}.`);
  }
  return response.blob();
}

async function createDisplayUri(reference: FileReference): Promise<void> {
  displayUris.set(reference, URL.createObjectURL(await readImage(reference)));
}

async function deleteImage(reference: FileReference): Promise<void> {
  displayUris.delete(reference);
  await cache.delete(reference);
}

for (const request of await cache.keys()) {
  await createDisplayUri(new URL(request.url).pathname);
}

export const files: Files = {
  async keepImage(uri) {
    const reference = `/${crypto.randomUUID()}.jpg`;
    const blob = await (await fetch(uri)).blob();
    await cache.put(reference, new Response(blob));
    await createDisplayUri(reference);
    return reference;
  },
  getDisplayUri: (reference) => displayUris.get(reference) ?? '',
  async appendToForm(form, fieldName, reference) {
    form.append(fieldName, await readImage(reference), 'photo.jpg');
  },
  deleteImage,
  async deleteAllImages() {
    await Promise.all([...displayUris.keys()].map(deleteImage));
  },
};
