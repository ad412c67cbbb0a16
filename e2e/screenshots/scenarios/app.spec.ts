import { readFileSync } from "node:fs";
import path from "node:path";

import { MOBILE_DIRECTORY } from "../../../dev/paths";
import { test } from "../support/fixtures";

function buildImageTag(fileName, style) {
  const data = readFileSync(path.join(MOBILE_DIRECTORY, "assets", fileName), "base64");
  return `<img src="data:image/png;base64,${data}" style="${style}">`;
}

// The operating system draws these, so the scenario lays the assets out as app.config.ts asks it to.
test("app: icons and splash", async ({ phone, recorder }) => {
  const showImages = (background, tags) =>
    phone.page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; gap: 40px; place-content: center; background: ${background}">${tags.join("")}</body>`,
    );
  // Android shows the middle two thirds of an adaptive icon.
  const adaptiveStyle = "width: 120px; border-radius: 50%; object-view-box: inset(16.67%)";

  await showImages("#475569", [
    buildImageTag("icon.png", "width: 120px; border-radius: 27px"),
    buildImageTag("adaptive-icon.png", `${adaptiveStyle}; background: #111827`),
    buildImageTag("monochrome-icon.png", `${adaptiveStyle}; background: #1E3A8A`),
  ]);
  await recorder.captureState("app-icons", phone.page.locator("img"));
  await showImages("#111827", [buildImageTag("splash-icon.png", "width: 160px")]);
  await recorder.captureState("app-splash", phone.page.locator("img"));
});

test("app: the error boundary", async ({ phone, recorder }) => {
  await phone.signIn("supervisor");
  // The preview's map needs this class, so the form's map throws as it mounts.
  await phone.page.evaluate(() => delete window.ResizeObserver);
  await phone.tapButton("Report here");
  await recorder.captureState("app-error-boundary", phone.getText("Something went wrong"));
  // React logs the error that the boundary caught.
  phone.monitor.errors.length = 0;
});
