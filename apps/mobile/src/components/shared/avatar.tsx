import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";

interface AvatarProps {
  name: string;
  size?: number;
  /** "centre" stands for the control room, and shows an icon in place of initials. */
  variant?: "person" | "header" | "centre";
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? "").join("");
}

export function Avatar({ name, size = 32, variant = "person" }: AvatarProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = variant === "person" ? tones.blue.fill : colors.headerControl;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {variant === "centre" ? (
        <Icon name="desktop-windows" size={size / 2} color="onHeader" />
      ) : (
        <AppText
          variant="heading"
          color={variant === "person" ? "blue" : "onHeader"}
          allowFontScaling={false}
          style={{ fontSize: size * 0.375, lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
