import { expect, test } from "../support/fixtures";
import { scrollToEnd } from "../support/scrolling";
import { waitForToastToHide } from "../support/waiting";

test("logbook: days, filters, search and a pending entry", async ({ phone, recorder, demo }) => {
  const searchField = phone.page.getByLabel("Search the logbook");
  const chooseOption = async (name) => {
    await phone.page.getByRole("radio", { name, exact: true }).click();
    await expect(phone.page.getByRole("dialog")).toBeHidden();
  };
  await demo.seedLogbook();
  await demo.seedAlertsAndAlarms();
  await phone.signIn("supervisor");
  await phone.openTab("Logbook");
  await recorder.captureBothSizes("logbook", phone.getText("Today"));

  await phone.tapButton(/^Category/);
  await recorder.captureState("logbook-category-sheet", phone.page.getByRole("dialog"));
  await chooseOption("Field work");
  await phone.tapButton(/^Date/);
  await recorder.captureBothSizes("logbook-date-sheet", phone.getButton("Show these dates"));
  await chooseOption("Today");
  await recorder.captureState("logbook-filtered", phone.getText(/^Barrier repaired/));
  await searchField.fill("snow");
  await recorder.captureState("logbook-no-match", phone.getButton("Clear filters"));
  await phone.tapButton("Clear filters");
  await searchField.fill("tunnel");
  await expect(phone.getText(/^Barrier repaired/)).toBeHidden();
  await recorder.captureState("logbook-search", phone.getText(/^Quiet shift/));
  await phone.tapButton("Clear search");

  await phone.goOffline();
  await phone.tapButton("New entry");
  await phone.form.sendSubmission({
    category: "Operations",
    text: "Evening signal plan started 20 minutes early.",
  });
  await waitForToastToHide(phone);
  await recorder.captureBothSizes("logbook-pending", phone.getText("Pending"));
  await scrollToEnd(phone.page, phone.getText(/^Two events still open/));
  await recorder.captureState("logbook-end", phone.getButton("New entry"));
});

test("logbook: a read-only profile", async ({ phone, recorder, demo }) => {
  await demo.seedLogbook();
  await phone.signIn("maintainer");
  await phone.openTab("Logbook");
  await recorder.captureState("logbook-read-only", phone.getText("Today"));
});
