// Renders the app's PNG assets from the SVG sources here: npx tsx dev/brand/render-assets.ts
import { readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

const ICON_SIZE_PX = 1024;
const ICON_BACKGROUND = "#111827";
const ASSETS_DIRECTORY = new URL("../../apps/mobile/assets/", import.meta.url);

/** Android masks an adaptive icon to a circle of 61% of its width; the mark's corners fit in it. */
const ADAPTIVE_MARK_FRACTION = 0.47;

function readSource(fileName: string): string {
  return readFileSync(new URL(fileName, import.meta.url), "utf8");
}

/** Centres a square SVG on an icon canvas, at `fraction` of the canvas's width. */
function centreOnCanvas(markSvg: string, fraction: number): string {
  const margin = (100 - fraction * 100) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <g transform="translate(${margin} ${margin}) scale(${fraction})">${markSvg}</g>
  </svg>`;
}

function writePng(fileName: string, svg: string, widthPx: number, background?: string): void {
  const image = new Resvg(svg, { background, fitTo: { mode: "width", value: widthPx } }).render();
  writeFileSync(new URL(fileName, ASSETS_DIRECTORY), image.asPng());
}

const mark = readSource("mark.svg");
const monochromeMark = readSource("mark-monochrome.svg");

writePng("icon.png", centreOnCanvas(mark, 0.68), ICON_SIZE_PX, ICON_BACKGROUND);
writePng("adaptive-icon.png", centreOnCanvas(mark, ADAPTIVE_MARK_FRACTION), ICON_SIZE_PX);
writePng(
  "monochrome-icon.png",
  centreOnCanvas(monochromeMark, ADAPTIVE_MARK_FRACTION),
  ICON_SIZE_PX,
);
writePng("splash-icon.png", centreOnCanvas(mark, 0.72), ICON_SIZE_PX);
writePng("sign-in-roads.png", readSource("sign-in-roads.svg"), 1170);
