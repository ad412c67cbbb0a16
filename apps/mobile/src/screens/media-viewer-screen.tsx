import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MediaPager } from "../components/media/media-pager";
import { AppText } from "../components/shared/app-text";
import { IconButton } from "../components/shared/icon-button";
import type { RootScreenProps } from "../navigation/types";
import { createThemedStyles, spacing, TOUCH_TARGET } from "../theme";

export function MediaViewerScreen({
  navigation,
  route,
}: RootScreenProps<"MediaViewer">): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { items, initialIndex } = route.params;
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const kindLabel = items[activeIndex]?.kind === "video" ? "Video" : "Photo";

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" color="onHeader" onPress={navigation.goBack} />
        <AppText role="heading" variant="heading" color="onHeader" style={styles.title}>
          {items.length > 1 ? `${activeIndex + 1} of ${items.length}` : kindLabel}
        </AppText>
      </View>
      <MediaPager items={items} activeIndex={activeIndex} onActiveIndexChange={setActiveIndex} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.viewer },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, marginRight: TOUCH_TARGET, textAlign: "center" },
}));
