import L from "leaflet";

import type { Basemap } from "../../city/basemap-format";
import { createLabelLayer } from "./label-layer";

type StreetClass = keyof Basemap["streets"];
type ColorScheme = "light" | "dark";

const PALETTES = {
  light: {
    water: "#BFDDF7",
    park: "#D6EBD3",
    streets: { local: "#FFFFFF", secondary: "#FFFFFF", main: "#FFFFFF", motorway: "#DADEE5" },
    label: "#5F6775",
  },
  dark: {
    water: "#0F2742",
    park: "#172A22",
    streets: { local: "#273143", secondary: "#313C50", main: "#39455A", motorway: "#465269" },
    label: "#A8B0BD",
  },
};

/** Widths at zoom 13, in drawing order. */
const STREET_WIDTHS_PX: [StreetClass, number][] = [
  ["local", 1],
  ["secondary", 1.8],
  ["main", 2.6],
  ["motorway", 3.4],
];
const STREET_GROWTH_PER_ZOOM = 1.55;

let basemapRequest: Promise<Basemap | null> | undefined;

/** Resolves to null when the file is unreachable, and requests it again on the next call. */
export function loadBasemap(): Promise<Basemap | null> {
  basemapRequest ??= fetch("/basemap.json")
    .then((response) => response.json() as Promise<Basemap>)
    .catch(() => {
      basemapRequest = undefined;
      return null;
    });
  return basemapRequest;
}

/** Draws the demo city on `map`, and returns a function that removes it. */
export function addBasemap(
  map: L.Map,
  basemap: Basemap,
  colorScheme: ColorScheme,
  backgroundColor: string,
): () => void {
  const palette = PALETTES[colorScheme];
  const renderer = L.canvas({ pane: "tilePane", padding: 0.5 });
  const area = { renderer, stroke: false, fillOpacity: 1, fillRule: "nonzero" } as const;
  const streets = STREET_WIDTHS_PX.map(([streetClass, width]) => ({
    width,
    line: L.polyline(basemap.streets[streetClass], {
      renderer,
      color: palette.streets[streetClass],
      interactive: false,
    }),
  }));
  const labels = createLabelLayer(map, basemap, { text: palette.label, halo: backgroundColor });

  function redrawForView(): void {
    const scale = STREET_GROWTH_PER_ZOOM ** (map.getZoom() - 13);
    for (const { width, line } of streets) line.setStyle({ weight: width * scale });
    labels.placeLabels();
  }

  const group = L.layerGroup([
    L.polygon(basemap.parks, { ...area, fillColor: palette.park, interactive: false }),
    L.polygon(basemap.water, { ...area, fillColor: palette.water, interactive: false }),
    ...streets.map(({ line }) => line),
    labels.layer,
  ]).addTo(map);
  const credit = document.createElement("div");
  credit.className = "map-credit";
  credit.dataset.mapText = basemap.attribution;
  map.getContainer().append(credit);
  Object.assign(credit.style, {
    color: palette.label,
    background: `${backgroundColor}CC`,
  });
  redrawForView();
  map.on("moveend", redrawForView);

  return () => {
    map.off("moveend", redrawForView);
    credit.remove();
    group.remove();
    renderer.remove();
  };
}
