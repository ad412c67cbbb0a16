import { formatCount } from "../utils/format-count";
import { useUnsentCount } from "./use-outbox";
import { useAdapters } from "./use-services";
import { useSession } from "./use-session";

/** Returns a function that asks for confirmation, with the unsent count, and then signs out. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { dialogs } = useAdapters();
  const { signOut } = useSession();
  const unsentCount = useUnsentCount();

  return async function confirmSignOut() {
    const hasUnsentItems = unsentCount > 0;
    const isConfirmed = await dialogs.requestConfirmation({
      title: hasUnsentItems
        ? `Sign out with ${formatCount(unsentCount, "unsent item")}?`
        : "Sign out?",
      message: hasUnsentItems
        ? "Your outbox stays on this phone, but the control room will not receive it until you sign in here again."
        : "You will need a connection to sign in again.",
      confirmLabel: "Sign out",
      cancelLabel: "Stay signed in",
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
