import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { advanceTime } from "./test-device";

export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** Presses a control, and lets what it starts settle. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Finds the tab whether or not its label ends with a badge count. */
export async function openTab(name: string): Promise<void> {
  await pressControl(new RegExp(`^${name}(, \\d+ .*)?$`), TAB_ROLE);
}
