import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "../types";

/** Stores files in the document directory, because the system may empty the cache directory. */
export function createFileStore(): FileStore {
  const directory = new Directory(Paths.document, "files");
  directory.create({ idempotent: true });
  const getFile = (name: string): File => new File(directory, name);

  return {
    async importFile(sourceUri, name) {
      await new File(sourceUri).copy(getFile(name), { overwrite: true });
    },
    async getSizeBytes(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },
    async getUri(name) {
      return getFile(name).uri;
    },
    async getUploadPart(name, mimeType) {
      return { uri: getFile(name).uri, name, type: mimeType };
    },
    async readText(name) {
      const file = getFile(name);
      return file.exists ? file.text() : null;
    },
    async writeText(name, text) {
      getFile(name).write(text);
    },
    async removeFile(name) {
      const file = getFile(name);
      if (file.exists) {
        file.delete();
      }
    },
    async listNames() {
      return directory.list().map((entry) => entry.name);
    },
  };
}
