/* The layout rules that Leaflet needs. Its own style sheet links images, which Metro cannot load. */
.leaflet-container {
  overflow: hidden;
  user-select: none;
  touch-action: none;
}
.leaflet-grab {
  cursor: grab;
}
.leaflet-pane,
.leaflet-pane > canvas,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}
.leaflet-pane > canvas {
  transform-origin: 0 0;
}
.leaflet-marker-icon:not(.leaflet-interactive) {
  pointer-events: none;
}
.leaflet-tile-pane {
  z-index: 1;
}
.leaflet-overlay-pane {
  z-index: 2;
}
.leaflet-shadow-pane {
  z-index: 3;
}
.leaflet-marker-pane {
  z-index: 4;
}
.leaflet-map-pane {
  z-index: 0;
}

/* As on a phone, the map's text is part of the picture, not of a button that contains the map. */
[data-map-text]::after {
  content: attr(data-map-text);
}
.map-credit {
  position: absolute;
  bottom: 0;
  left: 0;
  padding: 1px 6px;
  border-top-right-radius: 6px;
  font-size: 9px;
}
