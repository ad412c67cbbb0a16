import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";

import { type CDPSession, expect, type Locator, type Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../../dev/paths";
import { buildSystemBarsCss, type Device, SMALL_DEVICE, STANDARD_DEVICE } from "./devices";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "e2e/screenshots/output");
const DOCS_DIRECTORY = path.join(ROOT_DIRECTORY, "docs");
/** Outlasts an image's fade and the map's redraw, neither of which reports its end. */
const RENDER_DELAY_MS = 200;

const docsPage = readFileSync(path.join(DOCS_DIRECTORY, "screens.md"), "utf8");

/** Writes screenshots to OUTPUT_DIRECTORY, and copies those that docs/screens.md shows beside it. */
export class ScreenRecorder {
  private device = STANDARD_DEVICE;

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attachToPage(page: Page): Promise<ScreenRecorder> {
    const recorder = new ScreenRecorder(page, await page.context().newCDPSession(page));
    await recorder.emulateDevice(STANDARD_DEVICE);
    return recorder;
  }

  /** Waits for `content`, then writes NAME.png and NAME-dark.png. */
  async captureState(name: string, content: Locator): Promise<void> {
    await expect(content.first(), name).toBeVisible();
    await this.writeImage(`${name}.png`);
    await this.page.emulateMedia({ colorScheme: "dark" });
    await this.writeImage(`${name}-dark.png`);
    await this.page.emulateMedia({ colorScheme: "light" });
  }

  /** Like `captureState`, and also writes NAME-small.png. */
  async captureBothSizes(name: string, content: Locator): Promise<void> {
    await this.captureState(name, content);
    await this.emulateDevice(SMALL_DEVICE);
    await this.writeImage(`${name}-small.png`);
    await this.emulateDevice(STANDARD_DEVICE);
  }

  private async emulateDevice(device: Device): Promise<void> {
    this.device = device;
    await this.session.send("Emulation.setSafeAreaInsetsOverride", { insets: device.insets });
    await this.page.setViewportSize(device.viewport);
    await this.page.waitForTimeout(RENDER_DELAY_MS);
  }

  private async writeImage(fileName: string): Promise<void> {
    await this.page.waitForTimeout(RENDER_DELAY_MS);
    const clockTime = await this.page.evaluate(() => new Date().toTimeString().slice(0, 5));
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    await this.page.screenshot({
      path: outputPath,
      style: buildSystemBarsCss(this.device, clockTime),
    });
    if (docsPage.includes(`"screens/${fileName}"`)) {
      copyFileSync(outputPath, path.join(DOCS_DIRECTORY, "screens", fileName));
    }
  }
}
