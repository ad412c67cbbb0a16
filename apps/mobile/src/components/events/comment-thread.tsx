import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Comment } from "../../api/types";
import type { ListResult } from "../../hooks/list-result";
import { useDeleteComment } from "../../hooks/use-comments";
import { mergePending, type WithPending } from "../../hooks/use-pending";
import { radius, spacing } from "../../theme";
import { sortNewestFirst } from "../../utils/timeline";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { Icon } from "../shared/icon";
import { Notice } from "../shared/notice";
import { SectionTitle } from "../shared/section-title";
import { Skeleton } from "../shared/skeleton";
import { CommentCard } from "./comment-card";

interface CommentThreadProps {
  list: ListResult<Comment>;
  pendingComments: WithPending<Comment>[];
  /** The event's own count, which also covers comments that are not loaded. */
  storedCount: number;
}

function ThreadStatus({ list }: { list: ListResult<Comment> }): ReactElement | null {
  const action = { label: "Retry", onPress: list.refresh };

  switch (list.status) {
    case "loading":
      return (
        <View accessible role="progressbar" aria-label="Loading comments">
          <Skeleton height={72} borderRadius={radius.md} />
        </View>
      );
    case "offline":
      return (
        <Notice
          tone="gray"
          icon="cloud-off"
          message="Comments will load when you are back online."
        />
      );
    case "error":
      return (
        <Notice
          tone="red"
          icon="error-outline"
          message="Comments could not be loaded."
          action={action}
        />
      );
    case "ready":
      return list.hasMore ? (
        <Button
          variant="link"
          label="Show earlier comments"
          isLoading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      ) : null;
  }
}

/** An event's comments, oldest first. */
export function CommentThread({
  list,
  pendingComments,
  storedCount,
}: CommentThreadProps): ReactElement {
  const { mutateAsync: deleteComment } = useDeleteComment();
  const comments = sortNewestFirst(mergePending(list.items, pendingComments)).reverse();
  const isComplete = list.status === "ready" && !list.hasMore;
  const count = isComplete ? comments.length : storedCount + pendingComments.length;

  return (
    <View style={styles.thread}>
      <SectionTitle title={count > 0 ? `Comments · ${count}` : "Comments"} />
      {storedCount > 0 && <ThreadStatus list={list} />}
      {count === 0 && comments.length === 0 && (
        <View style={styles.empty}>
          <Icon name="forum" size={28} color="textSecondary" />
          <AppText variant="subtitle" color="textSecondary">
            No comments yet.
          </AppText>
        </View>
      )}
      {comments.map((comment) => {
        const storedComment = list.items.find(({ id }) => id === comment.id);
        return (
          <CommentCard
            key={comment.id}
            comment={comment}
            onDelete={storedComment && (() => deleteComment(storedComment))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: 10, marginTop: spacing.xs },
  empty: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
});
