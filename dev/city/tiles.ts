import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { classifyRings, VectorTile, type VectorTileFeature } from "@mapbox/vector-tile";
import Pbf from "pbf";

import { type Box, clipLine, isInsideBox, type Point } from "./geometry";

const TILE_SIZE = 4096;
const WORLD_SIZE = TILE_SIZE * 2 ** 13;
const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };

export interface Tile {
  box: Box;
  content: VectorTile;
}

export interface TileFeature<Geometry> {
  properties: VectorTileFeature["properties"];
  geometry: Geometry;
}

/** Reads the zoom-13 tiles of Chicago, whose files are named `13-COLUMN-ROW.mvt`. */
export function readTiles(): Tile[] {
  const manifestPath = createRequire(import.meta.url).resolve("@mapbox/mvt-fixtures/package.json");
  const tileDirectory = path.join(path.dirname(manifestPath), "real-world/chicago");
  return readdirSync(tileDirectory)
    .sort()
    .map((fileName) => {
      const [, column, row] = path.parse(fileName).name.split("-").map(Number);
      const min = { x: column * TILE_SIZE, y: row * TILE_SIZE };
      return {
        box: { min, max: { x: min.x + TILE_SIZE, y: min.y + TILE_SIZE } },
        content: new VectorTile(new Pbf(readFileSync(path.join(tileDirectory, fileName)))),
      };
    });
}

function readLayer<Geometry>(
  tiles: Tile[],
  layerName: string,
  geometryType: keyof typeof GEOMETRY_TYPES,
  extractGeometries: (feature: VectorTileFeature, box: Box) => Geometry[],
): TileFeature<Geometry>[] {
  return tiles.flatMap(({ box, content }) => {
    const layer = content.layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index))
      .filter((feature) => feature.type === GEOMETRY_TYPES[geometryType])
      .flatMap((feature) =>
        extractGeometries(feature, box).map((geometry) => ({
          properties: feature.properties,
          geometry,
        })),
      );
  });
}

function translateToWorld(points: Point[], box: Box): Point[] {
  return points.map(({ x, y }) => ({ x: box.min.x + x, y: box.min.y + y }));
}

/** A tile repeats what lies just beyond its edges, so each line is clipped to its own tile. */
export function readLines(tiles: Tile[], layerName: string): TileFeature<Point[]>[] {
  return readLayer(tiles, layerName, "line", (feature, box) =>
    feature.loadGeometry().flatMap((line) => clipLine(translateToWorld(line, box), box)),
  );
}

export function readPoints(tiles: Tile[], layerName: string): TileFeature<Point>[] {
  return readLayer(tiles, layerName, "point", (feature, box) =>
    translateToWorld(feature.loadGeometry().flat(), box).filter((point) => isInsideBox(point, box)),
  );
}

export function readPolygons(tiles: Tile[], layerName: string): TileFeature<Point[][]>[] {
  return readLayer(tiles, layerName, "polygon", (feature, box) =>
    classifyRings(feature.loadGeometry()).map((rings) =>
      rings.map((ring) => translateToWorld(ring, box)),
    ),
  );
}

/** Inverts the Web Mercator projection, to 5 decimals (about 1 m). */
export function unprojectPoint({ x, y }: Point): { lat: number; lng: number } {
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / WORLD_SIZE))) * 180) / Math.PI;
  const lng = (x / WORLD_SIZE) * 360 - 180;
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}
