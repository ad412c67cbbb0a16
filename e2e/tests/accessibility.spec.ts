import { seedCrisisEntries } from "../../dev/centre/logbooks";
import { listSeriousViolations } from "../support/accessibility";
import { buildAlert } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { seedDemoCity, seedOpenCrisis } from "../support/seeding";

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test("no main screen has a serious or critical axe violation", async ({ phone, centre }) => {
      const checkScreen = async (screenName, content) => {
        await expect(content.first()).toBeVisible();
        expect.soft(await listSeriousViolations(phone.page), screenName).toEqual([]);
      };
      await seedDemoCity(centre);
      await centre.putItems("alerts", [buildAlert({ severity: "critical" })]);
      await seedCrisisEntries(centre, await seedOpenCrisis("Lower Wacker flooding"));

      await checkScreen("Sign-in", phone.getText("Lakeshore Mobility Authority"));
      await phone.signIn("supervisor");
      await checkScreen("Map", phone.map.getPin(/^Accident/));

      await phone.openTab("Events");
      await checkScreen("Events", phone.getButton(/^Accident, .*Incident/));
      await phone.tapButton(/^Accident, .*Incident/);
      await checkScreen("Event detail", phone.getText("Signs set to 30 from Randolph St."));
      await phone.tapButton("Back");
      await phone.tapButton("Report");
      await checkScreen("New event", phone.getButton(/Your position, within/));
      await phone.tapButton("Close");

      await phone.openTab("Alerts");
      await checkScreen("Alerts", phone.getButton(/^Critical, /));
      await phone
        .getButton(/^Critical, /)
        .first()
        .click();
      await checkScreen("Alert detail", phone.getButton("Back"));
      await phone.tapButton("Back");

      await phone.openTab("Alarms");
      await checkScreen("Alarms", phone.getButton(/Active since/));
      await phone.openTab("Logbook");
      await checkScreen(
        "Logbook",
        phone.page.getByRole("group", { name: /, (Operations|Field work|Handover), / }),
      );
      await phone.openTab("Crisis");
      await checkScreen("Crisis", phone.page.getByRole("group", { name: /, Decision, / }));

      await phone.openProfile();
      await checkScreen("Profile", phone.getText("Sofia Marquez"));
      await phone.tapButton("Back");

      await phone.goOffline();
      await phone.tapButton("New entry");
      await checkScreen("New crisis entry", phone.form.sendButton);
      await phone.form.sendSubmission({
        category: "Decision",
        text: "Both directions stay closed.",
      });
      await phone.tapButton("Outbox, 1 unsent");
      await checkScreen("Outbox", phone.getText("Queued"));
    });
  });
}
