import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCrises, useOpenCrisis } from "../../hooks/use-crisis";
import { spacing } from "../../theme";
import { AppText } from "../shared/app-text";
import { Card } from "../shared/card";
import { IconButton } from "../shared/icon-button";
import { IconTile } from "../shared/icon-tile";
import { Touchable } from "../shared/touchable";
import { OpenCrisisButton } from "./open-crisis-button";

/** The Logbook's way to the crisis logbooks, which have no tab while no crisis is open. */
export function CrisisRow(): ReactElement {
  const navigation = useNavigation();
  const crisis = useOpenCrisis();
  const isStatusKnown = useCrises().status === "ready";
  const summary = crisis?.name ?? (isStatusKnown ? "No crisis open" : "Not loaded yet");

  function showCrises(): void {
    navigation.navigate("Crises");
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable aria-label={`Crisis logbook, ${summary}`} onPress={showCrises} style={styles.link}>
        <IconTile icon="crisis-alert" tone={crisis ? "red" : "gray"} size={36} />
        <View style={styles.names}>
          <AppText variant="bodyStrong">Crisis logbook</AppText>
          <AppText variant="caption" color={crisis ? "red" : "textSecondary"} numberOfLines={2}>
            {summary}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <OpenCrisisButton variant="destructiveLink" />
        <IconButton
          icon="chevron-right"
          label="Closed crises"
          color="textSecondary"
          onPress={showCrises}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: 10,
  },
  link: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 10,
    paddingLeft: spacing.md,
  },
  names: { flex: 1 },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: "auto",
    marginRight: -spacing.xs,
  },
});
