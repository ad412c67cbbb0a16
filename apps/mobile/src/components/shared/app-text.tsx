import { Text, type TextProps } from "react-native";

import { MAX_FONT_SCALE, typography, useColor, type ColorName } from "../../theme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({ variant = "body", color = "text", style, ...textProps }: AppTextProps) {
  const colorValue = useColor(color);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colorValue }, style]}
      {...textProps}
    />
  );
}
