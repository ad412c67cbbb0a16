import type { ReactElement } from "react";

import { EventDetail } from "../components/events/event-detail";
import { BottomBar } from "../components/shared/bottom-bar";
import { Button } from "../components/shared/button";
import { DetailPlaceholder } from "../components/shared/detail-placeholder";
import { PermissionGate } from "../components/shared/permission-gate";
import { Screen } from "../components/shared/screen";
import { EVENT_KINDS } from "../constants/labels";
import { useEventWithPending } from "../hooks/use-event-with-pending";
import type { RootScreenProps } from "../navigation/types";

export function EventDetailScreen({
  navigation,
  route,
}: RootScreenProps<"EventDetail">): ReactElement {
  const { eventId } = route.params;
  const result = useEventWithPending(eventId);
  const event = result.item;

  if (!event) {
    return (
      <Screen title="Event" leading="back">
        <DetailPlaceholder
          result={result}
          notFound={{
            icon: "location-off",
            title: "Event not found",
            message: "It is no longer available, or it was deleted before it was sent.",
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={EVENT_KINDS[event.kind].label} leading="back">
      <EventDetail
        event={event}
        onRefresh={result.refresh}
        onOpenMap={() =>
          navigation.popTo("Home", { screen: "Map", params: { focusEventId: eventId } })
        }
      />
      <PermissionGate permission="events:write">
        <BottomBar>
          <Button
            label="Add comment"
            icon="chat-bubble-outline"
            onPress={() => navigation.navigate("Compose", { target: { type: "comment", eventId } })}
          />
        </BottomBar>
      </PermissionGate>
    </Screen>
  );
}
