import {
  doBoundsOverlap,
  formatCoordinate,
  formatDistance,
  getBoundsAround,
  getDistanceMetres,
} from "../geo";

describe("getDistanceMetres", () => {
  it("measures the great-circle distance from Paris to London", () => {
    const distance = getDistanceMetres(
      { lat: 48.8566, lng: 2.3522 },
      { lat: 51.5074, lng: -0.1278 },
    );

    expect(Math.round(distance / 1000)).toBe(344);
  });
});

describe("getBoundsAround", () => {
  it("spans twice the degrees of longitude at 60 degrees north", () => {
    const bounds = getBoundsAround({ lat: 60, lng: 10 }, 1112);

    expect([bounds.north, bounds.east]).toEqual([
      expect.closeTo(60.01, 4),
      expect.closeTo(10.02, 4),
    ]);
  });
});

describe("doBoundsOverlap", () => {
  it.each([
    ["crossing it without a corner inside", { west: -1, south: 1, east: 3, north: 1.5 }, true],
    ["beside it", { west: 3, south: 0, east: 4, north: 2 }, false],
    ["above it", { west: 0, south: 3, east: 2, north: 4 }, false],
  ])("tests a square against a rectangle %s", (_, rectangle, expected) => {
    expect(doBoundsOverlap({ west: 0, south: 0, east: 2, north: 2 }, rectangle)).toBe(expected);
  });
});

describe("formatDistance", () => {
  it.each([
    [8.4, "8 m"],
    [87, "90 m"],
    [996, "1.0 km"],
    [1240, "1.2 km"],
    [9960, "10 km"],
  ])("formats %d metres as %s", (metres, expected) => {
    expect(formatDistance(metres)).toBe(expected);
  });
});

describe("formatCoordinate", () => {
  it("gives the latitude first, with four decimals", () => {
    expect(formatCoordinate({ lat: 41.88423, lng: -87.6324 })).toBe("41.8842, -87.6324");
  });
});
