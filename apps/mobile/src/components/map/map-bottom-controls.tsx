import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { FloatingButton } from "../shared/floating-button";
import { PermissionGate } from "../shared/permission-gate";
import { LegendButton, LegendPanel } from "./map-legend";

interface MapBottomControlsProps {
  isLegendOpen: boolean;
  onLegendPress: () => void;
  onReportPress: () => void;
}

export function MapBottomControls({
  isLegendOpen,
  onLegendPress,
  onReportPress,
}: MapBottomControlsProps) {
  return (
    <View style={styles.controls}>
      {isLegendOpen && <LegendPanel />}
      <View style={styles.row}>
        <LegendButton isOpen={isLegendOpen} onPress={onLegendPress} />
        <PermissionGate permission="events:write">
          <FloatingButton
            label="Report here"
            icon="add-location-alt"
            onPress={onReportPress}
            style={styles.report}
          />
        </PermissionGate>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 0,
    pointerEvents: "box-none",
  },
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  report: { position: "relative", right: 0, bottom: 0 },
});
