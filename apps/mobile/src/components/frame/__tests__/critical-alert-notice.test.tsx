import { screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import { buildAlert } from "../../../../test/factories";
import { pressControl, TAB_ROLE } from "../../../../test/navigation";
import { renderApp } from "../../../../test/render-app";
import { advanceTime, type TestDevice } from "../../../../test/test-device";
import type { AlertSeverity } from "../../../api/types";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));

const NOTICE = /new critical alert/i;

let device: TestDevice;

beforeEach(async () => {
  jest.mocked(Haptics.notificationAsync).mockClear();
  ({ device } = await renderApp());
});

async function startAlert(severity: AlertSeverity = "critical") {
  device.server.alerts.put(buildAlert({ severity, message: "Wrong-way vehicle" }));
  await advanceTime(1_000);
}

it("shows a new critical alert over another tab, with a haptic", async () => {
  await startAlert();

  expect(screen.getByLabelText("New critical alert: Wrong-way vehicle")).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

it("ignores a warning", async () => {
  await startAlert("warning");

  expect(screen.queryByLabelText(NOTICE)).toBeNull();
});

it("opens the alert when pressed", async () => {
  await startAlert();

  await pressControl(NOTICE);

  expect(screen.getByLabelText("Source: Travel times")).toBeOnTheScreen();
});

it("opens the Alerts tab when it stands for several alerts", async () => {
  await startAlert();
  await startAlert();

  await pressControl(/^2 new critical alerts/);

  expect(screen.getByRole(TAB_ROLE, { name: /^Alerts/ })).toBeSelected();
});

it("can be dismissed", async () => {
  await startAlert();

  await pressControl("Dismiss");

  expect(screen.queryByLabelText(NOTICE)).toBeNull();
});

it("leaves after 10 seconds", async () => {
  await startAlert();

  await advanceTime(10_000);

  expect(screen.queryByLabelText(NOTICE)).toBeNull();
});
