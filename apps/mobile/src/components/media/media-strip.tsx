import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import type { MediaItem } from "../../types/media-item";
import { getMediaLabel } from "../../utils/media-label";
import { Touchable } from "../shared/touchable";
import { MediaThumbnail } from "./media-thumbnail";

interface MediaStripProps {
  items: MediaItem[];
  size?: number;
}

/** A record's thumbnails, each of which opens the full-screen viewer. */
export function MediaStrip({ items, size }: MediaStripProps): ReactElement | null {
  const navigation = useNavigation();
  if (items.length === 0) {
    return null;
  }

  return (
    <View style={styles.strip}>
      {items.map((item, index) => (
        <Touchable
          key={item.id}
          aria-label={getMediaLabel(item, index, items.length)}
          onPress={() => navigation.navigate("MediaViewer", { items, initialIndex: index })}
        >
          <MediaThumbnail item={item} size={size} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
