import { getContainedSize, INITIAL_ZOOM, panZoom, scaleZoom } from "../zoom";

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 200, y: 400 };

it("fits a landscape photo to the viewport's width", () => {
  expect(getContainedSize({ width: 1_600, height: 800 }, VIEWPORT)).toEqual({
    width: 400,
    height: 200,
  });
});

it("keeps the content under the focus point still while scaling", () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 200 }, VIEWPORT, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: -100, y: 200 });
});

it.each([
  [0.2, 1],
  [20, 5],
])("limits a factor of %d to a scale of %d", (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTRE, VIEWPORT, VIEWPORT).scale).toBe(expectedScale);
});

it("stops panning at the content's edges", () => {
  const content = { width: 400, height: 200 };

  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: 999 }, content, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
