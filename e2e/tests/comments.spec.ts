import { ageComments } from "../support/database";
import { buildEvent } from "../support/factories";
import { expect, test } from "../support/fixtures";

const COMMENT_TEXT = "Recovery truck on its way.";

test.describe("deleting one's own comment", () => {
  // The row is aged while the confirmation is open, so the server decides and not the app's countdown.
  test.beforeEach(async ({ phone, centre }) => {
    await centre.putItems("events", [buildEvent({ title: "Stalled bus" })]);
    await phone.signIn("field-agent");
    await phone.openTab("Events");
    await phone.tapButton(/^Stalled bus, .*Incident/);
    await phone.tapButton("Add comment");
    await phone.form.sendSubmission({ text: COMMENT_TEXT });
    await phone.tapButton(/^Delete comment/);
  });

  test("check 11: removes it after 5 minutes", async ({ phone, centre, database }) => {
    await ageComments(database, 5);

    await phone.answerDialog("Delete");

    await expect(phone.getText(COMMENT_TEXT)).toBeHidden();
    expect(await centre.listItems("comments")).toEqual([]);
  });

  test("check 11: is refused after 11 minutes", async ({ phone, centre, database }) => {
    await ageComments(database, 11);
    phone.monitor.allowRequestFailure(/status of 409.*\/comments\//);

    await phone.answerDialog("Delete");

    await expect(phone.getDialog()).toContainText("the 10 minutes have passed");
    await expect(phone.getText(COMMENT_TEXT)).toBeVisible();
    expect(await centre.listItems("comments")).toMatchObject([{ text: COMMENT_TEXT }]);
  });
});
