import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useUnsentCount } from "../../hooks/use-outbox";
import { useSession } from "../../hooks/use-session";
import { BAR_MAX_FONT_SCALE, fixedColors, spacing, TOUCH_TARGET } from "../../theme";
import { AppText } from "../shared/app-text";
import { Avatar } from "../shared/avatar";
import { CountBadge } from "../shared/count-badge";
import { IconButton } from "../shared/icon-button";
import { Touchable } from "../shared/touchable";

export const HEADER_HEIGHT = 48;

const DISMISS_BUTTONS = {
  back: { icon: "arrow-back", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

export interface HeaderProps {
  title: string;
  /** "profile" is for top-level screens, and also adds the outbox button on the right. */
  leading?: "profile" | keyof typeof DISMISS_BUTTONS;
  /** Replaces going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function Header({ title, leading = "profile", onLeadingPress, trailing }: HeaderProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.side}>
        {leading === "profile" ? (
          <ProfileButton />
        ) : (
          <IconButton
            {...DISMISS_BUTTONS[leading]}
            color="onHeader"
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <AppText
        variant="heading"
        color="onHeader"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>
        {trailing}
        {leading === "profile" && <OutboxButton />}
      </View>
    </View>
  );
}

function ProfileButton() {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Touchable
      aria-label="Profile"
      onPress={() => navigation.navigate("Profile")}
      style={styles.profileButton}
    >
      <Avatar name={user?.displayName ?? ""} variant="header" />
    </Touchable>
  );
}

function OutboxButton() {
  const navigation = useNavigation();
  const unsentCount = useUnsentCount();
  return (
    <View>
      <IconButton
        icon="outbox"
        label={unsentCount > 0 ? `Outbox, ${unsentCount} unsent` : "Outbox"}
        color="onHeader"
        onPress={() => navigation.navigate("Outbox")}
      />
      <CountBadge count={unsentCount} variant="unsent" style={styles.outboxBadge} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 10,
    backgroundColor: fixedColors.header,
  },
  // Both sides grow equally, which centres the title whatever they hold.
  side: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: TOUCH_TARGET * 2,
    flexDirection: "row",
    alignItems: "center",
    height: HEADER_HEIGHT,
  },
  trailing: { justifyContent: "flex-end" },
  title: { flexShrink: 1, fontSize: 17, lineHeight: 22, paddingHorizontal: spacing.xs },
  profileButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  outboxBadge: { top: 2, right: 0 },
});
