import type { SecureStore } from "@gantry/mobile/src/adapters/types";

const KEY_PREFIX = "gantry.preview.secure.";

export const previewSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
