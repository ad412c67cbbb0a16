import type { FallbackProps } from "react-error-boundary";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "../components/shared/empty-state";
import { createThemedStyles } from "../theme";

/** Replaces the app after a render error. The services, and so the outbox, keep running. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { marginTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="report-problem"
          tone="red"
          title="Something went wrong"
          message="This screen could not be shown. Your drafts and unsent items are safe."
          action={{ label: "Try again", onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
