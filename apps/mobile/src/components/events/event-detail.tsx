import { type ReactElement, useRef, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

import type { TrafficEvent } from "../../api/types";
import { useComments } from "../../hooks/use-comments";
import { usePendingComments, type WithPending } from "../../hooks/use-pending";
import { spacing, useTheme } from "../../theme";
import { TOAST_CLEARANCE } from "../shared/toast";
import { CommentThread } from "./comment-thread";
import { EventMap } from "./event-map";
import { EventNotice } from "./event-notice";
import { EventOverview } from "./event-overview";

interface EventDetailProps {
  event: WithPending<TrafficEvent>;
  onRefresh: () => void;
  onOpenMap: () => void;
}

export function EventDetail({ event, onRefresh, onOpenMap }: EventDetailProps): ReactElement {
  const theme = useTheme();
  const comments = useComments(event.id, { isEnabled: !event.pending });
  const pendingComments = usePendingComments(event.id);
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedCommentIdRef = useRef(pendingComments[0]?.id);

  // The toast that confirms a new comment must not cover it.
  const [hasCommented, setHasCommented] = useState(false);
  if (!hasCommented && pendingComments.length > 0) setHasCommented(true);

  function revealNewComment(): void {
    const newestId = pendingComments[0]?.id;
    if (newestId !== undefined && newestId !== revealedCommentIdRef.current) {
      revealedCommentIdRef.current = newestId;
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function refreshAll(): void {
    onRefresh();
    comments.refresh();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealNewComment}
      refreshControl={
        <RefreshControl
          refreshing={comments.isRefreshing}
          onRefresh={refreshAll}
          tintColor={theme.colors.textSecondary}
        />
      }
    >
      <EventMap event={event} onOpenMap={onOpenMap} />
      <View style={[styles.content, hasCommented && styles.aboveToast]}>
        <EventNotice event={event} />
        <EventOverview event={event} />
        <CommentThread
          list={comments}
          pendingComments={pendingComments}
          storedCount={event.commentCount}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  aboveToast: { paddingBottom: TOAST_CLEARANCE },
});
