import { View } from "react-native";

import { createThemedStyles, radius, spacing, TOUCH_TARGET } from "../../theme";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "./app-text";
import type { Option } from "./option-sheet";
import { Touchable } from "./touchable";

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectOption(option: Option<Value>) {
    playHaptic("selection");
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.thumb]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? "text" : "gray"}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: "row", borderRadius: radius.md, backgroundColor: colors.track },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: THUMB_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.md - THUMB_INSET,
  },
  thumb: { backgroundColor: colors.thumb, boxShadow: shadows.card },
  label: { fontSize: 14, textAlign: "center" },
}));
