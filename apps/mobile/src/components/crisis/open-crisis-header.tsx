import type { ReactElement } from "react";
import { View } from "react-native";

import type { Crisis } from "../../api/types";
import { useCloseCrisisMutation } from "../../hooks/use-crisis";
import { useOnlineAction } from "../../hooks/use-online-action";
import { useServerNow } from "../../hooks/use-server-time";
import { BAR_MAX_FONT_SCALE, createThemedStyles, spacing } from "../../theme";
import { formatCrisisPeriod } from "../../utils/crisis-text";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { PermissionGate } from "../shared/permission-gate";

/** A longer name is set in smaller type, to leave room for the timeline. */
const MAX_TITLE_LENGTH = 28;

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
        <AppText
          role="heading"
          variant={crisis.name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          color="onPrimary"
          numberOfLines={4}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {crisis.name}
        </AppText>
        <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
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
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: theme.colors.crisis,
  },
  names: { flexGrow: 1, flexBasis: 160, gap: 2 },
}));
