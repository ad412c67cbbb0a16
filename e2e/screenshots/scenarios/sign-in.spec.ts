import { test } from "../support/fixtures";

test("sign-in: idle, in progress and each failure", async ({ phone, recorder, faults }) => {
  await recorder.captureBothSizes("sign-in", phone.getText("Lakeshore Mobility Authority"));

  const openLoginPage = async () =>
    (await Promise.all([phone.page.waitForEvent("popup"), phone.tapButton("Sign in")]))[0];
  const abandonedLoginPage = await openLoginPage();
  await recorder.captureState("sign-in-in-progress", phone.getButton("Signing in…"));
  await abandonedLoginPage.close();
  await recorder.captureState("sign-in-cancelled", phone.getText("Sign-in was cancelled."));

  await faults.refuseRequests(/^POST \/auth\/session/, 401, "token_invalid");
  await (await openLoginPage()).locator('button[value="supervisor"]').click();
  await recorder.captureState("sign-in-failed", phone.getText(/^Sign-in did not work/));

  await faults.dropRequests(/./);
  await phone.page.evaluate(() => localStorage.clear());
  await phone.launchApp();
  await phone.tapButton("Sign in");
  await recorder.captureState("sign-in-unreachable", phone.getText(/cannot be reached/));
});

test("sign-in: expired with an unsent item, and not authorised", async ({
  phone,
  recorder,
  database,
}) => {
  phone.monitor.allowRequestFailure(/status of 40[13]|WebSocket/);
  await phone.signIn("no-profile");
  await recorder.captureBothSizes("sign-in-not-authorised", phone.getText(/not authorised/));
  await phone.tapButton("Sign out");

  await phone.signIn("field-agent");
  await phone.goOffline();
  await phone.tapButton("Report here");
  await phone.form.sendSubmission({ category: "Debris" });
  await database.query("UPDATE auth_sessions SET revoked_at = UTC_TIMESTAMP()");
  await phone.goOnline();
  await recorder.captureBothSizes("sign-in-expired", phone.getText(/^1 unsent item/));
});
