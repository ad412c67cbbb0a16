import { Image } from "expo-image";

import type { Adapters } from "../../adapters/types";
import { ignoreFailure } from "../../utils/ignore-failure";
import { TaskQueue } from "../../utils/scheduling";

const KEY_PREFIX = "cache.";
const THREAD_KEY_PREFIX = `${KEY_PREFIX}thread.`;
const TRAFFIC_FILE_NAME = "cache-traffic.json";

/** With the budgets in `collections.ts`, this keeps all caches under 3 MB, half of Android's limit. */
const MAX_THREAD_TOTAL_BYTES = 650_000;

/** One stored value. Only `readText` can reject. */
export interface CacheEntry {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
  removeText(): Promise<void>;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export async function eraseImageCache(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Cached server data. Operations run in order, so no earlier write can outlast an erase. */
export class CacheStorage {
  private readonly operations = new TaskQueue();
  /** Bytes by key, least recently written first. Null until the stored threads are measured. */
  private threadSizes: Map<string, number> | null = null;

  constructor(private readonly adapters: Pick<Adapters, "storage" | "files">) {}

  getEntry(userId: string, name: string): CacheEntry {
    const key = `${KEY_PREFIX}${name}.${userId}`;
    return this.createKeyEntry(key, (text) => this.adapters.storage.setItem(key, text));
  }

  /** Threads are unlimited in number, so they share one budget and the oldest are evicted. */
  getThreadEntry(userId: string, name: string): CacheEntry {
    const key = `${THREAD_KEY_PREFIX}${name}.${userId}`;
    return this.createKeyEntry(key, (text) => this.writeThread(key, text));
  }

  /** A road network is larger than Android allows for one value, so it is a file. */
  getTrafficEntry(): CacheEntry {
    const { files } = this.adapters;
    return this.queueEntryOperations({
      readText: () => files.readText(TRAFFIC_FILE_NAME),
      writeText: (text) => files.writeText(TRAFFIC_FILE_NAME, text),
      removeText: () => files.removeFile(TRAFFIC_FILE_NAME),
    });
  }

  async eraseAll(): Promise<void> {
    await Promise.all([this.eraseKeys(KEY_PREFIX), this.getTrafficEntry().removeText()]);
  }

  eraseThreads(): Promise<void> {
    return this.eraseKeys(THREAD_KEY_PREFIX);
  }

  private eraseKeys(prefix: string): Promise<void> {
    const erasure = this.operations.enqueueTask(async () => {
      this.threadSizes = null;
      const keys = await this.listKeys(prefix);
      await Promise.all(keys.map((key) => this.adapters.storage.removeItem(key)));
    });
    return ignoreFailure(erasure);
  }

  private createKeyEntry(key: string, writeText: CacheEntry["writeText"]): CacheEntry {
    const { storage } = this.adapters;
    return this.queueEntryOperations({
      readText: () => storage.getItem(key),
      writeText,
      removeText: () => storage.removeItem(key),
    });
  }

  private queueEntryOperations(entry: CacheEntry): CacheEntry {
    return {
      readText: () => this.operations.enqueueTask(() => entry.readText()),
      writeText: (text) => ignoreFailure(this.operations.enqueueTask(() => entry.writeText(text))),
      removeText: () => ignoreFailure(this.operations.enqueueTask(() => entry.removeText())),
    };
  }

  private async writeThread(key: string, text: string): Promise<void> {
    const sizes = (this.threadSizes ??= await this.measureThreads());
    sizes.delete(key);
    sizes.set(key, countUtf8Bytes(text));
    let totalBytes = [...sizes.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
    for (const [oldestKey, sizeBytes] of sizes) {
      if (totalBytes <= MAX_THREAD_TOTAL_BYTES) break;
      await this.adapters.storage.removeItem(oldestKey);
      sizes.delete(oldestKey);
      totalBytes -= sizeBytes;
    }
    await this.adapters.storage.setItem(key, text);
  }

  private async measureThreads(): Promise<Map<string, number>> {
    const sizes = new Map<string, number>();
    for (const key of await this.listKeys(THREAD_KEY_PREFIX)) {
      sizes.set(key, countUtf8Bytes((await this.adapters.storage.getItem(key)) ?? ""));
    }
    return sizes;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.adapters.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }
}
