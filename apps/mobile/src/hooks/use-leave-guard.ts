import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

interface LeaveGuardOptions {
  isEnabled: boolean;
  /** When set, going back calls it and stays on the screen, for example to close an overlay. */
  onBack?: () => void;
}

interface LeaveGuard {
  /** The user tried to leave, and has yet to confirm. */
  isConfirming: boolean;
  stayOnScreen: () => void;
  leaveScreen: () => void;
}

/** Intercepts the header's button, Android's back button and the iOS swipe. */
export function useLeaveGuard({ isEnabled, onBack }: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(isEnabled || onBack !== undefined, ({ data: { action } }) => {
    // A screen that another one covers cannot ask.
    if (isLeaving.current || !navigation.isFocused()) return navigation.dispatch(action);
    if (onBack) return onBack();
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  function leaveScreen(): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
    else navigation.goBack();
  }

  return {
    isConfirming: blockedAction !== null,
    stayOnScreen: () => setBlockedAction(null),
    leaveScreen,
  };
}
