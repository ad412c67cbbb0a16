import * as fc from "fast-check";

import { joinPaths } from "../join-paths";

const TOLERANCE = { lat: 2, lng: 2 };

function parsePath(text) {
  return text.split(" ").map((pair) => pair.split(",").map(Number));
}

function joinTexts(...paths) {
  return joinPaths(paths.map(parsePath), TOLERANCE).map((line) => line.join(" "));
}

function listSteps(paths) {
  return paths.flatMap((path) => path.slice(1).map((to, index) => [path[index], to].sort()));
}

function getStepLength([from, to]) {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

describe("joinPaths", () => {
  it("joins paths that meet end to start", () => {
    expect(joinTexts("0,0 10,0", "10,0 20,0")).toEqual(["0,0 10,0 20,0"]);
  });

  it("reverses a path that meets the line with its end", () => {
    expect(joinTexts("0,0 10,0", "20,0 15,5 10,0")).toEqual(["0,0 10,0 15,5 20,0"]);
  });

  it("closes a gap within the tolerance", () => {
    expect(joinTexts("0,0 10,0", "12,0 20,0")).toEqual(["0,0 10,0 12,0 20,0"]);
  });

  it("keeps paths apart across a gap wider than the tolerance", () => {
    expect(joinTexts("0,0 10,0", "12,1 20,0")).toEqual(["0,0 10,0", "12,1 20,0"]);
  });

  it("retraces a branch to reach the next one", () => {
    expect(joinTexts("0,0 10,0", "10,0 20,0", "10,0 10,5 10,9")).toEqual([
      "0,0 10,0 10,5 10,9 10,5 10,0 20,0",
    ]);
  });

  it("joins a path that meets the first path's start", () => {
    expect(joinTexts("0,0 10,0", "-10,0 0,0")).toEqual(["0,0 10,0 0,0 -10,0"]);
  });

  it("draws a loop once", () => {
    expect(joinTexts("0,0 10,0", "10,0 10,10", "10,10 0,0")).toEqual(["0,0 10,0 10,10 0,0"]);
  });

  it("keeps a path of zero length, which round caps draw as a dot", () => {
    expect(joinTexts("5,5 5,5")).toEqual(["5,5 5,5"]);
  });

  it("joins a chain of 20,000 paths without overflowing the stack", () => {
    const paths = Array.from({ length: 20_000 }, (_, index) =>
      parsePath(`${index * 10},0 ${index * 10 + 10},0`),
    );

    expect(joinPaths(paths, TOLERANCE).map((line) => line.length)).toEqual([20_001]);
  });

  describe("on any network", () => {
    const position = fc.integer({ min: -12, max: 12 });
    const network = fc.array(
      fc.array(fc.tuple(position, position), { minLength: 2, maxLength: 4 }),
      { maxLength: 40, size: "max" },
    );
    const options = { seed: 1, numRuns: 200 };

    it("draws every step of every path", () => {
      fc.assert(
        fc.property(network, (paths) => {
          const drawnSteps = new Set(listSteps(joinPaths(paths, TOLERANCE)).map(String));

          const missingSteps = listSteps(paths).filter(
            (step) => getStepLength(step) > 0 && !drawnSteps.has(String(step)),
          );

          expect(missingSteps).toEqual([]);
        }),
        options,
      );
    });

    it("closes a gap within the tolerance wherever it lies", () => {
      fc.assert(
        fc.property(
          fc.tuple(position, position),
          fc.integer({ min: -2, max: 2 }),
          fc.boolean(),
          ([x, y], gap, isVertical) => {
            const start = isVertical ? `${x},${y + gap}` : `${x + gap},${y}`;

            expect(joinTexts(`-50,-50 ${x},${y}`, `${start} 50,50`)).toHaveLength(1);
          },
        ),
        options,
      );
    });

    it("adds no step longer than the tolerance", () => {
      fc.assert(
        fc.property(network, (paths) => {
          const roadSteps = new Set(listSteps(paths).map(String));

          const addedSteps = listSteps(joinPaths(paths, TOLERANCE)).filter(
            (step) => !roadSteps.has(String(step)),
          );

          expect(addedSteps.filter((step) => getStepLength(step) > 2)).toEqual([]);
        }),
        options,
      );
    });
  });
});
