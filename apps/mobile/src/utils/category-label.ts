import type { Category } from "../api/types";

/** The centre may send a category that is not configured; its id is not text for users. */
export function getCategoryLabel(categories: Category[], categoryId: string): string {
  return categories.find((category) => category.id === categoryId)?.label ?? "Other";
}
