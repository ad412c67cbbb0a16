import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { MediaSource, PickedMedia } from "../../adapters/types";
import { useAttachments } from "../../hooks/use-attachments";
import { useConfig } from "../../hooks/use-config";
import type { DraftAutosave } from "../../hooks/use-draft-autosave";
import { useMediaPermissions } from "../../hooks/use-media-permissions";
import { useAdapters } from "../../hooks/use-services";
import type { DraftValues } from "../../schemas/draft";
import { toMediaItem } from "../../services/media-preparation";
import { radius, spacing } from "../../theme";
import { getMediaLabel } from "../../utils/media-label";
import { MediaThumbnail } from "../media/media-thumbnail";
import { AppText } from "../shared/app-text";
import { Notice } from "../shared/notice";
import { Touchable } from "../shared/touchable";
import { PreparingTile, RemoveButton, SourceTile, TILE_HEIGHT } from "./attachment-tiles";
import { FieldError } from "./field-error";

interface AttachmentsFieldProps extends Pick<DraftAutosave, "runPicker"> {
  submissionId: string;
}

function getDeniedMessage(hasCamera: boolean, hasLibrary: boolean): string | null {
  if (hasCamera) return hasLibrary ? null : "Photo library access is off. You can use the camera.";
  if (hasLibrary) return "Camera access is off. You can add from your library.";
  return "Camera and photo library access are off. You can still send text.";
}

export function AttachmentsField({ submissionId, runPicker }: AttachmentsFieldProps): ReactElement {
  const navigation = useNavigation();
  const { mediaPicker, dialogs } = useAdapters();
  const { maxMediaCount, maxVideoSeconds } = useConfig().limits;
  const { errors } = useFormState<DraftValues>({ name: "attachments" });
  const { permissions, requestAccess } = useMediaPermissions();
  const media = useAttachments(submissionId);

  const items = media.attachments.map(toMediaItem);
  const hasRoom = media.remainingCount > 0;
  const hasCamera = permissions.camera !== "denied";
  const hasLibrary = permissions.library !== "denied";
  const deniedMessage = getDeniedMessage(hasCamera, hasLibrary);
  const hasTiles = hasCamera || hasLibrary || media.remainingCount < maxMediaCount;

  function openSource(source: MediaSource, openPicker: () => Promise<PickedMedia[]>): void {
    void media.addMedia(async () => ((await requestAccess(source)) ? runPicker(openPicker) : []));
  }

  function openCamera(kind: PickedMedia["kind"]): void {
    openSource("camera", () => mediaPicker.captureMedia(kind, maxVideoSeconds));
  }

  function openLibrary(): void {
    openSource("library", () => mediaPicker.pickFromLibrary(media.remainingCount));
  }

  return (
    <View style={styles.field}>
      {media.refusalMessage && <Notice tone="red" message={media.refusalMessage} />}
      {hasTiles && (
        <>
          <View style={styles.grid}>
            {media.attachments.map((attachment, index) => (
              <View key={attachment.id} style={styles.cell}>
                <Touchable
                  aria-label={getMediaLabel(attachment, index, items.length)}
                  onPress={() => navigation.navigate("MediaViewer", { items, initialIndex: index })}
                >
                  <MediaThumbnail item={toMediaItem(attachment)} style={styles.thumbnail} />
                </Touchable>
                <RemoveButton
                  label={`Remove ${attachment.kind} ${index + 1}`}
                  onPress={() => media.removeAttachment(attachment)}
                />
              </View>
            ))}
            {media.pickedMedia.map(({ id, kind }, index) => (
              <View key={id} style={styles.cell}>
                <PreparingTile
                  label={`Preparing ${kind}`}
                  fraction={media.compressionFractions[id]}
                />
                <RemoveButton
                  label={`Remove ${kind} ${items.length + index + 1}`}
                  onPress={() => media.cancelPickedMedia(id)}
                />
              </View>
            ))}
            {hasRoom && hasCamera && (
              <>
                <View style={[styles.cell, styles.sourceCell]}>
                  <SourceTile
                    icon="photo-camera"
                    label="Camera"
                    onPress={() => openCamera("photo")}
                  />
                </View>
                <View style={[styles.cell, styles.sourceCell]}>
                  <SourceTile icon="videocam" label="Video" onPress={() => openCamera("video")} />
                </View>
              </>
            )}
            {hasRoom && hasLibrary && (
              <View style={[styles.cell, styles.sourceCell]}>
                <SourceTile icon="photo-library" label="Library" onPress={openLibrary} />
              </View>
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {maxMediaCount - media.remainingCount} of {maxMediaCount} ·{" "}
            {hasRoom ? `videos up to ${maxVideoSeconds} s` : "remove one to add another"}
          </AppText>
        </>
      )}
      <FieldError message={errors.attachments?.message} />
      {deniedMessage && (
        <Notice
          tone="gray"
          icon="no-photography"
          message={deniedMessage}
          action={{ label: "Settings", onPress: () => void dialogs.openSystemSettings() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "25%", padding: spacing.xs },
  sourceCell: { flexGrow: 1 },
  thumbnail: { width: "100%", height: TILE_HEIGHT, borderRadius: radius.md },
});
