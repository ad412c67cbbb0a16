import { Image } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type MediaLoad, useMediaLoad } from "../../hooks/use-media-load";
import { createThemedStyles, radius, spacing } from "../../theme";
import type { MediaItem } from "../../types/media-item";
import { formatVideoDuration } from "../../utils/format-time";
import { AppText } from "../shared/app-text";
import { Icon, type IconName } from "../shared/icon";

const FADE_DURATION_MS = 150;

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
  const placeholderIcon = isVideo ? null : PLACEHOLDER_ICONS[status];

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }, style]}>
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
          <Icon name="play-arrow" size={16} color="onPrimary" />
          {item.durationSec !== null && (
            <AppText variant="micro" color="onPrimary" maxFontSizeMultiplier={1}>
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
  videoMark: {
    position: "absolute",
    bottom: spacing.xs,
    left: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 1,
    paddingLeft: 1,
    paddingRight: 5,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.scrim,
  },
}));
