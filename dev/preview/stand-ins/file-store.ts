import type { FileStore } from "@gantry/mobile/src/adapters/types";
import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("gantry-preview", "files");

function readBlob(name: string): Promise<Blob | undefined> {
  return get<Blob>(name, store);
}

/** Keeps files in IndexedDB, so that they survive a reload as a phone's files survive a restart. */
export const previewFileStore: FileStore = {
  async importFile(sourceUri, name) {
    const response = await fetch(sourceUri);
    await set(name, await response.blob(), store);
  },
  async getSizeBytes(name) {
    return (await readBlob(name))?.size ?? null;
  },
  async getUri(name) {
    // As on a phone, a missing file has a URI that fails to load.
    return URL.createObjectURL((await readBlob(name)) ?? new Blob());
  },
  async getUploadPart(name, mimeType) {
    const blob = await readBlob(name);
    if (!blob) {
      throw new Error(`The file store has no file named "${name}".`);
    }
    return new File([blob], name, { type: mimeType });
  },
  async readText(name) {
    return (await readBlob(name))?.text() ?? null;
  },
  writeText: (name, text) => set(name, new Blob([text]), store),
  removeFile: (name) => del(name, store),
  listNames: () => keys<string>(store),
};
