import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { SUBMISSION_LABELS } from "../../constants/submission-labels";
import { useConfig } from "../../hooks/use-config";
import { countCodePoints, getTextLengthError, getTextLimit } from "../../schemas/compose-form";
import type { DraftValues } from "../../schemas/draft";
import type { SubmissionTarget } from "../../schemas/submission";
import { TextField } from "../shared/text-field";

/** The character count appears once the text fills this fraction of the limit. */
const COUNT_VISIBLE_FRACTION = 0.75;

function formatNumber(value: number): string {
  return value.toLocaleString("en-GB");
}

export function BodyTextField({ type }: { type: SubmissionTarget["type"] }): ReactElement {
  const { textLabel, textPlaceholder } = SUBMISSION_LABELS[type];
  const limit = getTextLimit(type, useConfig().limits);
  const { field, fieldState } = useController<DraftValues, "text">({ name: "text" });
  const { ref, value, onChange, onBlur } = field;
  const length = countCodePoints(value);
  const isCountVisible = length >= limit * COUNT_VISIBLE_FRACTION;

  return (
    // No maxLength: it would cut pasted text silently, and it counts an emoji twice.
    <TextField
      ref={ref}
      label={textLabel}
      isLabelHidden={type === "event"}
      placeholder={textPlaceholder}
      multiline
      autoFocus={type === "comment"}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getTextLengthError(value, limit) ?? fieldState.error?.message}
      hint={isCountVisible ? `${formatNumber(length)} of ${formatNumber(limit)}` : undefined}
      style={(type !== "event" || isCountVisible) && styles.tallInput}
    />
  );
}

const styles = StyleSheet.create({
  tallInput: { minHeight: 144 },
});
