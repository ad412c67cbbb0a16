import { act, renderHook } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import { useForegroundCount } from "../use-foreground-count";

afterEach(() => jest.restoreAllMocks());

it("counts the closing of Android's quick settings", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const listeners = new Map();
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    listeners.set(type, listener);
    return { remove: jest.fn() };
  });
  const { result } = renderHook(useForegroundCount);

  act(() => listeners.get("focus")());

  expect(result.current).toBe(1);
});
