/** Names a kept image. Unlike a URI, it stays valid across restarts and app updates. */
export type FileReference = string;

/** Durable storage for JPEG images that wait for their upload. */
export interface Files {
  /** Copies the resizer's output at `uri` to storage that the system does not purge. */
  keepImage: (uri: string) => Promise<FileReference>;
  getDisplayUri: (reference: FileReference) => string;
  /** Adds the image to a multipart body. Rejects if the file no longer exists. */
  appendToForm: (form: FormData, fieldName: string, reference: FileReference) => Promise<void>;
  /** Does nothing if the file no longer exists. */
  deleteImage: (reference: FileReference) => Promise<void>;
  deleteAllImages: () => Promise<void>;
}
