import { lightTheme } from "../../../theme/tokens";
import { buildTrafficLines, selectSegmentsInBounds, selectVisibleLines } from "../traffic-lines";

const VIEWPORT = { west: 0, south: 0, east: 1, north: 1 };

/** An eastbound segment. At the equator, 0.001 degrees is 111 m. */
function buildSegment({ level = "free", lat = 0.5, west = 0.5, length = 0.01 } = {}) {
  const coordinates = [
    [west, lat],
    [west + length, lat],
  ];
  return { level, geometry: { type: "LineString", coordinates } };
}

function buildParallelSegments(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildSegment({ ...overrides, lat: index * 0.001 }),
  );
}

function buildLines(segments, zoomBand = 14) {
  return buildTrafficLines(segments, zoomBand, lightTheme.traffic);
}

function countLevel(lines, level) {
  return lines.filter((line) => line.level === level).length;
}

describe("buildTrafficLines", () => {
  it("returns no line for an empty network", () => {
    expect(buildLines([])).toEqual([]);
  });

  it("joins connected segments of one level", () => {
    const lines = buildLines([buildSegment({ west: 0.5 }), buildSegment({ west: 0.51 })]);

    expect(lines).toHaveLength(1);
  });

  it("keeps connected segments of different levels apart", () => {
    const lines = buildLines([
      buildSegment({ west: 0.5 }),
      buildSegment({ west: 0.51, level: "dense" }),
    ]);

    expect(lines.map((line) => line.color)).toEqual(["#22C55E", "#EAB308"]);
  });

  it.each([
    [10, 1],
    [14, 2],
  ])("at zoom %d draws two segments 111 m apart as %d lines", (zoomBand, expectedCount) => {
    const lines = buildLines(
      [buildSegment({ west: 0.5 }), buildSegment({ west: 0.511 })],
      zoomBand,
    );

    expect(lines).toHaveLength(expectedCount);
  });

  it("draws each part of a MultiLineString", () => {
    const coordinates = buildParallelSegments(2).map((segment) => segment.geometry.coordinates);

    const lines = buildLines([
      { level: "free", geometry: { type: "MultiLineString", coordinates } },
    ]);

    expect(lines).toHaveLength(2);
  });

  it("puts worse levels last and makes them wider", () => {
    const levels = ["blocked", "free", "congested", "unknown", "dense"];

    const lines = buildLines(
      levels.map((level) => buildSegment({ level })),
      13,
    );

    expect(lines.map(({ level, width }) => [level, width])).toEqual([
      ["unknown", 2.25],
      ["free", 2.5],
      ["dense", 3.5],
      ["congested", 4.75],
      ["blocked", 6],
    ]);
  });

  it("keeps a line's id when a segment elsewhere changes level", () => {
    const [before] = buildLines([buildSegment(), buildSegment({ lat: 0.9, level: "dense" })]);

    const [after] = buildLines([buildSegment(), buildSegment({ lat: 0.9, level: "blocked" })]);

    expect(after.id).toBe(before.id);
  });

  it.each([
    ["level", { level: "dense" }],
    ["shape", { length: 0.02 }],
  ])("changes a line's id with its %s", (_, change) => {
    const [before] = buildLines([buildSegment()]);

    const [after] = buildLines([buildSegment(change)]);

    expect(after.id).not.toBe(before.id);
  });
});

describe("selectSegmentsInBounds", () => {
  it("keeps a segment that crosses the bounds and drops one outside", () => {
    const crossing = buildSegment({ west: -1, length: 3 });

    expect(selectSegmentsInBounds([crossing, buildSegment({ lat: 2 })], VIEWPORT)).toEqual([
      crossing,
    ]);
  });
});

describe("selectVisibleLines", () => {
  it("leaves out a line far from the viewport", () => {
    const lines = buildLines([buildSegment(), buildSegment({ lat: 5, level: "dense" })]);

    expect(selectVisibleLines(lines, VIEWPORT).map((line) => line.level)).toEqual(["free"]);
  });

  it("keeps all of 500 lines", () => {
    const lines = buildLines(buildParallelSegments(500));

    expect(selectVisibleLines(lines, VIEWPORT)).toHaveLength(500);
  });

  it("drops a line just outside the viewport before any inside it", () => {
    const outside = buildSegment({ lat: 1.2, level: "congested" });
    const lines = buildLines([...buildParallelSegments(500), outside]);

    expect(countLevel(selectVisibleLines(lines, VIEWPORT), "free")).toBe(500);
  });

  it("drops the shortest free-flowing line first", () => {
    const shortFree = buildSegment({ lat: 0.9, length: 0.002 });
    const shorterDense = buildSegment({ lat: 0.8, length: 0.001, level: "dense" });
    const lines = buildLines([...buildParallelSegments(499), shortFree, shorterDense]);

    const visibleLines = selectVisibleLines(lines, VIEWPORT);

    const droppedLines = lines.filter((line) => !visibleLines.includes(line));
    expect(droppedLines.map((line) => line.bounds.north)).toEqual([0.9]);
  });

  it("never drops a blocked line in the viewport", () => {
    const lines = buildLines(buildParallelSegments(600, { level: "blocked" }));

    expect(selectVisibleLines(lines, VIEWPORT)).toHaveLength(600);
  });
});
