import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles, radius, useTheme, type Tone } from "../../theme";
import { Touchable } from "./touchable";

export const CARD_PADDING = 14;

interface CardProps {
  children: ReactNode;
  /** The tone of the left border. */
  accent?: Tone;
  onPress?: () => void;
  /** Makes screen readers read the card as this one sentence. */
  accessibilityLabel?: string;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  accent,
  onPress,
  accessibilityLabel,
  isPadded = true,
  style,
}: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    accent && { borderLeftWidth: 4, borderLeftColor: tones[accent].accent },
    style,
  ];

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  if (accessibilityLabel) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.md, boxShadow: shadows.card },
  padded: { padding: CARD_PADDING },
}));
