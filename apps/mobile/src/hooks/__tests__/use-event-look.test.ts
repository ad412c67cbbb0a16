import { renderHookWithServices } from "../../../test/render-with-services";
import { createTestDevice } from "../../../test/test-device";
import { useEventLook } from "../use-event-look";

describe("useEventLook", () => {
  it.each([
    ["a configured category", "incident", "accident", { icon: "car-crash", tone: "orange" }],
    ["an unknown incident category", "incident", "cattle", { icon: "warning", tone: "orange" }],
    ["a measure with no category", "measure", null, { icon: "construction", tone: "violet" }],
  ])("gives the look of %s", async (_, kind, category, expected) => {
    const { result } = await renderHookWithServices(useEventLook);

    expect(result.current({ kind, category })).toEqual(expected);
  });

  it("falls back to the kind's icon when the configured icon does not exist", async () => {
    const device = createTestDevice();
    device.server.config.eventCategories[0].icon = "no-such-icon";

    const { result } = await renderHookWithServices(useEventLook, { device });

    expect(result.current({ kind: "incident", category: "accident" }).icon).toBe("warning");
  });
});
