import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useUnsentCount } from "../../hooks/use-outbox";
import { useSession } from "../../hooks/use-session";
import { BAR_MAX_FONT_SCALE, fixedColors, PRESSED_OPACITY, TOUCH_TARGET } from "../../theme";
import { AppText } from "../shared/app-text";
import { Avatar } from "../shared/avatar";
import { CountBadge } from "../shared/count-badge";
import { IconButton } from "../shared/icon-button";

export const HEADER_HEIGHT = 48;

const DISMISS_BUTTONS = {
  back: { icon: "arrow-back", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

export interface HeaderProps {
  title: string;
  /** "profile" is for top-level screens, and also adds the outbox button on the right. */
  leading?: "profile" | keyof typeof DISMISS_BUTTONS;
}

export function Header({ title, leading = "profile" }: HeaderProps) {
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
            onPress={() => navigation.goBack()}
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
      <View style={styles.side}>{leading === "profile" && <OutboxButton />}</View>
    </View>
  );
}

function ProfileButton() {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    // The initials lie under the button, so that voice control knows it only as "Profile".
    <View style={styles.profile}>
      <Avatar name={user?.displayName ?? ""} variant="header" />
      <Pressable
        role="button"
        aria-label="Profile"
        onPress={() => navigation.navigate("Profile")}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.profilePressed]}
      />
    </View>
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
  side: { width: TOUCH_TARGET, height: HEADER_HEIGHT, justifyContent: "center" },
  title: { flex: 1, fontSize: 17, lineHeight: 22, textAlign: "center" },
  profile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  profilePressed: { backgroundColor: fixedColors.header, opacity: 1 - PRESSED_OPACITY },
  outboxBadge: { top: 2, right: 0 },
});
