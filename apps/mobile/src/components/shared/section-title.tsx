import type { StyleProp, TextStyle } from "react-native";

import { AppText } from "./app-text";

export function SectionTitle({ title, style }: { title: string; style?: StyleProp<TextStyle> }) {
  return (
    <AppText variant="label" color="textSecondary" role="heading" style={style}>
      {title}
    </AppText>
  );
}
