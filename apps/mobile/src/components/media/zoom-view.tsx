import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { INITIAL_ZOOM, panZoom, scaleZoom, type Size } from "../../utils/zoom";

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 16;

interface ZoomViewProps {
  viewport: Size;
  /** The size of the visible content at scale 1, which limits panning. */
  content: Size;
  /** Panning is on only while zoomed, so that a swipe otherwise reaches the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Adds pinch, double-tap and pan gestures to its children. */
export function ZoomView({
  viewport,
  content,
  isZoomed,
  onZoomChange,
  children,
}: ZoomViewProps): ReactElement {
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange((event) => {
      const focus = { x: event.focalX, y: event.focalY };
      zoom.set(scaleZoom(zoom.get(), event.scaleChange, focus, content, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => {
      zoom.set(panZoom(zoom.get(), { x: event.changeX, y: event.changeY }, content, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart((event) => {
      const target = isZoomed
        ? INITIAL_ZOOM
        : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, event, content, viewport);
      zoom.set(withTiming({ ...target }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? "none" : "pan-x"}
    >
      <View collapsable={false} style={viewport}>
        <Animated.View style={[viewport, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
