import { createTextMatcher } from "../text-search";

it.each([
  ["CAMERA", "Caméra République", true],
  ["républi", "Camera Republique", true],
  ["100%", "Battery at 100%", true],
  ["a_c", "abc", false],
  [".*", "Camera", false],
  [undefined, "Camera", true],
])("matches the search %p against %p: %p", (search, text, expected) => {
  expect(createTextMatcher(search)(text)).toBe(expected);
});
