import { writeFileSync } from "node:fs";
import path from "node:path";

import { PREVIEW_DIRECTORY } from "../paths";
import type { Basemap, Line, PlaceLabel, Polygon, Position, StreetLabel } from "./basemap-format";
import { findMiddle, measureLength, type Point } from "./geometry";
import {
  readLines,
  readPoints,
  readPolygons,
  readTiles,
  type Tile,
  type TileFeature,
  unprojectPoint,
} from "./tiles";

const PARK_CLASSES = ["park", "grass", "wood", "cemetery", "pitch"];
const MAIN_ROAD_CLASSES = ["motorway", "trunk", "primary", "secondary"];
const MINIMUM_LABELLED_LENGTH = 200;

function convertToPosition(point: Point): Position {
  const { lat, lng } = unprojectPoint(point);
  return [lat, lng];
}

function convertToPolygon({ geometry }: TileFeature<Point[][]>): Polygon {
  return geometry.map((ring) => ring.map(convertToPosition));
}

function hasClass({ properties }: TileFeature<unknown>, classes: string[]): boolean {
  return classes.includes(String(properties.class));
}

function buildStreets(tiles: Tile[]): Basemap["streets"] {
  const roads = readLines(tiles, "road");
  const selectLines = (classes: string[]): Line[] =>
    roads
      .filter((road) => hasClass(road, classes))
      .map(({ geometry }) => geometry.map(convertToPosition));
  return {
    motorway: selectLines(["motorway", "trunk"]),
    main: selectLines(["primary", "motorway_link"]),
    secondary: selectLines(["secondary", "tertiary", "link"]),
    local: selectLines(["street", "street_limited"]),
  };
}

function buildStreetLabels(tiles: Tile[]): StreetLabel[] {
  return readLines(tiles, "road_label")
    .filter((label) => label.properties.name && !hasClass(label, ["ferry"]))
    .filter((label) => measureLength(label.geometry) >= MINIMUM_LABELLED_LENGTH)
    .map((label) => {
      const { point, heading } = findMiddle(label.geometry);
      const uprightHeading = Math.atan(Math.tan(heading));
      return {
        name: String(label.properties.name),
        position: convertToPosition(point),
        angleDegrees: Math.round((uprightHeading * 180) / Math.PI),
        isMain: hasClass(label, MAIN_ROAD_CLASSES),
      };
    });
}

function buildPlaces(tiles: Tile[]): PlaceLabel[] {
  return readPoints(tiles, "place_label").map(({ properties, geometry }) => ({
    name: String(properties.name),
    position: convertToPosition(geometry),
    kind: ["city", "town"].includes(String(properties.type)) ? "city" : "neighbourhood",
  }));
}

/** Writes the `basemap.json` that the preview's map draws under the traffic. */
export function writeBasemap(): void {
  const tiles = readTiles();
  const northWest = tiles[0].box.min;
  const southEast = tiles[tiles.length - 1].box.max;
  const basemap: Basemap = {
    attribution: "© OpenStreetMap contributors",
    bounds: [
      convertToPosition({ x: northWest.x, y: southEast.y }),
      convertToPosition({ x: southEast.x, y: northWest.y }),
    ],
    water: readPolygons(tiles, "water").map(convertToPolygon),
    parks: readPolygons(tiles, "landuse")
      .filter((area) => hasClass(area, PARK_CLASSES))
      .map(convertToPolygon),
    streets: buildStreets(tiles),
    streetLabels: buildStreetLabels(tiles),
    places: buildPlaces(tiles),
  };
  writeFileSync(path.join(PREVIEW_DIRECTORY, "public/basemap.json"), JSON.stringify(basemap));
}
