import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { PYTHON_PATH } from "../paths";
import {
  BARRIER,
  CONE,
  CRATE,
  drawCar,
  drawRoad,
  drawTruck,
  FLOOD_WATER,
  positionShape,
  UNLIT_SIGNAL,
} from "./shapes";

const HAZARD_LIGHTS = "#FBBF24";
const DISTANT_TRAFFIC =
  positionShape(drawCar("#E2E8F0"), 398, 300) + positionShape(drawCar("#334155"), 300, 335);
const CONE_TAPER = [
  [470, 400],
  [490, 450],
  [545, 510],
  [650, 575],
]
  .map(([x, y]) => positionShape(CONE, x, y))
  .join("");

const SCENES = {
  collision:
    drawRoad("#7DB3E8") +
    DISTANT_TRAFFIC +
    positionShape(drawCar("#F1F5F9", HAZARD_LIGHTS), 500, 425, 5) +
    positionShape(drawCar("#B91C1C", HAZARD_LIGHTS), 365, 480, -6) +
    positionShape(CONE, 250, 545) +
    positionShape(CONE, 520, 560),
  breakdown:
    drawRoad("#F2B880") +
    DISTANT_TRAFFIC +
    positionShape(drawCar("#1D4ED8", HAZARD_LIGHTS), 560, 450) +
    positionShape(CONE, 520, 530),
  roadworks:
    drawRoad("#8EC5F0") +
    DISTANT_TRAFFIC +
    positionShape(drawTruck("#F59E0B"), 570, 420) +
    CONE_TAPER,
  closure:
    drawRoad("#A5B4C8") + positionShape(BARRIER, 270, 490) + positionShape(BARRIER, 530, 490),
  signal:
    drawRoad("#6FA8DC") +
    DISTANT_TRAFFIC +
    positionShape(drawCar("#FACC15"), 400, 440) +
    positionShape(UNLIT_SIGNAL, 740, 490),
  debris:
    drawRoad("#9CC3E6") +
    DISTANT_TRAFFIC +
    positionShape(CRATE, 480, 420, 12) +
    positionShape(CRATE, 380, 510, -8),
  flooding:
    drawRoad("#64748B") +
    positionShape(drawCar("#0F766E", HAZARD_LIGHTS), 400, 412) +
    FLOOD_WATER +
    positionShape(CONE, 620, 540),
};

const VIEW_BOXES = { wide: "0 0 800 600", close: "200 220 480 360" };

export interface Picture {
  scene: keyof typeof SCENES;
  view?: keyof typeof VIEW_BOXES;
}

/** Returns a PNG of a drawn road scene, 4:3. */
export function renderPhoto({ scene, view = "wide" }: Picture, widthPx = 1280): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOXES[view]}">${SCENES[scene]}</svg>`;
  const options = {
    fitTo: { mode: "width", value: widthPx },
    font: { loadSystemFonts: false },
  } as const;
  return new Resvg(svg, options).render().asPng();
}

/** Returns an H.264 MP4 that zooms slowly into a drawn road scene. */
export function renderVideo(picture: Picture, durationSec: number): Buffer {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "gantry-video-"));
  const outputPath = path.join(outputDirectory, "scene.mp4");
  try {
    const scriptPath = path.join(import.meta.dirname, "encode_video.py");
    execFileSync(PYTHON_PATH, [scriptPath, String(durationSec), outputPath], {
      input: renderPhoto(picture, 800),
    });
    return readFileSync(outputPath);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
