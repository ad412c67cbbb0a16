import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Category } from "../../api/types";
import type { DraftValues } from "../../schemas/draft";
import { spacing } from "../../theme";
import { AppText } from "../shared/app-text";
import { Chip } from "../shared/chip";
import { FieldError } from "./field-error";

export function EntryCategoryField({ categories }: { categories: Category[] }): ReactElement {
  const { field, fieldState } = useController<DraftValues, "category">({ name: "category" });

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        Category
      </AppText>
      <View role="radiogroup" aria-label="Category" style={styles.chips}>
        {categories.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
