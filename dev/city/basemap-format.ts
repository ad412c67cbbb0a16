export type Position = [lat: number, lng: number];
export type Line = Position[];

/** The outer ring, then the holes. Polygons of neighbouring tiles overlap, so fill them opaque. */
export type Polygon = Line[];

export interface StreetLabel {
  name: string;
  position: Position;
  /** Clockwise from east, between -90 and 90, as CSS `rotate()` takes it. */
  angleDegrees: number;
  isMain: boolean;
}

export interface PlaceLabel {
  name: string;
  position: Position;
  kind: "city" | "neighbourhood";
}

/** The content of the preview's `basemap.json`. */
export interface Basemap {
  attribution: string;
  bounds: [southWest: Position, northEast: Position];
  water: Polygon[];
  parks: Polygon[];
  streets: Record<"motorway" | "main" | "secondary" | "local", Line[]>;
  streetLabels: StreetLabel[];
  places: PlaceLabel[];
}
