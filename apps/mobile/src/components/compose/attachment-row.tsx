import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import type { Attachments } from "../../hooks/use-attachments";
import { toMediaItem } from "../../services/media-preparation";
import { createThemedStyles, radius, spacing, TOUCH_TARGET, useTheme } from "../../theme";
import { getMediaLabel } from "../../utils/media-label";
import { MediaThumbnail } from "../media/media-thumbnail";
import { AppText } from "../shared/app-text";
import { Icon } from "../shared/icon";
import { Touchable } from "../shared/touchable";

const TILE_HEIGHT = 76;

/** The attached media, followed by the media that is still being compressed. */
export function AttachmentRow({ media }: { media: Attachments }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { attachments, pickedMedia } = media;
  const items = attachments.map(toMediaItem);
  if (attachments.length + pickedMedia.length === 0) return null;

  return (
    <View style={styles.row}>
      {attachments.map((attachment, index) => (
        <View key={attachment.id} style={styles.cell}>
          <Touchable
            aria-label={getMediaLabel(attachment, index, items.length)}
            onPress={() => navigation.navigate("MediaViewer", { items, initialIndex: index })}
          >
            <MediaThumbnail item={toMediaItem(attachment)} style={styles.tile} />
          </Touchable>
          <RemoveButton
            label={`Remove ${attachment.kind} ${index + 1}`}
            onPress={() => media.removeAttachment(attachment)}
          />
        </View>
      ))}
      {pickedMedia.map(({ id, kind }, index) => (
        <View key={id} style={styles.cell}>
          <PreparingTile label={`Preparing ${kind}`} fraction={media.compressionFractions[id]} />
          <RemoveButton
            label={`Remove ${kind} ${items.length + index + 1}`}
            onPress={() => media.cancelPickedMedia(id)}
          />
        </View>
      ))}
    </View>
  );
}

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.removeTarget}>
      <View style={styles.removeDisc}>
        <Icon name="close" size={16} color="onPrimary" />
      </View>
    </Touchable>
  );
}

function PreparingTile({ label, fraction }: { label: string; fraction?: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.tile, styles.preparingTile]}
    >
      <ActivityIndicator color={colors.onPrimary} aria-hidden />
      {percent !== undefined && (
        <AppText variant="micro" color="onPrimary">
          {percent}%
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  // Up to four tiles take a quarter of the row each, and five share it.
  cell: { flexGrow: 1, flexBasis: "20%", maxWidth: "25%", padding: spacing.xs },
  tile: { width: "100%", height: TILE_HEIGHT, borderRadius: radius.md },
  preparingTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingTop: spacing.md,
    backgroundColor: colors.mediaPlaceholder,
  },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "flex-end",
    padding: spacing.sm,
  },
  removeDisc: {
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.header,
  },
}));
