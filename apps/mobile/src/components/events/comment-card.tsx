import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Comment } from "../../api/types";
import type { WithPending } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { spacing } from "../../theme";
import { formatDateTime } from "../../utils/format-time";
import { EntryContent } from "../entries/entry-content";
import { AppText } from "../shared/app-text";
import { Avatar } from "../shared/avatar";
import { Card } from "../shared/card";

interface CommentCardProps {
  comment: WithPending<Comment>;
  onDelete?: () => Promise<void>;
}

export function CommentCard({ comment, onDelete }: CommentCardProps): ReactElement {
  const nowMs = useServerNow();

  return (
    <Card style={styles.card}>
      <Avatar name={comment.authorName} variant={comment.authorId === null ? "centre" : "person"} />
      <EntryContent
        entry={comment}
        noun="comment"
        onDelete={onDelete}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(comment.createdAt, nowMs)}
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
});
