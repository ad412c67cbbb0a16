import { StyleSheet, View } from "react-native";

import { AppText } from "../components/shared/app-text";
import { Button } from "../components/shared/button";
import { WelcomeLayout } from "../components/sign-in/welcome-layout";
import { APP_NAME } from "../constants/brand";
import { useAnnouncement } from "../hooks/use-announcement";
import { useSession } from "../hooks/use-session";
import { spacing } from "../theme";

const TITLE = "Your account is not authorised for this app";

export function NotAuthorisedScreen() {
  const { signOut } = useSession();
  useAnnouncement(TITLE);

  return (
    <WelcomeLayout>
      <View style={styles.texts}>
        <AppText variant="title" role="heading" style={styles.title}>
          {TITLE}
        </AppText>
        <AppText color="textSecondary">
          Ask your administrator for access to {APP_NAME}, or sign out and use another account.
        </AppText>
      </View>
      <Button label="Sign out" icon="logout" onPress={signOut} />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
  title: { fontSize: 26, lineHeight: 32 },
});
