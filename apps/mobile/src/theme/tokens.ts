import type { TrafficLevel } from "../api/types";

export type ColorScheme = "light" | "dark";
export type Tone = "red" | "orange" | "amber" | "green" | "teal" | "blue" | "violet" | "gray";

interface ToneColors {
  /** For borders, dots and bars. Too light for text. */
  accent: string;
  /** For coloured text and icons, on the page, a card or `fill`. */
  text: string;
  fill: string;
}

/** Colours that are the same in both themes. */
export const fixedColors = {
  primary: "#2563EB",
  onPrimary: "#FFFFFF",
  crisis: "#DC2626",
  header: "#111827",
  onHeader: "#FFFFFF",
  onHeaderSecondary: "#9CA3AF",
  headerControl: "#374151",
  unsentBadge: "#F59E0B",
  scrim: "#000000A6",
  backdrop: "#00000073",
  viewer: "#000000",
  pinIncident: "#C2410C",
  pinMeasure: "#7C3AED",
  pinPending: "#4B5563",
  pinCluster: "#111827",
  pinOutline: "#FFFFFF",
};

const lightColors = {
  ...fixedColors,
  page: "#F9FAFB",
  card: "#FFFFFF",
  border: "#E5E7EB",
  fill: "#F3F4F6",
  track: "#E5E7EB",
  thumb: "#FFFFFF",
  text: "#111827",
  textSecondary: "#6B7280",
  link: "#2563EB",
  mediaPlaceholder: "#64748B",
  mapBackground: "#EEF0F2",
};

export interface Theme {
  scheme: ColorScheme;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  traffic: Record<TrafficLevel, string>;
  shadows: { card: string; floating: string; pin: string };
}

export const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  tones: {
    red: { accent: "#EF4444", text: "#B91C1C", fill: "#FEE2E2" },
    orange: { accent: "#F97316", text: "#C2410C", fill: "#FFF1E6" },
    amber: { accent: "#EAB308", text: "#854D0E", fill: "#FEF9C3" },
    green: { accent: "#22C55E", text: "#166534", fill: "#DCFCE7" },
    teal: { accent: "#06B6D4", text: "#155E75", fill: "#CFFAFE" },
    blue: { accent: "#3B82F6", text: "#1D4ED8", fill: "#DBEAFE" },
    violet: { accent: "#8B5CF6", text: "#6D28D9", fill: "#EDE9FE" },
    gray: { accent: "#9CA3AF", text: "#4B5563", fill: "#F3F4F6" },
  },
  traffic: {
    free: "#22C55E",
    dense: "#EAB308",
    congested: "#EF4444",
    blocked: "#7F1D1D",
    unknown: "#9CA3AF",
  },
  shadows: {
    card: "0 1px 3px #1118271A",
    floating: "0 3px 10px #11182738",
    pin: "0 1px 4px #11182766",
  },
};

const DARK_FILL_ALPHA_HEX = "29"; // 16%

function createDarkTone(tone: Tone, text: string): ToneColors {
  const { accent } = lightTheme.tones[tone];
  return { accent, text, fill: accent + DARK_FILL_ALPHA_HEX };
}

export const darkTheme: Theme = {
  scheme: "dark",
  colors: {
    ...fixedColors,
    page: "#0B1220",
    card: "#1F2937",
    border: "#374151",
    fill: "#374151",
    track: "#2B3544",
    thumb: "#4B5563",
    text: "#F9FAFB",
    textSecondary: "#9CA3AF",
    link: "#60A5FA",
    mediaPlaceholder: "#475569",
    mapBackground: "#151D2B",
  },
  tones: {
    red: createDarkTone("red", "#FCA5A5"),
    orange: createDarkTone("orange", "#FDBA74"),
    amber: createDarkTone("amber", "#FDE047"),
    green: createDarkTone("green", "#86EFAC"),
    teal: createDarkTone("teal", "#67E8F9"),
    blue: createDarkTone("blue", "#93C5FD"),
    violet: createDarkTone("violet", "#C4B5FD"),
    gray: createDarkTone("gray", "#D1D5DB"),
  },
  traffic: { ...lightTheme.traffic, blocked: "#B91C1C" },
  shadows: {
    card: "0 1px 2px #00000040",
    floating: "0 0 0 1px #FFFFFF1F, 0 3px 10px #00000080",
    pin: "0 1px 4px #00000099",
  },
};
