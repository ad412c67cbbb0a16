import { useState } from "react";

import { Chip } from "./chip";
import { OptionSheet, type Option } from "./option-sheet";

interface FilterChipProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Null means that the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** The option that turns the filter off. */
  anyLabel: string;
  /** The chip's text while the filter is off. */
  placeholder?: string;
  isFloating?: boolean;
}

export function FilterChip<Value>({
  title,
  options,
  value,
  onChange,
  anyLabel,
  placeholder = anyLabel,
  isFloating,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? placeholder}
        accessibilityLabel={`${title}: ${selectedOption?.label ?? anyLabel}`}
        isSelected={selectedOption !== undefined}
        isFloating={isFloating}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
