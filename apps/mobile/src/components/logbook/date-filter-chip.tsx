import { type ReactElement, useState } from "react";

import { useServerNow } from "../../hooks/use-server-time";
import {
  DATE_PRESETS,
  type DateFilter,
  type DatePreset,
  formatDateFilter,
  getDayRange,
} from "../../utils/date-filter";
import { Chip } from "../shared/chip";
import { OptionSheet } from "../shared/option-sheet";
import { DateRangeFields } from "./date-range-fields";

const ANY_DATE_LABEL = "Any date";

const OPTIONS: { value: DateFilter | null; label: string }[] = [
  { value: null, label: ANY_DATE_LABEL },
  ...Object.entries(DATE_PRESETS).map(([preset, { label }]) => ({
    value: preset as DatePreset,
    label,
  })),
];

interface DateFilterChipProps {
  value: DateFilter | null;
  onChange: (value: DateFilter | null) => void;
}

export function DateFilterChip({ value, onChange }: DateFilterChipProps): ReactElement {
  const nowMs = useServerNow();
  const [isOpen, setIsOpen] = useState(false);
  const label = value === null ? ANY_DATE_LABEL : formatDateFilter(value, nowMs);

  return (
    <>
      <Chip
        hasMenu
        label={label}
        accessibilityLabel={`Date: ${label}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Date"
        options={OPTIONS}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <DateRangeFields
          initialRange={getDayRange(value ?? "today", nowMs)}
          maximumDate={new Date(nowMs)}
          onApply={(range) => {
            onChange(range);
            setIsOpen(false);
          }}
        />
      </OptionSheet>
    </>
  );
}
