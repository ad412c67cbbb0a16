import { StyleSheet, View } from "react-native";

import type { AlarmSeverity, AlarmState, EquipmentKind } from "../../api/types";
import { ALARM_STATE_LABELS, EQUIPMENT_KINDS } from "../../constants/labels";
import { spacing } from "../../theme";
import { Chip } from "../shared/chip";
import { ChipRow } from "../shared/chip-row";
import { FilterChip } from "../shared/filter-chip";
import { SearchBar } from "../shared/search-bar";
import { AlarmCounts } from "./alarm-counts";

export interface AlarmLogFilters {
  search: string;
  state?: AlarmState;
  severity?: AlarmSeverity;
  equipmentKind?: EquipmentKind;
}

const STATE_FILTERS = [undefined, "active", "cleared"] as const;

const KIND_OPTIONS = (["field", "system"] as const).map((value) => ({
  value,
  label: EQUIPMENT_KINDS[value].label,
}));

interface AlarmFilterBarProps {
  filters: AlarmLogFilters;
  onChange: (changes: Partial<AlarmLogFilters>) => void;
}

export function AlarmFilterBar({ filters, onChange }: AlarmFilterBarProps) {
  return (
    <>
      <View style={styles.padded}>
        <AlarmCounts
          selectedSeverity={filters.severity}
          onSelect={(severity) => onChange({ severity, state: severity && "active" })}
        />
        <SearchBar
          placeholder="Search equipment"
          value={filters.search}
          onChangeText={(search) => onChange({ search })}
        />
      </View>
      <ChipRow>
        {STATE_FILTERS.map((state) => (
          <Chip
            key={state ?? "all"}
            label={state ? ALARM_STATE_LABELS[state] : "All"}
            isSelected={state === filters.state}
            onPress={() => onChange({ state, severity: undefined })}
          />
        ))}
        <FilterChip
          title="Equipment kind"
          placeholder="Kind"
          anyLabel="Any kind"
          options={KIND_OPTIONS}
          value={filters.equipmentKind ?? null}
          onChange={(kind) => onChange({ equipmentKind: kind ?? undefined })}
        />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
