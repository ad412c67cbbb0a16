import { StyleSheet } from "react-native";

import type { Alert } from "../../api/types";
import { ALERT_SEVERITIES } from "../../constants/labels";
import { useCollapsedText } from "../../hooks/use-collapsed-text";
import { useServerNow } from "../../hooks/use-server-time";
import { spacing } from "../../theme";
import { formatDateTime, formatDuration } from "../../utils/format-time";
import { InlineAction } from "../entries/inline-action";
import { AppText } from "../shared/app-text";
import { Badge } from "../shared/badge";
import { Card } from "../shared/card";
import { DetailCard } from "../shared/detail-card";
import { DetailRow } from "../shared/detail-row";
import { Notice } from "../shared/notice";
import { ScreenScroll } from "../shared/screen-scroll";
import { SplitRow } from "../shared/split-row";
import { Acknowledgement } from "./acknowledgement";

/** A longer message is set as a paragraph, so that the facts below it stay in view. */
const MAX_TITLE_LENGTH = 120;

export function AlertDetails({ alert }: { alert: Alert }) {
  const nowMs = useServerNow();
  const { numberOfLines, toggle } = useCollapsedText(alert.message);
  const severity = ALERT_SEVERITIES[alert.severity];
  const { startedAt, endedAt, expiresAt } = alert;
  const durationMs = (endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(startedAt);

  return (
    <ScreenScroll>
      {endedAt && <Notice tone="green" icon="check-circle" message="This alert has ended." />}
      <Card accent={endedAt ? "gray" : severity.tone} style={styles.summary}>
        <SplitRow>
          <Badge {...severity} />
          <Acknowledgement isAcknowledged={alert.acknowledged} />
        </SplitRow>
        <AppText
          variant={alert.message.length > MAX_TITLE_LENGTH ? "body" : "title"}
          numberOfLines={numberOfLines}
          selectable
        >
          {alert.message}
        </AppText>
        {toggle && <InlineAction {...toggle} />}
      </Card>
      <DetailCard>
        <DetailRow icon="cell-tower" label="Source" value={alert.source} />
        <DetailRow icon="schedule" label="Started" value={formatDateTime(startedAt, nowMs)} />
        {endedAt && <DetailRow icon="flag" label="Ended" value={formatDateTime(endedAt, nowMs)} />}
        {!endedAt && expiresAt && (
          <DetailRow icon="flag" label="Expires" value={formatDateTime(expiresAt, nowMs)} />
        )}
        <DetailRow
          icon="timelapse"
          label={endedAt ? "Lasted" : "Open for"}
          value={formatDuration(durationMs)}
        />
      </DetailCard>
      {!endedAt && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          Only the control room can acknowledge or end an alert.
        </AppText>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  footnote: { marginTop: spacing.xs, textAlign: "center" },
});
