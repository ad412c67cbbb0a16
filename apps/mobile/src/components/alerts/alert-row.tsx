import { memo } from "react";
import { StyleSheet } from "react-native";

import type { Alert } from "../../api/types";
import { ALERT_SEVERITIES } from "../../constants/labels";
import { spacing } from "../../theme";
import { formatDateTime } from "../../utils/format-time";
import { buildSpokenLabel } from "../../utils/record-text";
import { AppText } from "../shared/app-text";
import { Badge } from "../shared/badge";
import { Card } from "../shared/card";
import { SplitRow } from "../shared/split-row";
import { Acknowledgement, getAcknowledgementLabel } from "./acknowledgement";

interface AlertRowProps {
  alert: Alert;
  nowMs: number;
  onPress: (alert: Alert) => void;
}

export const AlertRow = memo(function AlertRow({ alert, nowMs, onPress }: AlertRowProps) {
  const severity = ALERT_SEVERITIES[alert.severity];
  const since = `Since ${formatDateTime(alert.startedAt, nowMs)}`;
  const acknowledgement = getAcknowledgementLabel(alert.acknowledged);

  return (
    <Card
      accent={severity.tone}
      accessibilityLabel={buildSpokenLabel([
        severity.label,
        since,
        alert.message,
        alert.source,
        acknowledgement,
      ])}
      onPress={() => onPress(alert)}
      style={styles.card}
    >
      <SplitRow>
        <Badge {...severity} />
        <AppText variant="caption" color="textSecondary">
          {since}
        </AppText>
      </SplitRow>
      <AppText variant="heading" numberOfLines={4}>
        {alert.message}
      </AppText>
      <SplitRow>
        <AppText variant="subtitle" color="textSecondary" numberOfLines={2} style={styles.source}>
          {alert.source}
        </AppText>
        <Acknowledgement isAcknowledged={alert.acknowledged} />
      </SplitRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  source: { flexShrink: 1 },
});
