import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { useBottomInset } from "../../hooks/use-bottom-inset";
import { spacing } from "../../theme";

/** The scrolling body of a screen that is not a list. */
export function ScreenScroll({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const paddingBottom = spacing.lg + useBottomInset();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
