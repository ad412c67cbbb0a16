import type { Locator, Page } from "@playwright/test";

const LIGHT_THEME_COLOURS = {
  free: "#22C55E",
  dense: "#EAB308",
  congested: "#EF4444",
  blocked: "#7F1D1D",
  unknown: "#9CA3AF",
};

export class MapScreen {
  private readonly mapView: Locator;

  constructor(page: Page) {
    this.mapView = page.getByRole("group", { name: "Traffic map" });
  }

  getPin(name: string | RegExp): Locator {
    return this.mapView.getByRole("button", { name, exact: true });
  }

  /** Reads the pixels of the canvas that holds the traffic lines, and returns the levels whose colours it has. */
  async listDrawnLevels(): Promise<string[]> {
    const canvas = this.mapView.locator(".leaflet-overlay-pane canvas");
    const colours = await canvas.evaluate((element: HTMLCanvasElement) => {
      const pixels = element
        .getContext("2d")
        ?.getImageData(0, 0, element.width, element.height).data;
      const view = new DataView(pixels?.buffer ?? new ArrayBuffer(0));
      const rgbaValues = new Set<number>();
      for (let offset = 0; offset < view.byteLength; offset += 4)
        rgbaValues.add(view.getUint32(offset));
      return [...rgbaValues].map(
        (value) => `#${value.toString(16).padStart(8, "0").toUpperCase()}`,
      );
    });
    return Object.entries(LIGHT_THEME_COLOURS)
      .filter(([, colour]) => colours.includes(`${colour}FF`))
      .map(([level]) => level);
  }
}
