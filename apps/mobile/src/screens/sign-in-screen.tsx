import { StyleSheet, View } from "react-native";

import { AppText } from "../components/shared/app-text";
import { Button } from "../components/shared/button";
import { Notice } from "../components/shared/notice";
import { WelcomeLayout } from "../components/sign-in/welcome-layout";
import { APP_NAME, APP_TAGLINE } from "../constants/brand";
import { useUnsentCount } from "../hooks/use-outbox";
import { useSession } from "../hooks/use-session";
import { spacing } from "../theme";
import { formatCount } from "../utils/format-count";

const ISSUE_NOTICES = {
  cancelled: { tone: "gray", icon: "info", message: "Sign-in was cancelled." },
  failed: {
    tone: "red",
    icon: "error",
    message: "Sign-in did not work. Try again, or contact your administrator.",
  },
  unreachable: {
    tone: "amber",
    icon: "cloud-off",
    message: "The server cannot be reached. Check your connection and try again.",
  },
  expired: {
    tone: "amber",
    icon: "lock-clock",
    message: "Your session has expired. Sign in again to continue.",
  },
} as const;

export function SignInScreen() {
  const { status, signInIssue, expiredUserId, signIn } = useSession();
  const unsentCount = useUnsentCount(expiredUserId);
  const isSigningIn = status === "signingIn";

  return (
    <WelcomeLayout>
      <View style={styles.introduction}>
        <AppText variant="display" role="heading">
          {APP_NAME}
        </AppText>
        <AppText color="textSecondary" style={styles.tagline}>
          {APP_TAGLINE}
        </AppText>
      </View>
      <View style={styles.actions}>
        {signInIssue && <Notice {...ISSUE_NOTICES[signInIssue]} />}
        {unsentCount > 0 && (
          <Notice
            tone="blue"
            icon="outbox"
            message={`${formatCount(unsentCount, "unsent item is", "unsent items are")} safe on this phone. Sending continues when you sign in.`}
          />
        )}
        <Button
          label={isSigningIn ? "Signing in…" : "Sign in"}
          isLoading={isSigningIn}
          onPress={signIn}
        />
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          Use your authority account
        </AppText>
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
  tagline: { fontSize: 16, lineHeight: 24 },
  actions: { gap: spacing.md, marginTop: spacing.sm },
  hint: { marginTop: spacing.xs, textAlign: "center" },
});
