const MAX_SCALE = 5;

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by a translation of `x` and `y` points. */
interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the largest size with the aspect ratio of `content` that fits in `viewport`. */
export function getContainedSize(content: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / content.width, viewport.height / content.height);
  return { width: content.width * ratio, height: content.height * ratio };
}

/** Translates by `offset`, as far as the edges of the scaled `content` allow. */
export function panZoom(zoom: Zoom, offset: Point, content: Size, viewport: Size): Zoom {
  "worklet";
  const limitX = Math.max(0, (content.width * zoom.scale - viewport.width) / 2);
  const limitY = Math.max(0, (content.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, -limitX, limitX),
    y: clampValue(zoom.y + offset.y, -limitY, limitY),
  };
}

/** Multiplies the scale by `factor`, keeping the content under the viewport's `focus` point still. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  content: Size,
  viewport: Size,
): Zoom {
  "worklet";
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x - (focus.x - viewport.width / 2)) * growth,
    y: (zoom.y - (focus.y - viewport.height / 2)) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, offset, content, viewport);
}
