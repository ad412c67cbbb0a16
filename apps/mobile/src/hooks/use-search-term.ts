import { useDebouncedValue } from "./use-debounced-value";

const SEARCH_DELAY_MS = 250;

/** The server refuses a longer `search`. */
const MAX_SEARCH_LENGTH = 255;

/** Turns what the user is typing into a `search` parameter, once they pause. */
export function useSearchTerm(text = ""): string | undefined {
  const term = [...text.trim()].slice(0, MAX_SEARCH_LENGTH).join("");
  return useDebouncedValue(term, SEARCH_DELAY_MS) || undefined;
}
