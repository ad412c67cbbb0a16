import { expect, type Locator, type Page } from "@playwright/test";

const SCROLL_STEP_PX = 20_000;

/** Scrolls the list in the middle of the screen down until `lastContent` is in view. */
export async function scrollToEnd(page: Page, lastContent: Locator): Promise<void> {
  await page.mouse.move(8, 500);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP_PX);
    await expect(lastContent).toBeInViewport({ ratio: 0.99, timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
