import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Coordinate } from "../../adapters/types";
import { useEvents } from "../../hooks/use-events";
import { mergePending, usePendingEvents } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { describeDistance } from "../../utils/distance-label";
import { formatClockTime, formatDate, getDayKey } from "../../utils/format-time";
import { findNearbyEvent } from "../../utils/nearby-event";
import { Notice } from "../shared/notice";

interface NearbyEventNoticeProps {
  /** The report being written, which is itself pending while the form closes. */
  submissionId: string;
  position: Coordinate;
  category: string | null;
}

/** Points out an open event that the user may be about to report a second time. */
export function NearbyEventNotice({
  submissionId,
  position,
  category,
}: NearbyEventNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const events = mergePending(useEvents().items, usePendingEvents());
  const otherEvents = events.filter(({ id }) => id !== submissionId);
  const nearby = findNearbyEvent(otherEvents, position, category);
  if (!nearby) return null;

  const { id, title, createdAt } = nearby.event;
  const where = describeDistance(nearby.distanceMetres);
  const isToday = getDayKey(createdAt) === getDayKey(nowMs);
  const when = isToday ? `at ${formatClockTime(createdAt)}` : `on ${formatDate(createdAt, nowMs)}`;
  return (
    <Notice
      isFlush
      tone="amber"
      message={`${title} reported ${where} ${when}`}
      action={{ label: "View", onPress: () => navigation.navigate("EventDetail", { eventId: id }) }}
    />
  );
}
