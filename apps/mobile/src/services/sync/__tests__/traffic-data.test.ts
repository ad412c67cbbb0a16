import { buildTrafficFeature, getTimeMinutesAgo, NOW_MS } from "../../../../test/factories";
import { deriveTraffic, EMPTY_TRAFFIC, mergeReadings } from "../traffic-data";

function applyResponse(data, features, { removedIds = [], isReload = false } = {}) {
  const readings = mergeReadings(data.readings, { features, removedIds }, { isReload });
  return deriveTraffic(data, readings, NOW_MS);
}

function buildLevelChange(id, level) {
  return { id, geometry: null, properties: { level, measuredAt: getTimeMinutesAgo(0) } };
}

const LOADED = applyResponse(EMPTY_TRAFFIC, [
  buildTrafficFeature({ id: "a", measuredAt: getTimeMinutesAgo(1) }),
  buildTrafficFeature({ id: "b", measuredAt: getTimeMinutesAgo(1) }),
]);

it("keeps the name and geometry when only the level changes", () => {
  const [segment] = applyResponse(LOADED, [buildLevelChange("a", "blocked")]).segments;

  expect(segment).toMatchObject({ name: "Madison St", level: "blocked" });
  expect(segment.geometry).toBe(LOADED.segments[0].geometry);
});

it("keeps the identity of the segments whose level is unchanged", () => {
  const { segments } = applyResponse(LOADED, [buildLevelChange("a", "blocked")]);

  expect(segments[1]).toBe(LOADED.segments[1]);
});

it("keeps the identity of all segments across a reload with the same content", () => {
  const features = [buildTrafficFeature({ id: "a" }), buildTrafficFeature({ id: "b" })];

  expect(applyResponse(LOADED, features, { isReload: true }).segments).toBe(LOADED.segments);
});

it("removes the segments that the server has removed", () => {
  const { segments } = applyResponse(LOADED, [], { removedIds: ["a"] });

  expect(segments.map(({ id }) => id)).toEqual(["b"]);
});

it("drops the segments that a reload leaves out", () => {
  const { segments } = applyResponse(LOADED, [buildTrafficFeature({ id: "b" })], {
    isReload: true,
  });

  expect(segments.map(({ id }) => id)).toEqual(["b"]);
});

it.each([
  [getTimeMinutesAgo(14), "dense"],
  [getTimeMinutesAgo(15), "unknown"],
  [null, "unknown"],
])("draws a dense segment measured at %p as %p", (measuredAt, expectedLevel) => {
  const feature = buildTrafficFeature({ level: "dense", measuredAt });

  expect(applyResponse(EMPTY_TRAFFIC, [feature]).segments[0].level).toBe(expectedLevel);
});
