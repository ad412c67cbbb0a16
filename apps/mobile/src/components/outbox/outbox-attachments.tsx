import type { ReactElement } from "react";
import { View } from "react-native";

import type { OutboxAttachment } from "../../schemas/outbox-item";
import { createThemedStyles, radius, spacing } from "../../theme";
import { getMediaLabel } from "../../utils/media-label";
import { toMediaItem } from "../../services/media-preparation";
import { MediaThumbnail } from "../media/media-thumbnail";
import { Icon } from "../shared/icon";

export const THUMBNAIL_SIZE = 56;

const STATE_LABELS: Record<OutboxAttachment["uploadState"], string> = {
  pending: "not sent yet",
  uploaded: "sent",
  failed: "failed",
};

/** An item's thumbnails, marked where a file has arrived or failed. */
export function OutboxAttachments({
  attachments,
}: {
  attachments: OutboxAttachment[];
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {attachments.map((attachment, index) => {
        const { id, uploadState } = attachment;
        const label = getMediaLabel(attachment, index, attachments.length);
        return (
          <View
            key={id}
            accessible
            role="img"
            aria-label={`${label}, ${STATE_LABELS[uploadState]}`}
          >
            <MediaThumbnail item={toMediaItem(attachment)} size={THUMBNAIL_SIZE} />
            {uploadState === "failed" && <View style={styles.failedOutline} />}
            {uploadState !== "pending" && (
              <View style={styles.mark}>
                {uploadState === "failed" ? (
                  <Icon name="error" size={18} color="red" />
                ) : (
                  <Icon name="check-circle" size={18} color="green" />
                )}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  failedOutline: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: tones.red.accent,
  },
  mark: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
