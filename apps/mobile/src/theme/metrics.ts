import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.65;

export const MAX_FONT_SCALE = 2;
/** Bars that stay on screen scale less than content, so that large text leaves room to read. */
export const BAR_MAX_FONT_SCALE = 1.35;

export const typography = {
  display: { fontSize: 34, lineHeight: 41, fontWeight: "800", letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "800", letterSpacing: -0.2 },
  largeHeading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  subtitle: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;
