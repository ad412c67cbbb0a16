import { expect } from "@playwright/test";

import type { Phone } from "../../pages/phone";

const TOAST_MESSAGE = /^(Saved\.|Your (report|comment|entry) |Draft kept|Crisis closed:)/;

export async function waitForToastToHide(phone: Phone): Promise<void> {
  await expect(phone.getText(TOAST_MESSAGE)).toBeHidden();
}
