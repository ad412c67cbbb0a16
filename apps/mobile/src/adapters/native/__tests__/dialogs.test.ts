import { Alert } from "react-native";

import { nativeDialogs } from "../dialogs";

const REQUEST = { title: "Delete?", message: "", confirmLabel: "Delete", cancelLabel: "Keep" };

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
