import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PENDING_STATES } from "../../constants/labels";
import type { PendingState } from "../../hooks/use-pending";
import { spacing } from "../../theme";
import { Badge } from "../shared/badge";
import { InlineAction } from "./inline-action";

/** Marks an unsent comment or entry, and leads to the outbox, where it is retried or deleted. */
export function PendingStatus({ state }: { state: PendingState }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <Badge {...PENDING_STATES[state]} />
      <View>
        <InlineAction label="View in outbox" onPress={() => navigation.navigate("Outbox")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
});
