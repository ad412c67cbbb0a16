import type { z } from "zod";

/**
 * Reads JSON that the app can fetch again. A value that is missing, unreadable or not of the
 * expected shape gives null. `schema` only has to check what proves the value to be a `T`.
 */
export async function readStoredValue<T>(
  storedText: Promise<string | null>,
  schema: z.ZodType,
): Promise<T | null> {
  try {
    const value: unknown = JSON.parse((await storedText) ?? "null");
    return schema.safeParse(value).success ? (value as T) : null;
  } catch {
    return null;
  }
}
