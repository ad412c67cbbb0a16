import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useConfig } from "../../hooks/use-config";
import type { LogbookSelection } from "../../hooks/use-filtered-logbook";
import { spacing } from "../../theme";
import { SEARCH_DAY_COUNT } from "../../utils/date-filter";
import { AppText } from "../shared/app-text";
import { ChipRow } from "../shared/chip-row";
import { FilterChip } from "../shared/filter-chip";
import { SearchBar } from "../shared/search-bar";
import { DateFilterChip } from "./date-filter-chip";

interface LogbookFilterBarProps {
  selection: LogbookSelection;
  onChange: (selection: LogbookSelection) => void;
}

export function LogbookFilterBar({ selection, onChange }: LogbookFilterBarProps): ReactElement {
  const { logCategories } = useConfig();
  const isSearchLimited = selection.search.trim() !== "" && selection.dates === null;

  return (
    <View>
      <View style={styles.inset}>
        <SearchBar
          placeholder="Search the logbook"
          value={selection.search}
          onChangeText={(search) => onChange({ ...selection, search })}
        />
      </View>
      <ChipRow>
        <FilterChip
          title="Category"
          anyLabel="All categories"
          options={logCategories.map(({ id, label }) => ({ value: id, label }))}
          value={selection.category}
          onChange={(category) => onChange({ ...selection, category })}
        />
        <DateFilterChip
          value={selection.dates}
          onChange={(dates) => onChange({ ...selection, dates })}
        />
      </ChipRow>
      {isSearchLimited && (
        <AppText variant="caption" color="textSecondary" style={[styles.inset, styles.hint]}>
          Searching the last {SEARCH_DAY_COUNT} days, unless you choose dates.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  hint: { paddingBottom: spacing.sm },
});
