import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Crisis } from "../../api/types";
import { useConfig } from "../../hooks/use-config";
import { useCrisisEntries, useDeleteCrisisEntry } from "../../hooks/use-crisis";
import { usePendingCrisisEntries } from "../../hooks/use-pending";
import { usePermission } from "../../hooks/use-session";
import { spacing } from "../../theme";
import { Timeline } from "../entries/timeline";
import { FloatingButton } from "../shared/floating-button";
import { ClosedCrisisHeader } from "./closed-crisis-header";

/** One crisis and its timeline: writable while it is open, read-only once it is closed. */
export function CrisisLogbook({ crisis }: { crisis: Crisis }): ReactElement {
  const navigation = useNavigation();
  const { crisisCategories } = useConfig();
  const list = useCrisisEntries(crisis.id);
  const pendingEntries = usePendingCrisisEntries(crisis.id);
  const { mutateAsync: deleteEntry } = useDeleteCrisisEntry();
  const isOpen = crisis.status === "open";
  const canWrite = usePermission("crisis:write") && isOpen;

  return (
    <>
      <Timeline
        list={list}
        pendingEntries={pendingEntries}
        categories={crisisCategories}
        onDelete={canWrite ? deleteEntry : undefined}
        header={isOpen ? <View style={styles.spacer} /> : <ClosedCrisisHeader crisis={crisis} />}
        empty={{
          icon: "menu-book",
          title: isOpen ? "No entries yet" : "No entries",
          message: isOpen
            ? "Record the situation, decisions, actions and requests as they happen."
            : "Nothing was recorded during this crisis.",
        }}
        hasFloatingButton={canWrite}
      />
      {canWrite && (
        <FloatingButton
          label="New entry"
          icon="edit"
          onPress={() =>
            navigation.navigate("Compose", { target: { type: "crisisEntry", crisisId: crisis.id } })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { height: spacing.sm },
});
