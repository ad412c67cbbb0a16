import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "../../hooks/use-services";
import { spacing, TOUCH_TARGET, useTheme } from "../../theme";
import type { DayRange } from "../../utils/date-filter";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { Divider } from "../shared/divider";

interface DateRangeFieldsProps {
  initialRange: DayRange;
  maximumDate: Date;
  onApply: (range: DayRange) => void;
}

/** Picking one end beyond the other moves both, so the range is never reversed. */
export function DateRangeFields({
  initialRange,
  maximumDate,
  onApply,
}: DateRangeFieldsProps): ReactElement {
  const { DatePicker } = useAdapters();
  const { scheme } = useTheme();
  const [range, setRange] = useState(initialRange);
  const { firstDay, lastDay } = range;

  return (
    <View style={styles.fields}>
      <Divider />
      <View style={styles.field}>
        <AppText>From</AppText>
        <DatePicker
          accessibilityLabel="From date"
          value={firstDay}
          maximumDate={maximumDate}
          colorScheme={scheme}
          onChange={(day) => setRange({ firstDay: day, lastDay: day > lastDay ? day : lastDay })}
        />
      </View>
      <View style={styles.field}>
        <AppText>To</AppText>
        <DatePicker
          accessibilityLabel="To date"
          value={lastDay}
          maximumDate={maximumDate}
          colorScheme={scheme}
          onChange={(day) => setRange({ firstDay: day < firstDay ? day : firstDay, lastDay: day })}
        />
      </View>
      <Button label="Show these dates" onPress={() => onApply(range)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginTop: spacing.sm },
  field: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.md,
  },
});
