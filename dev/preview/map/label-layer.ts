import L from "leaflet";

import type { Basemap, Position } from "../../city/basemap-format";

const MAIN_STREET_MIN_ZOOM = 14.3;
const LOCAL_STREET_MIN_ZOOM = 15.3;
const NEIGHBOURHOOD_MIN_ZOOM = 11;
const PLACE_MAX_ZOOM = 15.3;
const CHARACTER_WIDTH_PX = 7;
const LABEL_HEIGHT_PX = 12;

interface Label {
  name: string;
  position: Position;
  angleDegrees: number;
  isPlace: boolean;
  minZoom: number;
}

interface LabelColors {
  text: string;
  halo: string;
}

/** Most important first, because a label gives way to those before it. */
function listLabels({ places, streetLabels }: Basemap): Label[] {
  return [
    ...places.map(({ name, position, kind }) => ({
      name,
      position,
      angleDegrees: 0,
      isPlace: true,
      minZoom: kind === "city" ? 0 : NEIGHBOURHOOD_MIN_ZOOM,
    })),
    ...streetLabels.map(({ isMain, ...label }) => ({
      ...label,
      isPlace: false,
      minZoom: isMain ? MAIN_STREET_MIN_ZOOM : LOCAL_STREET_MIN_ZOOM,
    })),
  ].sort((first, second) => first.minZoom - second.minZoom);
}

/** Returns the pixels that a label covers, with the space that it keeps free around itself. */
function getLabelBox(map: L.Map, label: Label): L.Bounds {
  const angle = (label.angleDegrees * Math.PI) / 180;
  const halfLength = (label.name.length * CHARACTER_WIDTH_PX) / 2;
  const margin = LABEL_HEIGHT_PX * (label.isPlace ? 3 : 1);
  const halfSize = L.point(
    Math.abs(Math.cos(angle)) * halfLength + LABEL_HEIGHT_PX,
    Math.abs(Math.sin(angle)) * halfLength + margin,
  );
  const centre = map.project(label.position);
  return L.bounds(centre.subtract(halfSize), centre.add(halfSize));
}

function createLabelMarker(label: Label, colors: LabelColors): L.Marker {
  const element = document.createElement("span");
  element.dataset.mapText = label.name;
  element.ariaHidden = "true";
  // A street's name sits beside the street, clear of its traffic line.
  const offsetPx = label.isPlace ? 0 : -LABEL_HEIGHT_PX;
  Object.assign(element.style, {
    position: "absolute",
    transform: `translate(-50%, -50%) rotate(${label.angleDegrees}deg) translateY(${offsetPx}px)`,
    whiteSpace: "nowrap",
    color: colors.text,
    fontSize: "10px",
    fontWeight: label.isPlace ? "600" : "500",
    letterSpacing: label.isPlace ? "0.5px" : "0",
    textTransform: label.isPlace ? "uppercase" : "none",
    webkitTextStroke: `3px ${colors.halo}`,
    paintOrder: "stroke",
  });
  return L.marker(label.position, {
    icon: L.divIcon({ html: element, className: "", iconSize: [0, 0] }),
    // This pane is above the traffic lines and below the pins.
    pane: "shadowPane",
    interactive: false,
    keyboard: false,
  });
}

/** `placeLabels` fills the layer with the labels that fit whole in the view without overlapping. */
export function createLabelLayer(
  map: L.Map,
  basemap: Basemap,
  colors: LabelColors,
): { layer: L.LayerGroup; placeLabels: () => void } {
  const labels = listLabels(basemap);
  const layer = L.layerGroup();

  function placeLabels(): void {
    const zoom = map.getZoom();
    const viewBox = map.getPixelBounds();
    const takenBoxes: L.Bounds[] = [];
    layer.clearLayers();
    for (const label of labels) {
      const isShownAtZoom = zoom >= label.minZoom && !(label.isPlace && zoom > PLACE_MAX_ZOOM);
      if (!isShownAtZoom) continue;
      const box = getLabelBox(map, label);
      if (!viewBox.contains(box)) continue;
      if (takenBoxes.some((takenBox) => takenBox.intersects(box))) continue;
      takenBoxes.push(box);
      layer.addLayer(createLabelMarker(label, colors));
    }
  }

  return { layer, placeLabels };
}
