import { isBetterPosition, toReportPosition } from "../location";

const SPOT = { lat: 41.885, lng: -87.645 };

describe("toReportPosition", () => {
  it.each([1, 49.9])("accepts an accuracy of %d m", (accuracyMetres) => {
    expect(toReportPosition({ ...SPOT, accuracyMetres, timestampMs: 0 })).toEqual({
      ...SPOT,
      accuracyMetres,
    });
  });

  it.each([50, 2_000, 0, null])("rejects an accuracy of %p", (accuracyMetres) => {
    expect(toReportPosition({ ...SPOT, accuracyMetres, timestampMs: 0 })).toBeNull();
  });
});

describe("isBetterPosition", () => {
  it.each([
    ["a more accurate fix of the same spot", { lat: 41.8851, accuracyMetres: 5 }, true],
    ["a less accurate fix", { lat: 41.885, accuracyMetres: 45 }, false],
    ["a more accurate fix 550 m further on", { lat: 41.89, accuracyMetres: 5 }, false],
  ])("for %s", (_, candidate, expected) => {
    expect(isBetterPosition({ ...SPOT, ...candidate }, { ...SPOT, accuracyMetres: 30 })).toBe(
      expected,
    );
  });

  it("never replaces a pin", () => {
    const pin = { ...SPOT, accuracyMetres: null };

    expect(isBetterPosition({ ...SPOT, accuracyMetres: 3 }, pin)).toBe(false);
  });
});
