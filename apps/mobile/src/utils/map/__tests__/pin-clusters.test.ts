import { createPinIndex, findClusters, getExpansionBounds } from "../pin-clusters";

const BOUNDS = { west: 0, south: 0, east: 1, north: 1 };
/** 111 m apart. */
const NEIGHBOURS = [
  { id: "a", lat: 0.5, lng: 0.5 },
  { id: "b", lat: 0.5, lng: 0.501 },
];

function findClusterIds(pins, zoom) {
  const clusters = findClusters(createPinIndex(pins), { bounds: BOUNDS, zoom });
  return clusters.map((cluster) => cluster.pins.map((pin) => pin.id).sort()).sort();
}

describe("findClusters", () => {
  it("groups pins that would overlap", () => {
    expect(findClusterIds(NEIGHBOURS, 12.4)).toEqual([["a", "b"]]);
  });

  it("separates them at street level", () => {
    expect(findClusterIds(NEIGHBOURS, 17)).toEqual([["a"], ["b"]]);
  });

  it("keeps pins at the same point grouped at the highest zoom", () => {
    const pins = ["a", "b"].map((id) => ({ id, lat: 0.5, lng: 0.5 }));

    expect(findClusterIds(pins, 20)).toEqual([["a", "b"]]);
  });

  it("lists every pin of a large group", () => {
    const pins = Array.from({ length: 150 }, (_, id) => ({ id, lat: 0.5, lng: 0.5 }));

    expect(findClusterIds(pins, 12)[0]).toHaveLength(150);
  });

  it("leaves out a pin far from the viewport", () => {
    expect(findClusterIds([{ id: "a", lat: 5, lng: 5 }], 12)).toEqual([]);
  });
});

describe("getExpansionBounds", () => {
  it("surrounds the pins with a margin", () => {
    const pins = [
      { lat: 1, lng: 1 },
      { lat: 2, lng: 3 },
    ];

    expect(getExpansionBounds(pins)).toEqual({ west: 0, south: 0.5, east: 4, north: 2.5 });
  });

  it("returns null for pins 11 m apart", () => {
    const pins = [
      { lat: 0.5, lng: 0.5 },
      { lat: 0.5001, lng: 0.5 },
    ];

    expect(getExpansionBounds(pins)).toBeNull();
  });
});
