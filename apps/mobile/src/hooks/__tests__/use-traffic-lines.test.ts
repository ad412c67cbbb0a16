import { buildTrafficFeature } from "../../../test/factories";
import { renderHookWithServices } from "../../../test/render-with-services";
import { createTestDevice } from "../../../test/test-device";
import { useTrafficLines } from "../use-traffic-lines";

const BOUNDS = { west: -88, south: 41, east: -87, north: 42 };

it.each([
  ["a pan", true, { bounds: { ...BOUNDS, west: -88.1, east: -87.1 }, zoom: 13 }],
  ["a zoom within the band", true, { bounds: BOUNDS, zoom: 13.4 }],
  ["a zoom into the next band", false, { bounds: BOUNDS, zoom: 13.6 }],
])("after %s, reusing the prepared lines is %p", async (_, isReused, viewport) => {
  const device = createTestDevice();
  device.server.traffic.put(buildTrafficFeature());
  const initialProps = { bounds: BOUNDS, zoom: 13 };
  const view = await renderHookWithServices(useTrafficLines, { device, initialProps });
  const [preparedLine] = view.result.current;

  view.rerender(viewport);

  expect(view.result.current.map((line) => line === preparedLine)).toEqual([isReused]);
});
