import { useMemo } from "react";

import type { Comment } from "../api/types";
import { defineComments } from "../services/sync/collections";
import type { ListResult } from "./list-result";
import { useDeleteEntry, useThread, type DeleteMutation } from "./use-entries";

/** Newest first. Pass `isEnabled: false` for a report that the server does not have yet. */
export function useComments(
  eventId: string,
  options?: { isEnabled?: boolean },
): ListResult<Comment> {
  const definition = useMemo(() => defineComments(eventId), [eventId]);
  return useThread(definition, options);
}

export function useDeleteComment(): DeleteMutation<Comment> {
  return useDeleteEntry<Comment>(
    (comment) => defineComments(comment.eventId),
    (api, comment) => api.deleteComment(comment.eventId, comment.id),
  );
}
