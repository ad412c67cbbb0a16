import type { DatePickerProps } from "@gantry/mobile/src/adapters/types";
import dayjs from "dayjs";
import type { ReactElement } from "react";

function toInputValue(date: Date | undefined): string | undefined {
  return date && dayjs(date).format("YYYY-MM-DD");
}

export function PreviewDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  colorScheme,
  accessibilityLabel,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="date-picker"
      aria-label={accessibilityLabel}
      value={toInputValue(value)}
      min={toInputValue(minimumDate)}
      max={toInputValue(maximumDate)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) {
          onChange(dayjs(target.value).toDate());
        }
      }}
      style={{ colorScheme }}
    />
  );
}
