import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Crisis } from "../../api/types";
import { useServerNow } from "../../hooks/use-server-time";
import { spacing } from "../../theme";
import { formatCrisisPeriod } from "../../utils/crisis-text";
import { Fact, FactRow } from "../entries/fact";
import { AppText } from "../shared/app-text";
import { Card } from "../shared/card";
import { Divider } from "../shared/divider";
import { Notice } from "../shared/notice";

export function ClosedCrisisHeader({ crisis }: { crisis: Crisis }): ReactElement {
  const nowMs = useServerNow();

  return (
    <View style={styles.header}>
      <Notice tone="gray" icon="lock" message="This crisis is closed and read-only." />
      <Card style={styles.card}>
        <View>
          <AppText role="heading" variant="title">
            {crisis.name}
          </AppText>
          <AppText variant="subtitle" color="textSecondary">
            {formatCrisisPeriod(crisis, nowMs)}
          </AppText>
        </View>
        <Divider />
        <FactRow>
          <Fact label="Opened by" value={crisis.openedByName} />
          {crisis.closedByName !== null && <Fact label="Closed by" value={crisis.closedByName} />}
        </FactRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { gap: spacing.md },
});
