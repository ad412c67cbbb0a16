import type { ReactElement } from "react";

import { useOnlineAction } from "../../hooks/use-online-action";
import { useServerNow } from "../../hooks/use-server-time";
import { showToast } from "../shared/toast";
import { InlineAction } from "./inline-action";

const COUNTDOWN_INTERVAL_MS = 1_000;

const NOUN_TITLES = { comment: "Comment", entry: "Entry" };

export type EntryNoun = keyof typeof NOUN_TITLES;

interface DeleteEntryActionProps {
  noun: EntryNoun;
  deletableUntil: string;
  onDelete: () => Promise<void>;
}

function formatTimeLeft(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1_000);
  return seconds < 60 ? `${seconds} s left` : `${Math.round(seconds / 60)} min left`;
}

/** Offers deletion until `deletableUntil`, counting down in server time. */
export function DeleteEntryAction({
  noun,
  deletableUntil,
  onDelete,
}: DeleteEntryActionProps): ReactElement | null {
  const { runAction, isRunning } = useOnlineAction();
  const remainingMs = Date.parse(deletableUntil) - useServerNow(COUNTDOWN_INTERVAL_MS);
  if (remainingMs <= 0) {
    return null;
  }

  async function requestDeletion(): Promise<void> {
    const isDeleted = await runAction({
      confirmation: {
        title: `Delete this ${noun}?`,
        message: "It will be removed for everyone, with its photos and videos.",
        confirmLabel: "Delete",
        cancelLabel: "Keep",
        isDestructive: true,
      },
      offlineMessage: `You need a connection to delete this ${noun}.`,
      failureTitle: `${NOUN_TITLES[noun]} not deleted`,
      perform: onDelete,
    });
    if (isDeleted) {
      showToast({ message: `${NOUN_TITLES[noun]} deleted`, tone: "success" });
    }
  }

  const timeLeft = formatTimeLeft(remainingMs);
  return (
    <InlineAction
      label={isRunning ? "Deleting…" : `Delete ${noun} · ${timeLeft}`}
      accessibilityLabel={isRunning ? undefined : `Delete ${noun}, ${timeLeft}`}
      isDestructive
      isDisabled={isRunning}
      onPress={() => void requestDeletion()}
    />
  );
}
