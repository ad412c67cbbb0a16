import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { useColor, type ColorName } from "../../theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(MaterialIcons.glyphMap, name);
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control around an icon carries its meaning for screen readers. */
export function Icon({ name, size = 20, color = "text" }: IconProps) {
  return <MaterialIcons name={name} size={size} color={useColor(color)} aria-hidden />;
}
