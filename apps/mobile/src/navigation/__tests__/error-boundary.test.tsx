import { screen } from "@testing-library/react-native";

import { FakeMapView } from "../../../test/fake-map-view";
import { pressControl, TAB_ROLE } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { createTestDevice } from "../../../test/test-device";
import type { MapViewProps } from "../../adapters/types";

async function renderWithBrokenMap() {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const device = createTestDevice();
  const map = { isBroken: true };
  device.adapters.MapView = function BreakableMapView(props: MapViewProps) {
    if (map.isBroken) throw new Error("MapView failed to render");
    return <FakeMapView {...props} />;
  };
  await renderApp({ device });
  return map;
}

it("explains a render error without showing the exception", async () => {
  await renderWithBrokenMap();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  expect(screen.queryByText(/MapView/)).toBeNull();
});

it("returns to the app on Try again", async () => {
  const map = await renderWithBrokenMap();
  map.isBroken = false;

  await pressControl("Try again");

  expect(screen.getByRole(TAB_ROLE, { name: "Map" })).toBeOnTheScreen();
});
