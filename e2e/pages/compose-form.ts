import { expect, type Locator, type Page } from "@playwright/test";

import type { MediaFile } from "../support/factories";

interface Submission {
  category?: string;
  text?: string;
  photos?: MediaFile[];
}

/** The shared form of an event, a comment, a logbook entry and a crisis entry. */
export class ComposeForm {
  readonly sendButton: Locator;
  readonly attachments: Locator;

  constructor(private readonly page: Page) {
    this.sendButton = page.getByRole("button", { name: /^Send (report|comment|entry)$/ });
    this.attachments = page.getByRole("button", { name: /^(Photo|Video) \d of \d/ });
  }

  async pickFromLibrary(files: MediaFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.page.getByRole("button", { name: "Library" }).click(),
    ]);
    await chooser.setFiles(files);
  }

  async fillFields({ category, text, photos }: Submission): Promise<void> {
    if (category) await this.page.getByRole("radio", { name: category, exact: true }).click();
    if (text) await this.page.getByRole("textbox").fill(text);
    if (photos) {
      await this.pickFromLibrary(photos);
      await expect(this.attachments).toHaveCount(photos.length);
    }
  }

  /** Fills the form, sends it, and waits for it to close. */
  async sendSubmission(submission: Submission): Promise<void> {
    await this.fillFields(submission);
    await this.sendButton.click();
    await expect(this.sendButton).toBeHidden();
  }
}
