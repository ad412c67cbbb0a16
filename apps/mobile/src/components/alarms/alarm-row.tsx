import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { Alarm } from "../../api/types";
import { ALARM_SEVERITIES, ALARM_STATE_LABELS, EQUIPMENT_KINDS } from "../../constants/labels";
import { spacing } from "../../theme";
import { formatDateTime, formatDuration, formatTimeRange } from "../../utils/format-time";
import { buildSpokenLabel } from "../../utils/record-text";
import { AppText } from "../shared/app-text";
import { Badge } from "../shared/badge";
import { Card } from "../shared/card";
import { IconTile } from "../shared/icon-tile";
import { SplitRow } from "../shared/split-row";

interface AlarmRowProps {
  alarm: Alarm;
  nowMs: number;
  /** In one piece of equipment's history, the fault code leads and the duration is added. */
  variant?: "log" | "history";
  onPress?: (alarm: Alarm) => void;
}

function formatAlarmTimes({ state, raisedAt, clearedAt }: Alarm, nowMs: number): string {
  if (state === "active") return `Active since ${formatDateTime(raisedAt, nowMs)}`;
  if (clearedAt === null) return `Raised ${formatDateTime(raisedAt, nowMs)}`;
  return formatTimeRange(raisedAt, clearedAt, nowMs);
}

function formatAlarmDuration({ state, raisedAt, clearedAt }: Alarm, nowMs: number): string | null {
  const raisedAtMs = Date.parse(raisedAt);
  if (state === "active") return `Open for ${formatDuration(nowMs - raisedAtMs)}`;
  return clearedAt && `Lasted ${formatDuration(Date.parse(clearedAt) - raisedAtMs)}`;
}

export const AlarmRow = memo(function AlarmRow({
  alarm,
  nowMs,
  variant = "log",
  onPress,
}: AlarmRowProps) {
  const severity = ALARM_SEVERITIES[alarm.severity];
  const kind = EQUIPMENT_KINDS[alarm.equipmentKind];
  const isActive = alarm.state === "active";
  const isHistory = variant === "history";
  const tone = isActive ? severity.tone : "gray";

  const title = isHistory ? alarm.code : alarm.equipmentName;
  const details = [
    ...(isHistory ? [formatAlarmDuration(alarm, nowMs)] : [kind.label, alarm.code]),
    !isActive && severity.label,
  ].filter(Boolean);
  const badgeLabel = isActive ? severity.label : ALARM_STATE_LABELS.cleared;
  const times = formatAlarmTimes(alarm, nowMs);

  return (
    <Card
      accent={tone}
      accessibilityLabel={buildSpokenLabel([title, ...details, badgeLabel, times])}
      onPress={onPress && (() => onPress(alarm))}
      style={styles.card}
    >
      {!isHistory && <IconTile icon={kind.icon} tone={tone} />}
      <View style={styles.body}>
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="subtitle" color="textSecondary" numberOfLines={2}>
          {details.join(" · ")}
        </AppText>
        <SplitRow style={styles.footer}>
          {isActive ? (
            <Badge label={badgeLabel} tone={tone} hasDot />
          ) : (
            <Badge label={badgeLabel} tone="green" icon="check" />
          )}
          <AppText variant="caption" color="textSecondary" style={styles.times}>
            {times}
          </AppText>
        </SplitRow>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  body: { flex: 1 },
  footer: { marginTop: spacing.xs + 2 },
  times: { flexShrink: 1 },
});
