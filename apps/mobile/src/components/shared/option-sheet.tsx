import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles, radius, spacing } from "../../theme";
import { playHaptic } from "../../utils/haptics";
import { AppSheet } from "./app-sheet";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** A single choice. The sheet closes when an option is picked. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
  children,
}: OptionSheetProps<Value>) {
  const styles = useStyles();

  function selectOption(option: Option<Value>) {
    playHaptic("selection");
    onClose();
    onChange(option.value);
  }

  return (
    <AppSheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? "blue" : "text";
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText
                variant={isSelected ? "bodyStrong" : "body"}
                color={color}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {isSelected && <Icon name="check" size={22} color={color} />}
            </Touchable>
          );
        })}
      </View>
      {children}
    </AppSheet>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: tones.blue.fill },
  label: { flex: 1 },
}));
