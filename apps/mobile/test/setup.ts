import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// FlashList's own jestSetup replaces the list with an export that version 2.0.2 does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

// React captures a stack for each element that it creates, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

// A warning, such as React's for an update outside `act`, fails the test that caused it.
const consoleMessages: string[] = [];
for (const level of ["warn", "error"] as const) {
  console[level] = (...values: unknown[]) => void consoleMessages.push(format(...values));
}
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
