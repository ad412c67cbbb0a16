import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useOpenCrisis } from "../../hooks/use-crisis";
import { useEventLook } from "../../hooks/use-event-look";
import { useEvent } from "../../hooks/use-events";
import { usePendingEvents } from "../../hooks/use-pending";
import { spacing } from "../../theme";
import { AppText } from "../shared/app-text";
import { Card } from "../shared/card";
import { IconTile } from "../shared/icon-tile";
import { Notice } from "../shared/notice";

/** Names the event that a comment is for. */
export function CommentedEvent({ eventId }: { eventId: string }): ReactElement | null {
  const getEventLook = useEventLook();
  const pendingEvent = usePendingEvents().find(({ id }) => id === eventId);
  const event = useEvent(eventId, { isEnabled: !pendingEvent }).item ?? pendingEvent;
  if (!event) return null;

  return (
    <Card>
      <View style={styles.row}>
        <IconTile {...getEventLook(event)} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="subtitle" color="textSecondary" numberOfLines={1}>
            {event.locationLabel}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

export function ClosedCrisisNotice({ crisisId }: { crisisId: string }): ReactElement | null {
  if (useOpenCrisis()?.id === crisisId) return null;
  return (
    <Notice
      tone="red"
      message="This crisis has been closed and takes no more entries. Your text can be copied from the outbox."
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
