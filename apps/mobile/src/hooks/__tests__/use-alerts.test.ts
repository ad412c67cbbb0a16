import { buildAlert, getTimeMinutesAgo } from "../../../test/factories";
import { listIds, renderHookWithServices } from "../../../test/render-with-services";
import { advanceTime, createTestDevice } from "../../../test/test-device";
import { useAlertBadgeCount, useAlerts, useNewCriticalAlerts } from "../use-alerts";

describe("alerts", () => {
  it("lists the most severe first, then the newest", async () => {
    const { result, device } = await renderHookWithServices(() => useAlerts());

    device.server.alerts.put(
      buildAlert({ id: "info", severity: "info", startedAt: getTimeMinutesAgo(1) }),
      buildAlert({ id: "old", severity: "critical", startedAt: getTimeMinutesAgo(9) }),
      buildAlert({ id: "new", severity: "critical", startedAt: getTimeMinutesAgo(5) }),
    );
    await advanceTime();

    expect(listIds(result.current)).toEqual(["new", "old", "info"]);
  });

  it("counts only unacknowledged warning and critical alerts for the badge", async () => {
    const { result, device } = await renderHookWithServices(() => useAlertBadgeCount());

    device.server.alerts.put(
      buildAlert({ severity: "info" }),
      buildAlert({ severity: "warning" }),
      buildAlert({ severity: "critical" }),
      buildAlert({ severity: "critical", acknowledged: true }),
    );
    await advanceTime();

    expect(result.current).toBe(2);
  });

  it.each([
    ["a new critical alert", { id: "new", severity: "critical" }, 1],
    ["a warning that turns critical", { id: "warning", severity: "critical" }, 1],
    ["a new warning", { id: "new", severity: "warning" }, 0],
    ["an acknowledged alert", { id: "new", severity: "critical", acknowledged: true }, 0],
    ["an edit of a known alert", { id: "critical", severity: "critical", message: "Edited" }, 0],
  ])("signals %s (%j) %i times", async (_, change, expectedCount) => {
    const device = createTestDevice();
    const knownAlerts = ["warning", "critical"].map((id) => buildAlert({ id, severity: id }));
    device.server.alerts.put(...knownAlerts);
    const listener = jest.fn();
    await renderHookWithServices(() => useNewCriticalAlerts(listener), { device });

    device.server.alerts.put(buildAlert(change));
    await advanceTime();

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});
