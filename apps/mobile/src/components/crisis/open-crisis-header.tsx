import type { ReactElement } from "react";
import { View } from "react-native";

import type { Crisis } from "../../api/types";
import { useCloseCrisisMutation } from "../../hooks/use-crisis";
import { useOnlineAction } from "../../hooks/use-online-action";
import { useServerNow } from "../../hooks/use-server-time";
import { createThemedStyles, spacing } from "../../theme";
import { formatCrisisPeriod } from "../../utils/crisis-text";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { PermissionGate } from "../shared/permission-gate";

function CloseCrisisButton({ crisis }: { crisis: Crisis }): ReactElement {
  const { mutateAsync: closeCrisis } = useCloseCrisisMutation();
  const { runAction, isRunning } = useOnlineAction();

  function requestClosing(): void {
    void runAction({
      confirmation: {
        title: "Close this crisis?",
        message: `The logbook of “${crisis.name}” becomes read-only and external partners lose access. A closed crisis cannot be reopened.`,
        confirmLabel: "Close crisis",
        cancelLabel: "Keep open",
        isDestructive: true,
      },
      offlineMessage: "You need a connection to close a crisis.",
      failureTitle: "Crisis not closed",
      perform: () => closeCrisis(crisis.id),
    });
  }

  return (
    <Button variant="outline" label="Close crisis" isLoading={isRunning} onPress={requestClosing} />
  );
}

/** The red band above an open crisis's timeline, which stands in for the crisis banner. */
export function OpenCrisisHeader({ crisis }: { crisis: Crisis }): ReactElement {
  const styles = useStyles();
  const nowMs = useServerNow();

  return (
    <View style={styles.header}>
      <View style={styles.names}>
        <AppText role="heading" variant="title" color="onPrimary" numberOfLines={3}>
          {crisis.name}
        </AppText>
        <AppText variant="subtitle" color="onPrimary">
          {formatCrisisPeriod(crisis, nowMs)}
        </AppText>
      </View>
      <PermissionGate permission="crisis:manage">
        <CloseCrisisButton crisis={crisis} />
      </PermissionGate>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: theme.colors.crisis,
  },
  names: { flex: 1, gap: 2 },
}));
