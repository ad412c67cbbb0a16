import { StyleSheet, View } from "react-native";

import { AlarmRow } from "../components/alarms/alarm-row";
import { AppText } from "../components/shared/app-text";
import { Card } from "../components/shared/card";
import { Divider } from "../components/shared/divider";
import { IconTile } from "../components/shared/icon-tile";
import { RecordList } from "../components/shared/record-list";
import { Screen } from "../components/shared/screen";
import { SectionTitle } from "../components/shared/section-title";
import { EQUIPMENT_KINDS } from "../constants/labels";
import { useAlarms, useEquipmentSummary } from "../hooks/use-alarms";
import { useServerNow } from "../hooks/use-server-time";
import type { RootScreenProps } from "../navigation/types";
import { spacing } from "../theme";
import { formatCount } from "../utils/format-count";

export function EquipmentHistoryScreen({ route }: RootScreenProps<"EquipmentHistory">) {
  const { equipmentId, equipmentName } = route.params;
  const alarms = useAlarms({ equipmentId });
  const summary = useEquipmentSummary(equipmentId);
  const nowMs = useServerNow();
  const kind = alarms.items[0] && EQUIPMENT_KINDS[alarms.items[0].equipmentKind];

  const header = (
    <View style={styles.header}>
      <Card style={styles.summary}>
        <View style={styles.identity}>
          <IconTile icon={kind?.icon ?? "sensors"} tone="blue" size={48} />
          <View style={styles.names}>
            <AppText variant="largeHeading">{equipmentName}</AppText>
            <AppText variant="subtitle" color="textSecondary" selectable>
              {kind ? `${kind.label} equipment · ${equipmentId}` : equipmentId}
            </AppText>
          </View>
        </View>
        {summary && (
          <>
            <Divider />
            <AppText variant="bodyStrong">
              {formatCount(summary.raisedLast24Hours, "alarm")} raised in the last 24 hours
            </AppText>
          </>
        )}
      </Card>
      <SectionTitle title="Alarm history" />
    </View>
  );

  return (
    <Screen title="Equipment" leading="back">
      <RecordList
        list={alarms}
        getKey={(alarm) => alarm.id}
        renderItem={(alarm) => <AlarmRow alarm={alarm} nowMs={nowMs} variant="history" />}
        header={header}
        skeletonLayout="text"
        empty={{ icon: "history", title: "No alarms for this equipment" }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  summary: { gap: spacing.md },
  identity: { flexDirection: "row", gap: spacing.md },
  names: { flex: 1, justifyContent: "center" },
});
