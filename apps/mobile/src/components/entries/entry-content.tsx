import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Coordinate } from "../../adapters/types";
import type { Comment, LogEntry } from "../../api/types";
import { useCollapsedText } from "../../hooks/use-collapsed-text";
import type { WithPending } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { useSession } from "../../hooks/use-session";
import { spacing } from "../../theme";
import { formatTimeAgo } from "../../utils/format-time";
import { formatMediaCounts } from "../../utils/media-label";
import { buildSpokenLabel, formatReceiptTime, isReceivedLate } from "../../utils/record-text";
import { MediaStrip } from "../media/media-strip";
import { AppText } from "../shared/app-text";
import { SplitRow } from "../shared/split-row";
import { DeleteEntryAction, type EntryNoun } from "./delete-entry-action";
import { EntryPosition } from "./entry-position";
import { InlineAction } from "./inline-action";
import { PendingStatus } from "./pending-status";

interface EntryContentProps {
  entry: WithPending<Comment> | WithPending<LogEntry>;
  noun: EntryNoun;
  categoryLabel?: string;
  /** Drawn opposite the author's name. */
  trailing: ReactNode;
  position?: Coordinate;
  /** Omitted where nothing can be deleted, as for an unsent entry or a closed crisis. */
  onDelete?: () => Promise<void>;
}

/** What comments, log entries and crisis entries have in common: author, text, media and deletion. */
export function EntryContent({
  entry,
  noun,
  categoryLabel,
  trailing,
  position,
  onDelete,
}: EntryContentProps): ReactElement {
  const nowMs = useServerNow();
  const { user } = useSession();
  const { numberOfLines, toggle } = useCollapsedText(entry.text);

  const isOwn = entry.authorId === user?.id;
  const authorName = isOwn ? "You" : entry.authorName;
  const deletableUntil = isOwn ? entry.deletableUntil : null;
  const spokenLabel = buildSpokenLabel([
    authorName,
    formatTimeAgo(entry.createdAt, nowMs),
    categoryLabel,
    entry.text,
    formatMediaCounts(entry.media),
  ]);

  return (
    <View style={styles.content}>
      <View accessible role="group" aria-label={spokenLabel} style={styles.message}>
        <SplitRow>
          <AppText variant="bodyStrong" style={styles.author}>
            {authorName}
          </AppText>
          {trailing}
        </SplitRow>
        {entry.text !== "" && <AppText numberOfLines={numberOfLines}>{entry.text}</AppText>}
      </View>
      {toggle && <InlineAction {...toggle} />}
      <MediaStrip items={entry.media} />
      {entry.authorId !== null && isReceivedLate(entry) && (
        <AppText variant="caption" color="textSecondary">
          Received {formatReceiptTime(entry, nowMs)}
        </AppText>
      )}
      {position && <EntryPosition coordinate={position} />}
      {entry.pending && <PendingStatus state={entry.pending} />}
      {onDelete && deletableUntil !== null && Date.parse(deletableUntil) > nowMs && (
        <View style={position && styles.belowPosition}>
          <DeleteEntryAction
            key={entry.id}
            noun={noun}
            deletableUntil={deletableUntil}
            onDelete={onDelete}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  message: { gap: spacing.xs },
  // Keeps the two touch targets from overlapping.
  belowPosition: { marginTop: spacing.lg },
  author: { flexShrink: 1 },
});
