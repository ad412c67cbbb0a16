import { type ReactElement, useState } from "react";

import { CrisisRow } from "../components/crisis/crisis-row";
import { Timeline } from "../components/entries/timeline";
import { LogbookFilterBar } from "../components/logbook/logbook-filter-bar";
import { FloatingButton } from "../components/shared/floating-button";
import { Screen } from "../components/shared/screen";
import { useConfig } from "../hooks/use-config";
import { ALL_LOG_ENTRIES, useFilteredLogbook } from "../hooks/use-filtered-logbook";
import { useDeleteLogEntry } from "../hooks/use-logbook";
import { usePermission } from "../hooks/use-session";
import type { TabScreenProps } from "../navigation/types";

export function LogbookScreen({ navigation }: TabScreenProps<"Logbook">): ReactElement {
  const { logCategories } = useConfig();
  const [selection, setSelection] = useState(ALL_LOG_ENTRIES);
  const { list, pendingEntries, isFiltered } = useFilteredLogbook(selection);
  const { mutateAsync: deleteEntry } = useDeleteLogEntry();
  const canWrite = usePermission("logbook:write");

  return (
    <Screen title="Logbook">
      <Timeline
        list={list}
        pendingEntries={pendingEntries}
        categories={logCategories}
        onDelete={canWrite ? deleteEntry : undefined}
        header={
          <>
            <CrisisRow />
            <LogbookFilterBar selection={selection} onChange={setSelection} />
          </>
        }
        empty={{
          icon: "menu-book",
          title: "No entries yet",
          message: "Entries from the control room and the field appear here.",
        }}
        isFiltered={isFiltered}
        noMatchTitle="No matching entries"
        onClearFilters={() => setSelection(ALL_LOG_ENTRIES)}
        hasFloatingButton={canWrite}
      />
      {canWrite && (
        <FloatingButton
          label="New entry"
          icon="edit"
          onPress={() => navigation.navigate("Compose", { target: { type: "logEntry" } })}
        />
      )}
    </Screen>
  );
}
