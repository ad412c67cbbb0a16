/** Holds secrets. Keys may contain only letters, digits, ".", "-" and "_". */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Holds the cache, outbox, drafts and preferences. Android allows 2 MB a value and 6 MB in all. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A value that `FormData.append` accepts as a file on the current platform. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * Files that outlive the app's process. Callers persist a file's `name`, never its URI, because iOS
 * moves the document directory when the app is updated.
 */
export interface FileStore {
  /** Copies a picked or compressed file into the store, replacing any file of that name. */
  importFile(sourceUri: string, name: string): Promise<void>;
  /** Returns null when the file does not exist. */
  getSizeBytes(name: string): Promise<number | null>;
  /** Returns a URI that images and the video player can load until the app restarts. */
  getUri(name: string): Promise<string>;
  getUploadPart(name: string, mimeType: string): Promise<UploadPart>;
  /** Returns null when the file does not exist. */
  readText(name: string): Promise<string | null>;
  writeText(name: string, text: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  removeFile(name: string): Promise<void>;
  listNames(): Promise<string[]>;
}
