import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import type { MediaSource, PickedMedia } from "../../adapters/types";
import { useAttachments } from "../../hooks/use-attachments";
import { useConfig } from "../../hooks/use-config";
import type { DraftAutosave } from "../../hooks/use-draft-autosave";
import { useMediaPermissions } from "../../hooks/use-media-permissions";
import { useAdapters } from "../../hooks/use-services";
import type { DraftValues } from "../../schemas/draft";
import { createThemedStyles, radius, spacing } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon, type IconName } from "../shared/icon";
import { Notice } from "../shared/notice";
import { Touchable } from "../shared/touchable";
import { AttachmentRow } from "./attachment-row";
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
  const styles = useStyles();
  const { mediaPicker, dialogs } = useAdapters();
  const { maxMediaCount, maxVideoSeconds } = useConfig().limits;
  const { errors } = useFormState<DraftValues>({ name: "attachments" });
  const { permissions, requestAccess } = useMediaPermissions();
  const media = useAttachments(submissionId);

  const hasCamera = permissions.camera !== "denied";
  const hasLibrary = permissions.library !== "denied";
  const deniedMessage = getDeniedMessage(hasCamera, hasLibrary);
  const isFull = media.remainingCount <= 0;
  const countLabel = `${maxMediaCount - media.remainingCount} of ${maxMediaCount}`;
  const hint = isFull ? "remove one to add another" : `videos up to ${maxVideoSeconds} s`;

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
      {media.refusalMessages.map((message) => (
        <Notice key={message} tone="red" message={message} />
      ))}
      <AttachmentRow media={media} />
      {!isFull && (hasCamera || hasLibrary) && (
        <View style={styles.sources}>
          {hasCamera && (
            <>
              <SourceButton
                icon="photo-camera"
                label="Camera"
                onPress={() => openCamera("photo")}
              />
              <SourceButton icon="videocam" label="Video" onPress={() => openCamera("video")} />
            </>
          )}
          {hasLibrary && (
            <SourceButton icon="photo-library" label="Library" onPress={openLibrary} />
          )}
        </View>
      )}
      {(hasCamera || hasLibrary) && (
        <AppText variant="caption" color="textSecondary">{`${countLabel} · ${hint}`}</AppText>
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

interface SourceButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function SourceButton({ icon, label, onPress }: SourceButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.sourceButton}>
      <Icon name={icon} color="link" />
      <AppText variant="label" color="link">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  field: { gap: spacing.sm },
  sources: { flexDirection: "row", gap: spacing.sm },
  sourceButton: {
    flex: 1,
    // With large text, the label wraps under the icon.
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs + 2,
    minHeight: 52,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: tones.gray.accent,
  },
}));
