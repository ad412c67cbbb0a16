import { buildEvent } from "../../support/factories";
import { expect, test } from "../support/fixtures";
import { waitForToastToHide } from "../support/waiting";

test("map: live traffic, filters, pins and clusters", async ({ phone, recorder, demo, centre }) => {
  await demo.seedCity();
  await phone.signIn("supervisor");
  await expect(phone.getButton(/^Legend. Traffic at/)).toBeVisible();
  await recorder.captureBothSizes("map", phone.map.getPin(/^Group of/));

  await phone.tapButton(/^Legend/);
  await recorder.captureBothSizes("map-legend", phone.page.getByRole("region", { name: "Legend" }));
  await phone.tapButton(/^Legend/);

  await phone.map.getPin(/^Accident/).click();
  await recorder.captureBothSizes("map-pin-summary", phone.getButton("View details"));
  await phone.tapButton("Close summary");

  await phone.tapButton(/^Event type/);
  const measuresOption = phone.page.getByRole("radio", { name: "Measures" });
  await recorder.captureState("map-filter-sheet", measuresOption);
  await measuresOption.click();
  await phone.tapButton(/^Status/);
  await phone.page.getByRole("radio", { name: "Reported" }).click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await recorder.captureBothSizes("map-no-match", phone.getText("No events match"));
  await phone.tapButton("Clear filters");

  await centre.putItems("events", [
    buildEvent({ locationLabel: "Kennedy Expy" }),
    buildEvent({
      kind: "measure",
      category: "laneClosure",
      title: "Right lane closed",
      status: "inProgress",
      locationLabel: "Kennedy Expy",
    }),
  ]);
  await phone.tapButton("Show my position");
  await recorder.captureState("map-cluster", phone.map.getPin("Group of 2 events"));
  await phone.map.getPin("Group of 2 events").click();
  await recorder.captureState("map-cluster-sheet", phone.getText("2 events here"));
});

test("map: pending pin, location problems, stale traffic and no basemap", async ({
  phone,
  recorder,
  demo,
}) => {
  await demo.seedEvents();
  await demo.seedTraffic(23);
  await phone.setDevice({ position: { lat: 42.05, lng: -87.68, accuracyMetres: 8 } });
  await phone.signIn("field-agent");
  await recorder.captureBothSizes("map-stale", phone.getText(/^No traffic data since/));

  await demo.seedTraffic();
  await phone.launchApp();
  await expect(phone.getButton(/^Legend. Traffic at/)).toBeVisible();
  await phone.tapButton("Show my position");
  await recorder.captureState("map-outside-area", phone.getText(/outside the supervised area/));

  await phone.setDevice({ locationPermission: "denied" });
  await phone.page.route("**/basemap.json", (route) => route.abort());
  phone.monitor.allowRequestFailure(/basemap\.json/);
  await phone.launchApp();
  await expect(phone.getText("Updating…")).toBeHidden();
  await recorder.captureState("map-no-basemap", phone.map.getPin(/^Group of/));

  await phone.page.unroute("**/basemap.json");
  await phone.launchApp();
  await phone.tapButton("Show my position");
  await recorder.captureState("map-location-denied", phone.getDialog());
  await phone.answerDialog("Not now");

  await phone.goOffline();
  await phone.page.mouse.click(90, 600, { delay: 800 });
  await recorder.captureState("new-event-long-press", phone.getText(/^Pin at/));
  await phone.form.sendSubmission({ category: "Debris" });
  await waitForToastToHide(phone);
  await recorder.captureState("map-pending-pin", phone.map.getPin(/Pending$/));
});
