import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TrafficEvent } from "../../api/types";
import { useCollapsedText } from "../../hooks/use-collapsed-text";
import { useConfig } from "../../hooks/use-config";
import { useEventLook } from "../../hooks/use-event-look";
import type { WithPending } from "../../hooks/use-pending";
import { spacing } from "../../theme";
import { InlineAction } from "../entries/inline-action";
import { MediaStrip } from "../media/media-strip";
import { AppText } from "../shared/app-text";
import { Card } from "../shared/card";
import { Divider } from "../shared/divider";
import { EventStatusBadge } from "../shared/event-status-badge";
import { IconTile } from "../shared/icon-tile";
import { SplitRow } from "../shared/split-row";
import { EventFacts } from "./event-facts";

const THUMBNAIL_SIZE = 72;

/** The card at the top of Event detail. */
export function EventOverview({ event }: { event: WithPending<TrafficEvent> }): ReactElement {
  const { icon, tone } = useEventLook()(event);
  const { numberOfLines, toggle } = useCollapsedText(event.description);
  const categoryTitle = useConfig().eventCategories.find(({ id }) => id === event.category)?.title;
  // A report from the app is titled after its category, which is then not repeated.
  const subtitle =
    categoryTitle && categoryTitle !== event.title
      ? `${categoryTitle} · ${event.locationLabel}`
      : event.locationLabel;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={48} />
        <SplitRow style={styles.summary}>
          <View style={styles.names}>
            <AppText role="heading" variant="largeHeading">
              {event.title}
            </AppText>
            <AppText variant="subtitle" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
          <EventStatusBadge event={event} />
        </SplitRow>
      </View>
      {event.description !== "" && (
        <AppText numberOfLines={numberOfLines}>{event.description}</AppText>
      )}
      {toggle && <InlineAction {...toggle} />}
      <MediaStrip items={event.media} size={THUMBNAIL_SIZE} />
      <Divider />
      <EventFacts event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  summary: { flex: 1, alignItems: "flex-start", rowGap: spacing.sm },
  names: { flexShrink: 1, gap: 2 },
});
