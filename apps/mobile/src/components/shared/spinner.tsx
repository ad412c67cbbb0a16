import { ActivityIndicator, View, type StyleProp, type ViewStyle } from "react-native";

import { useColor, type ColorName } from "../../theme";

interface SpinnerProps {
  label: string;
  size?: "small" | "large";
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A spinner that screen readers name. `ActivityIndicator` itself ignores `aria-label`. */
export function Spinner({ label, size, color = "link", style }: SpinnerProps) {
  return (
    <View accessible role="progressbar" aria-label={label} style={style}>
      <ActivityIndicator aria-hidden size={size} color={useColor(color)} />
    </View>
  );
}
