import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { AppSheet } from "../app-sheet";
import { AppText } from "../app-text";

async function renderSheet() {
  const onClose = jest.fn();
  await renderAsync(
    <AppSheet isOpen title="Status" onClose={onClose}>
      <AppText>Confirmed</AppText>
    </AppSheet>,
  );
  return onClose;
}

it("closes on VoiceOver's escape gesture", async () => {
  const onClose = await renderSheet();

  fireEvent(screen.getByText("Confirmed"), "accessibilityEscape");

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", async () => {
  const onClose = await renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(onClose).toHaveBeenCalledTimes(1);
});
