import { expect, test } from "../support/fixtures";
import { seedTraffic } from "../support/seeding";

test("current traffic is drawn in the colours of its levels", async ({ phone, centre }) => {
  await seedTraffic(centre);

  await phone.signIn("traffic-manager");

  await expect
    .poll(() => phone.map.listDrawnLevels())
    .toEqual(["free", "dense", "congested", "blocked"]);
});

test("check 10: traffic that is 20 minutes old is drawn grey, as unknown", async ({
  phone,
  centre,
}) => {
  await seedTraffic(centre, 20);

  await phone.signIn("traffic-manager");

  await expect.poll(() => phone.map.listDrawnLevels()).toEqual(["unknown"]);
  await expect(phone.getText("No live traffic")).toBeVisible();
});
