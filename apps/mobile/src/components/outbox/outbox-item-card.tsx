import { type ComponentProps, memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useUploadProgress } from "../../hooks/use-outbox";
import { useIsDeviceConnected } from "../../hooks/use-connection";
import { useOutboxActions } from "../../hooks/use-outbox-actions";
import { useServerNow } from "../../hooks/use-server-time";
import type { OutboxItem } from "../../schemas/outbox-item";
import { spacing } from "../../theme";
import { formatDateTime } from "../../utils/format-time";
import {
  canSendWithoutFailedAttachment,
  findFailedAttachment,
  getFailureReason,
  getProgressMessage,
} from "../../utils/outbox-status";
import { AppText } from "../shared/app-text";
import { Badge } from "../shared/badge";
import { Button } from "../shared/button";
import { Card } from "../shared/card";
import { ProgressBar } from "../shared/progress-bar";
import { OutboxAttachments } from "./outbox-attachments";
import { SubmissionActions } from "./submission-actions";
import { SubmissionHeading } from "./submission-heading";

const COUNTDOWN_INTERVAL_MS = 1000;

const BADGES = {
  queued: { label: "Queued", tone: "gray", icon: "schedule" },
  waiting: { label: "Waiting", tone: "amber", icon: "update" },
  sending: { label: "Sending", tone: "blue", icon: "upload" },
  failed: { label: "Failed", tone: "red", hasDot: true },
} satisfies Record<string, ComponentProps<typeof Badge>>;

interface OutboxItemCardProps {
  item: OutboxItem;
  isWaitingForReport: boolean;
}

export const OutboxItemCard = memo(function OutboxItemCard({
  item,
  isWaitingForReport,
}: OutboxItemCardProps): ReactElement {
  const { payload, state, attachments } = item;
  const { retryItems, sendWithoutAttachment, deleteItem } = useOutboxActions();
  const isDeviceConnected = useIsDeviceConnected();
  const isBackingOff = item.nextAttemptAtMs !== null && isDeviceConnected;
  const nowMs = useServerNow(isBackingOff ? COUNTDOWN_INTERVAL_MS : undefined);
  const uploadProgress = useUploadProgress(item);

  const badge = BADGES[isBackingOff ? "waiting" : state];
  const failureReason = getFailureReason(item);
  const failedAttachment = findFailedAttachment(item);
  const progressMessage = getProgressMessage(item, {
    isDeviceConnected,
    isWaitingForReport,
    nowMs,
  });
  const hasProgressBar =
    attachments.length > 0 && (state === "sending" || (state === "queued" && uploadProgress > 0));
  const canRetry = state !== "sending" && !isWaitingForReport;

  return (
    <Card accent={badge.tone} style={styles.card}>
      <SubmissionHeading
        type={payload.type}
        categoryId={payload.type === "comment" ? null : payload.category}
        text={payload.text}
        time={formatDateTime(item.createdAt, nowMs)}
        badge={<Badge {...badge} />}
      />
      {attachments.length > 0 && <OutboxAttachments attachments={attachments} />}
      <View style={styles.status}>
        {hasProgressBar && <ProgressBar fraction={uploadProgress} label="Upload progress" />}
        {failureReason && (
          <AppText variant="subtitle" color={state === "failed" ? "red" : "amber"}>
            {failureReason}
          </AppText>
        )}
        {progressMessage !== "" && (
          <AppText variant="caption" color="textSecondary">
            {progressMessage}
          </AppText>
        )}
      </View>
      {failedAttachment && canSendWithoutFailedAttachment(item) && (
        <Button
          label={`Send without this ${failedAttachment.kind}`}
          icon="send"
          size="small"
          variant={state === "failed" ? "primary" : "secondary"}
          onPress={() => void sendWithoutAttachment(item, failedAttachment)}
        />
      )}
      <SubmissionActions
        mainAction={
          canRetry ? { label: "Retry", icon: "refresh", onPress: () => retryItems([item]) } : null
        }
        text={payload.text}
        onDelete={() => void deleteItem(item)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  status: { gap: spacing.xs + 2 },
});
