import { useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { useAnnouncement } from "../../hooks/use-announcement";
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radius,
  spacing,
  typography,
  useTheme,
} from "../../theme";
import { AppText } from "./app-text";
import { CARD_PADDING } from "./card";

interface TextFieldProps extends Omit<TextInputProps, "onFocus"> {
  label: string;
  /** Screen readers still read a hidden label. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown under the field on the right, for example a character count. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error || hint) && (
        <View style={styles.footer}>
          <AppText variant="label" color="red" style={styles.error}>
            {error}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: spacing.xs + 2 },
  input: {
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  // Longer text scrolls inside the field, so that its error stays above the keyboard.
  multiline: {
    minHeight: 96,
    maxHeight: 176,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: tones.red.accent },
  footer: { flexDirection: "row", gap: spacing.sm },
  error: { flex: 1 },
}));
