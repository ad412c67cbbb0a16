import { useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radius, useTheme } from "../../theme";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A pulsing placeholder. Reanimated stops the pulse when the phone asks for reduced motion. */
export function Skeleton({ width = "100%", height, borderRadius = radius.sm }: SkeletonProps) {
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[{ width, height, borderRadius, backgroundColor }, pulseStyle]} />;
}
