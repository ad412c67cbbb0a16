import type { FileStore, KeyValueStorage, SecureStore, UploadPart } from "../src/adapters/types";

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** AsyncStorage with Android's limits. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFailingWrites = false;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const sizeBytes = Buffer.byteLength(value);
    const otherBytes = this.countBytes() - Buffer.byteLength(this.values.get(key) ?? "");
    const isTooLarge = sizeBytes > MAX_VALUE_BYTES || otherBytes + sizeBytes > MAX_TOTAL_BYTES;
    if (this.isFailingWrites || isTooLarge) {
      throw new Error(`No room for ${sizeBytes} bytes under key ${key}`);
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  countBytes(): number {
    return [...this.values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }
}

export class FakeSecureStore implements SecureStore {
  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key: ${key}`);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}

interface FakeFile {
  sizeBytes: number;
  text?: string;
}

export class FakeFileStore implements FileStore {
  /** By name. */
  readonly storedFiles = new Map<string, FakeFile>();
  /** By URI: what the picker and the compressor have written. */
  readonly temporaryFiles = new Map<string, FakeFile>();
  /** iOS moves this when the app is updated. */
  documentDirectory = "file:///documents";

  addTemporaryFile(uri: string, sizeBytes: number): void {
    this.temporaryFiles.set(uri, { sizeBytes });
  }

  async importFile(sourceUri: string, name: string): Promise<void> {
    const file = this.temporaryFiles.get(sourceUri);
    if (!file) throw new Error(`No file at ${sourceUri}`);
    this.storedFiles.set(name, file);
  }

  async getSizeBytes(name: string): Promise<number | null> {
    return this.storedFiles.get(name)?.sizeBytes ?? null;
  }

  async getUri(name: string): Promise<string> {
    return `${this.documentDirectory}/${name}`;
  }

  async getUploadPart(name: string, mimeType: string): Promise<UploadPart> {
    return { uri: await this.getUri(name), name, type: mimeType };
  }

  async readText(name: string): Promise<string | null> {
    return this.storedFiles.get(name)?.text ?? null;
  }

  async writeText(name: string, text: string): Promise<void> {
    this.storedFiles.set(name, { sizeBytes: Buffer.byteLength(text), text });
  }

  async removeFile(name: string): Promise<void> {
    this.storedFiles.delete(name);
  }

  async listNames(): Promise<string[]> {
    return [...this.storedFiles.keys()];
  }
}
