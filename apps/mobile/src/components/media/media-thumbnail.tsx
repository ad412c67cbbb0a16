import { Image } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type MediaLoad, useMediaLoad } from "../../hooks/use-media-load";
import { createThemedStyles, radius } from "../../theme";
import type { MediaItem } from "../../types/media-item";
import { formatVideoDuration } from "../../utils/format-time";
import { AppText } from "../shared/app-text";
import { Icon, type IconName } from "../shared/icon";

const FADE_DURATION_MS = 150;
const VIDEO_MARK_HEIGHT = 18;

const PLACEHOLDER_ICONS: Record<MediaLoad["status"], IconName | null> = {
  loading: "image",
  ready: null,
  failed: "broken-image",
  offline: "cloud-off",
};

interface MediaThumbnailProps {
  item: MediaItem;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the accessible name. Key it by `item.id`. */
export function MediaThumbnail({ item, size = 64, style }: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  const { source, status, onLoad, onError } = useMediaLoad(item, "thumbnail");
  const isVideo = item.kind === "video";
  const placeholderIcon = isVideo && status === "loading" ? "videocam" : PLACEHOLDER_ICONS[status];

  return (
    <View
      aria-hidden
      style={[styles.tile, isVideo && styles.videoTile, { width: size, height: size }, style]}
    >
      {placeholderIcon && <Icon name={placeholderIcon} size={24} color="onPrimary" />}
      {source && (
        <Image
          source={source}
          contentFit="cover"
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && (
        <View style={styles.videoMark}>
          <Icon name="play-arrow" size={14} color="onPrimary" />
          {item.durationSec !== null && (
            <AppText
              variant="micro"
              color="onPrimary"
              allowFontScaling={false}
              style={styles.duration}
            >
              {formatVideoDuration(item.durationSec)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.sm,
    backgroundColor: theme.colors.mediaPlaceholder,
  },
  videoTile: { paddingBottom: VIDEO_MARK_HEIGHT },
  videoMark: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    height: VIDEO_MARK_HEIGHT,
    backgroundColor: theme.colors.scrim,
  },
  duration: { paddingRight: 2, fontSize: 11 },
}));
