import { StyleSheet, View } from "react-native";

import { EVENT_KINDS, EVENT_STATUSES } from "../../constants/labels";
import type { PinFilters } from "../../hooks/use-map-pins";
import { spacing } from "../../theme";
import { FilterChip } from "../shared/filter-chip";
import { IconButton } from "../shared/icon-button";

const KIND_OPTIONS = (["incident", "measure"] as const).map((value) => ({
  value,
  label: EVENT_KINDS[value].pluralLabel,
}));
/** A closed event has no pin. */
const STATUS_OPTIONS = (["reported", "confirmed", "inProgress"] as const).map((value) => ({
  value,
  label: EVENT_STATUSES[value].label,
}));

interface MapToolbarProps {
  filters: PinFilters;
  onFiltersChange: (filters: PinFilters) => void;
  isLocationBlocked: boolean;
  onLocatePress: () => void;
}

export function MapToolbar({
  filters,
  onFiltersChange,
  isLocationBlocked,
  onLocatePress,
}: MapToolbarProps) {
  return (
    <View style={styles.toolbar}>
      <View style={styles.filters}>
        <FilterChip
          title="Event type"
          anyLabel="All types"
          options={KIND_OPTIONS}
          value={filters.kind}
          onChange={(kind) => onFiltersChange({ ...filters, kind })}
          isFloating
        />
        <FilterChip
          title="Status"
          anyLabel="Any status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onFiltersChange({ ...filters, status })}
          isFloating
        />
      </View>
      <IconButton
        variant="floating"
        icon={isLocationBlocked ? "location-disabled" : "my-location"}
        color={isLocationBlocked ? "textSecondary" : "link"}
        label="Show my position"
        onPress={onLocatePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: "box-none",
  },
  filters: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    pointerEvents: "box-none",
  },
});
