import { closeCrisis, openCrisis } from "../pages/crisis-actions";
import { expect, test } from "../support/fixtures";
import { seedOpenCrisis, signInToApi } from "../support/seeding";

test("check 5: opening a crisis shows the tab and the banner on every device", async ({
  openPhone,
}) => {
  const supervisorPhone = await openPhone();
  const agentPhone = await openPhone();
  await supervisorPhone.signIn("supervisor");
  await agentPhone.signIn("field-agent");
  for (const phone of [supervisorPhone, agentPhone]) {
    await expect(phone.getTab("Logbook")).toBeVisible();
    await expect(phone.getTab("Crisis")).toBeHidden();
  }

  await openCrisis(supervisorPhone, "Lower Wacker flooding");

  for (const phone of [supervisorPhone, agentPhone]) {
    await expect(phone.getTab("Crisis")).toBeVisible();
    await phone.openTab("Events");
    await expect(phone.getButton("Crisis open: Lower Wacker flooding")).toBeVisible();
  }
});

test("check 6: closing a crisis ends an external user's access to its logbook", async ({
  openPhone,
}) => {
  const crisisId = await seedOpenCrisis("Lower Wacker flooding");
  const externalPhone = await openPhone();
  const supervisorPhone = await openPhone();
  await externalPhone.signIn("external");
  await supervisorPhone.signIn("supervisor");
  await externalPhone.openTab("Crisis");
  await externalPhone.tapButton("New entry");
  await externalPhone.form.sendSubmission({ category: "Situation", text: "Two pumps running." });
  await supervisorPhone.openTab("Crisis");
  await expect(supervisorPhone.getText("Two pumps running.")).toBeVisible();

  // A read that is under way when the crisis closes is refused.
  externalPhone.monitor.allowRequestFailure(/status of 403/);
  await closeCrisis(supervisorPhone);

  await expect(externalPhone.getText("No crisis open")).toBeVisible();
  await expect(externalPhone.getTab("Crisis")).toBeHidden();
  await expect(externalPhone.page.getByText("Two pumps running.")).toHaveCount(0);
  const external = await signInToApi("external");
  expect((await external.request("GET", `/crisis/${crisisId}/entries`)).status).toBe(403);
});
