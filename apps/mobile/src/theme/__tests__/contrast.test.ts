import { darkTheme, fixedColors, lightTheme } from "../tokens";

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color: string) {
  return color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);
}

/** Returns the channels of a #RRGGBB or #RRGGBBAA colour drawn over an opaque surface. */
function blendOver(color: string, surface: string) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  return parseChannels(surface).map(
    (under, index) => channels[index]! * alpha + under * (1 - alpha),
  );
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

/** The WCAG contrast ratio. `surface` shows through a translucent `background`. */
function getContrast(text: string, background: string, surface = "#FFFFFF") {
  const luminances = [
    getLuminance(parseChannels(text)),
    getLuminance(blendOver(background, surface)),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("measures black on white as 21:1", () => {
  expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

it.each([
  ["onPrimary", "primary"],
  ["onPrimary", "crisis"],
  ["onPrimary", "scrim"],
  ["onPrimary", "pinIncident"],
  ["onPrimary", "pinMeasure"],
  ["onPrimary", "pinPending"],
  ["onPrimary", "pinCluster"],
  ["onHeader", "header"],
  ["onHeader", "headerControl"],
  ["onHeaderSecondary", "header"],
  ["header", "unsentBadge"],
] as const)("%s is readable on %s", (text, background) => {
  expect(getContrast(fixedColors[text], fixedColors[background])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

describe.each([lightTheme, darkTheme])("the $scheme theme", ({ colors, tones }) => {
  it.each([
    ["text", "page"],
    ["text", "card"],
    ["text", "fill"],
    ["text", "thumb"],
    ["textSecondary", "page"],
    ["textSecondary", "card"],
    ["link", "page"],
    ["link", "card"],
    ["onPrimary", "mediaPlaceholder"],
  ] as const)("%s is readable on %s", (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([
    ["red", "fill"],
    ["gray", "track"],
    ["blue", "track"],
  ] as const)("%s text is readable on %s", (tone, background) => {
    expect(getContrast(tones[tone].text, colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  describe.each(Object.entries(tones))("%s text", (_name, { text, fill }) => {
    it.each(["page", "card"] as const)("is readable on the %s", (surface) => {
      expect(getContrast(text, colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(["page", "card"] as const)("is readable on its fill over the %s", (surface) => {
      expect(getContrast(text, fill, colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});
