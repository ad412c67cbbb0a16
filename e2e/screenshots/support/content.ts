import type { Picture } from "../../../dev/scenes/scenes";
import { buildPhotoFile, type MediaFile } from "../../support/factories";

const SENTENCE =
  "The recovery crew has closed the two right lanes between Division St and Augusta Blvd while the spilled load is cleared. ";
const SCENES = ["collision", "debris", "roadworks", "closure", "breakdown"] as const;

export const LONG_NAME = "Maximiliana Oyelaran-Wojciechowska de la Fuente";

export function buildLongText(length: number): string {
  return SENTENCE.repeat(Math.ceil(length / SENTENCE.length)).slice(0, length);
}

export function buildPhotoFiles(count: number): MediaFile[] {
  return SCENES.slice(0, count).map((scene) => buildPhotoFile({ scene }, 800));
}

/** Returns a wide and a close view of one scene. */
export function buildScenePhotos(scene: Picture["scene"]): MediaFile[] {
  return [buildPhotoFile({ scene }, 800), buildPhotoFile({ scene, view: "close" }, 800)];
}
