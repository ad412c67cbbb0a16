import { Alert, Linking, Platform } from "react-native";

import { nativeDialogs } from "../dialogs";

const REQUEST = { title: "Delete?", message: "", confirmLabel: "Delete", cancelLabel: "Keep" };

afterEach(() => jest.restoreAllMocks());

it.each([
  ["Delete", true],
  ["Keep", false],
])("resolves a press on %s to %s", async (label, expected) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.text === label).onPress(),
    );

  expect(await nativeDialogs.requestConfirmation(REQUEST)).toBe(expected);
});

it("resolves to false when Android's back button dismisses the dialog", async () => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await nativeDialogs.requestConfirmation(REQUEST)).toBe(false);
});

it("opens the page with the location switch on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();

  await nativeDialogs.openSystemSettings("location");

  expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
});
