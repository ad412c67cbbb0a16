import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useConfig } from "../../hooks/use-config";
import { useConnectionStatus } from "../../hooks/use-connection";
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

/** Says what a filtered list leaves out, so that no match is not taken for no such entry. */
function getScopeHint(
  { category, dates, search }: LogbookSelection,
  isOffline: boolean,
): string | null {
  const isSearching = search.trim() !== "";
  if (isOffline && (isSearching || category !== null || dates !== null)) {
    return "Offline, so only entries saved on this phone are listed.";
  }
  if (isSearching && dates === null) {
    return `Searching the last ${SEARCH_DAY_COUNT} days, unless you choose dates.`;
  }
  return null;
}

export function LogbookFilterBar({ selection, onChange }: LogbookFilterBarProps): ReactElement {
  const { logCategories } = useConfig();
  const scopeHint = getScopeHint(selection, useConnectionStatus() === "offline");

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
      {scopeHint && (
        <AppText variant="caption" color="textSecondary" style={[styles.inset, styles.hint]}>
          {scopeHint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  hint: { paddingBottom: spacing.sm },
});
