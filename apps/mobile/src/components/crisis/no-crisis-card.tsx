import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "../shared/app-text";
import { Card } from "../shared/card";
import { IconTile } from "../shared/icon-tile";
import { OpenCrisisButton } from "./open-crisis-button";

export function NoCrisisCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="crisis-alert" tone="gray" size={48} />
        <View style={styles.names}>
          <AppText role="heading" variant="heading">
            No crisis open
          </AppText>
          <AppText variant="subtitle" color="textSecondary">
            When a supervisor opens one, a red banner and the Crisis tab appear on every phone.
          </AppText>
        </View>
      </View>
      <OpenCrisisButton variant="destructive" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  names: { flex: 1, gap: 2 },
});
