import type L from "leaflet";

const LONG_PRESS_MS = 500;

interface PressHandlers {
  onPress: (position: L.LatLng) => void;
  onLongPress: (position: L.LatLng) => void;
}

/** Leaflet has no long press for a mouse. Returns a function that stops listening. */
export function listenForPresses(map: L.Map, handlers: PressHandlers): () => void {
  const container = map.getContainer();
  const listeners = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function cancelLongPress(): void {
    clearTimeout(timer);
  }

  function startLongPress(event: PointerEvent): void {
    cancelLongPress();
    wasLongPress = false;
    if (!event.isPrimary) return;
    timer = setTimeout(() => {
      wasLongPress = true;
      handlers.onLongPress(map.mouseEventToLatLng(event));
    }, LONG_PRESS_MS);
  }

  function handleClick(event: L.LeafletMouseEvent): void {
    if (!wasLongPress) handlers.onPress(event.latlng);
  }

  const options = { signal: listeners.signal };
  container.addEventListener("pointerdown", startLongPress, options);
  container.addEventListener("contextmenu", (event) => event.preventDefault(), options);
  window.addEventListener("pointerup", cancelLongPress, options);
  window.addEventListener("pointercancel", cancelLongPress, options);
  const mapListeners = { movestart: cancelLongPress, click: handleClick };
  map.on(mapListeners);

  return () => {
    cancelLongPress();
    listeners.abort();
    map.off(mapListeners);
  };
}
