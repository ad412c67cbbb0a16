import { StyleSheet, View } from "react-native";

import { useTheme, type Tone } from "../../theme";
import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 40 }: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
