import { type ReactElement, useCallback, useState } from "react";

import { EventFilterBar } from "../components/events/event-filter-bar";
import { EventRow } from "../components/events/event-row";
import { FloatingButton } from "../components/shared/floating-button";
import { RecordList } from "../components/shared/record-list";
import { Screen } from "../components/shared/screen";
import { useAllClearState } from "../hooks/use-all-clear-state";
import { ALL_EVENTS, useFilteredEvents } from "../hooks/use-filtered-events";
import { usePermission } from "../hooks/use-session";
import type { TabScreenProps } from "../navigation/types";

export function EventsScreen({ navigation }: TabScreenProps<"Events">): ReactElement {
  const [selection, setSelection] = useState(ALL_EVENTS);
  const list = useFilteredEvents(selection);
  const canReport = usePermission("events:write");
  const emptyState = useAllClearState(
    "No current events",
    "New incidents and measures appear here as soon as they are reported.",
  );
  const openEvent = useCallback(
    (eventId: string) => navigation.navigate("EventDetail", { eventId }),
    [navigation],
  );

  return (
    <Screen title="Events">
      <EventFilterBar selection={selection} onChange={setSelection} />
      <RecordList
        // A new selection starts at the top instead of at the previous list's offset.
        key={`${selection.kind}:${selection.status}`}
        list={list}
        getKey={(event) => event.id}
        renderItem={(event) => <EventRow event={event} onPress={openEvent} />}
        empty={emptyState}
        isFiltered={selection.kind !== null || selection.status !== null}
        noMatchTitle="No matching events"
        onClearFilters={() => setSelection(ALL_EVENTS)}
        header={<></>}
        hasFloatingButton={canReport}
      />
      {canReport && (
        <FloatingButton
          label="Report"
          icon="add"
          onPress={() => navigation.navigate("Compose", { target: { type: "event" } })}
        />
      )}
    </Screen>
  );
}
