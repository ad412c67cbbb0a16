import { type ReactElement, useRef, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from "react-native";

import { createThemedStyles, radius, spacing } from "../../theme";
import type { MediaItem } from "../../types/media-item";
import { getMediaLabel } from "../../utils/media-label";
import type { Size } from "../../utils/zoom";
import { Touchable } from "../shared/touchable";
import { MediaPage } from "./media-page";
import { MediaThumbnail } from "./media-thumbnail";

const THUMBNAIL_SIZE = 48;
const SELECTION_BORDER_WIDTH = 2;

interface MediaPagerProps {
  items: MediaItem[];
  activeIndex: number;
  onActiveIndexChange: (index: number) => void;
}

/** Pages through `items` by swipe, or by the thumbnails below for those who cannot swipe. */
export function MediaPager({
  items,
  activeIndex,
  onActiveIndexChange,
}: MediaPagerProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [zoomedIds, setZoomedIds] = useState<Record<string, boolean>>({});
  const isActiveItemZoomed = items.some(
    (item, index) => index === activeIndex && zoomedIds[item.id],
  );

  function showPage(index: number): void {
    onActiveIndexChange(index);
    scrollViewRef.current?.scrollTo({ x: index * viewport.width, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width);
    if (items[index]) {
      onActiveIndexChange(index);
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        horizontal
        pagingEnabled
        scrollEnabled={!isActiveItemZoomed}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        onContentSizeChange={() => showPage(activeIndex)}
        onScroll={handleScroll}
        style={styles.pages}
      >
        {items.map((item, index) => (
          <MediaPage
            key={item.id}
            item={item}
            label={getMediaLabel(item, index, items.length)}
            viewport={viewport}
            isActive={index === activeIndex}
            isZoomed={zoomedIds[item.id] ?? false}
            onZoomChange={(isZoomed) => setZoomedIds((ids) => ({ ...ids, [item.id]: isZoomed }))}
          />
        ))}
      </ScrollView>
      {items.length > 1 && (
        <View role="tablist" style={styles.thumbnails}>
          {items.map((item, index) => (
            <Touchable
              key={item.id}
              role="tab"
              aria-label={getMediaLabel(item, index, items.length)}
              aria-selected={index === activeIndex}
              onPress={() => showPage(index)}
              style={[styles.thumbnail, index === activeIndex && styles.activeThumbnail]}
            >
              <MediaThumbnail item={item} size={THUMBNAIL_SIZE} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pages: { flex: 1 },
  thumbnails: { flexDirection: "row", justifyContent: "center", paddingVertical: spacing.md },
  thumbnail: {
    padding: SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderRadius: radius.md,
    borderColor: theme.colors.viewer,
  },
  activeThumbnail: { borderColor: theme.colors.onHeader },
}));
