import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MediaItem } from "../../types/media-item";
import { getMediaLabel } from "../../utils/media-label";
import { Touchable } from "../shared/touchable";
import { MediaThumbnail } from "./media-thumbnail";

/** More items than this are drawn smaller, so that five fit on one line of most phones. */
const MAX_FULL_SIZE_COUNT = 3;
const COMPACT_SCALE = 0.75;

interface MediaStripProps {
  items: MediaItem[];
  size?: number;
}

/** A record's thumbnails, each of which opens the full-screen viewer. */
export function MediaStrip({ items, size = 64 }: MediaStripProps): ReactElement | null {
  const navigation = useNavigation();
  if (items.length === 0) {
    return null;
  }

  const thumbnailSize = items.length > MAX_FULL_SIZE_COUNT ? size * COMPACT_SCALE : size;
  return (
    <View style={styles.strip}>
      {items.map((item, index) => (
        <Touchable
          key={item.id}
          aria-label={getMediaLabel(item, index, items.length)}
          onPress={() => navigation.navigate("MediaViewer", { items, initialIndex: index })}
        >
          <MediaThumbnail item={item} size={thumbnailSize} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
