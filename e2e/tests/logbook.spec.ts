import { randomUUID } from "node:crypto";

import { expect, test } from "../support/fixtures";
import { signInToApi } from "../support/seeding";

test("a field agent's logbook entry reaches the centre", async ({ phone, centre }) => {
  await phone.signIn("field-agent");
  await phone.openTab("Logbook");

  await phone.tapButton("New entry");
  await phone.form.sendSubmission({ category: "Field work", text: "Barrier repaired." });

  await expect
    .poll(() => centre.listItems("logbook"))
    .toMatchObject([
      { category: "fieldWork", text: "Barrier repaired.", authorName: "Dana Kowalski" },
    ]);
});

test("check 7: a maintainer reads the logbook without a New entry button", async ({
  phone,
  centre,
}) => {
  await centre.putItems("logbook", [
    {
      id: "log-1",
      category: "operations",
      authorName: "Control room",
      text: "Diversion plan 3 started.",
    },
  ]);
  await phone.signIn("maintainer");

  await phone.openTab("Logbook");

  await expect(phone.getText("Diversion plan 3 started.")).toBeVisible();
  await expect(phone.getButton("New entry")).toHaveCount(0);
});

test("check 7: the server refuses a maintainer's logbook entry", async ({ centre }) => {
  const maintainer = await signInToApi("maintainer");

  const response = await maintainer.request("POST", "/logbook", {
    id: randomUUID(),
    category: "maintenance",
    text: "Fan repaired.",
  });

  expect(await response.json()).toMatchObject({ status: 403, code: "permission_denied" });
  expect(await centre.listItems("logbook")).toEqual([]);
});
