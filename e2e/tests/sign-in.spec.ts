import { settings } from "../setup/settings";
import { buildEvent } from "../support/factories";
import { expect, test } from "../support/fixtures";

test("check 1: an account without a profile is told so, and loads no data", async ({
  phone,
  centre,
}) => {
  await centre.putItems("events", [buildEvent()]);
  phone.monitor.allowRequestFailure(/status of 403.*\/me$/);
  const authorizedPaths = new Set();
  phone.page.on("request", (request) => {
    if (request.headers().authorization)
      authorizedPaths.add(request.url().replace(settings.serverUrl, ""));
  });

  await phone.signIn("no-profile");

  await expect(phone.getText("Your account is not authorised for this app")).toBeVisible();
  await expect(phone.page.getByRole("tab")).toHaveCount(0);
  expect([...authorizedPaths]).toEqual(["/me"]);
});

test("after a sign-out, the login service asks for an account again", async ({ phone }) => {
  await phone.signIn("field-agent");
  await phone.signOut();

  await phone.signIn("maintainer");

  await phone.openProfile();
  await expect(phone.getText("Marcus Bell")).toBeVisible();
});
