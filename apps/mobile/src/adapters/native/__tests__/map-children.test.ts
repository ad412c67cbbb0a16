import { EMPTY_CHILD_LIST, updateChildList } from "../map-children";

const FREE = { id: "free", layer: 1 };
const OTHER_FREE = { id: "other-free", layer: 1 };
const BLOCKED = { id: "blocked", layer: 4 };
const PIN = { id: "pin" };

function describeChildren({ children }) {
  return children.map((child) => `${child.key}:${(child.line ?? child.marker).id}`);
}

describe("updateChildList", () => {
  const mounted = updateChildList(EMPTY_CHILD_LIST, [FREE, BLOCKED], [PIN]);

  it("keeps the children when nothing has a new id", () => {
    const list = updateChildList(mounted, [{ ...FREE }, { ...BLOCKED }], [{ ...PIN }]);

    expect(describeChildren(list)).toEqual(["0:free", "1:blocked", "2:pin"]);
  });

  it("appends a new line after the markers instead of inserting it", () => {
    const list = updateChildList(mounted, [FREE, { id: "new", layer: 4 }, BLOCKED], [PIN]);

    expect(describeChildren(list)).toEqual(["0:free", "1:blocked", "2:pin", "3:new"]);
  });

  it("mounts a higher line again so that it stays above a new lower one", () => {
    const list = updateChildList(mounted, [FREE, OTHER_FREE, BLOCKED], [PIN]);

    expect(describeChildren(list)).toEqual(["0:free", "2:pin", "3:other-free", "4:blocked"]);
  });

  it("appends a new marker whatever its index", () => {
    const list = updateChildList(mounted, [FREE, BLOCKED], [{ id: "new" }, PIN]);

    expect(describeChildren(list)).toEqual(["0:free", "1:blocked", "2:pin", "3:new"]);
  });

  it("removes the lines and markers that are gone", () => {
    const list = updateChildList(mounted, [BLOCKED], []);

    expect(describeChildren(list)).toEqual(["1:blocked"]);
  });

  it("takes a kept marker's new coordinate", () => {
    const movedPin = { id: "pin", coordinate: { lat: 1, lng: 2 } };

    const list = updateChildList(mounted, [], [movedPin]);

    expect(list.children).toEqual([{ key: 2, marker: movedPin }]);
  });
});
