import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Chip } from "../../components/shared/chip";
import type { DatePickerProps } from "../types";

export function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  colorScheme,
  accessibilityLabel,
}: DatePickerProps): ReactElement {
  const pickerProps = {
    mode: "date" as const,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  // Android's picker is only a dialog, so the control that opens it is ours.
  if (Platform.OS === "android") {
    const dateLabel = dayjs(value).format("D MMM YYYY");
    return (
      <Chip
        label={dateLabel}
        accessibilityLabel={`${accessibilityLabel}, ${dateLabel}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
