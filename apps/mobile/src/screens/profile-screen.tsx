import Constants from "expo-constants";
import { StyleSheet, View } from "react-native";

import { SyncCard } from "../components/profile/sync-card";
import { AppText } from "../components/shared/app-text";
import { Avatar } from "../components/shared/avatar";
import { Card } from "../components/shared/card";
import { Icon } from "../components/shared/icon";
import { Screen } from "../components/shared/screen";
import { ScreenScroll } from "../components/shared/screen-scroll";
import { SectionTitle } from "../components/shared/section-title";
import { SegmentedControl } from "../components/shared/segmented-control";
import { showToast } from "../components/shared/toast";
import { APP_NAME } from "../constants/brand";
import { PROFILE_LABELS } from "../constants/labels";
import { useConfig } from "../hooks/use-config";
import { useSession } from "../hooks/use-session";
import { useConfirmedSignOut } from "../hooks/use-sign-out";
import { spacing } from "../theme";
import { useAppearance, type Appearance } from "../theme/theme-provider";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function ProfileScreen() {
  const { user } = useSession();
  const { authority } = useConfig();
  const { appearance, setAppearance } = useAppearance();
  const confirmSignOut = useConfirmedSignOut();
  if (!user) return null;

  function changeAppearance(nextAppearance: Appearance) {
    setAppearance(nextAppearance).catch(() =>
      showToast({ tone: "error", message: "This appearance could not be saved for next time." }),
    );
  }

  return (
    <Screen title="Profile" leading="back">
      <ScreenScroll contentContainerStyle={styles.content}>
        <Card style={styles.identity}>
          <Avatar name={user.displayName} size={64} />
          <View style={styles.names}>
            <AppText variant="title">{user.displayName}</AppText>
            <AppText variant="subtitle" color="textSecondary">
              {PROFILE_LABELS[user.profile]}
            </AppText>
          </View>
        </Card>
        <View style={styles.section}>
          <SectionTitle title="Sync" />
          <SyncCard />
        </View>
        <View style={styles.section}>
          <SectionTitle title="Appearance" />
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={changeAppearance}
          />
        </View>
        <Card accessibilityLabel="Sign out" onPress={confirmSignOut} style={styles.signOut}>
          <Icon name="logout" size={22} color="red" />
          <AppText variant="bodyStrong" color="red">
            Sign out
          </AppText>
        </Card>
        <AppText variant="caption" color="textSecondary" style={styles.about}>
          {APP_NAME} {Constants.expoConfig?.version} · {authority.name}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: 20 },
  names: { flex: 1 },
  section: { gap: spacing.sm },
  signOut: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    marginTop: spacing.sm,
  },
  about: { textAlign: "center" },
});
