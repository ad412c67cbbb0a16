import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";

import type { EventCategory, EventKind } from "../../api/types";
import { EVENT_KINDS } from "../../constants/labels";
import { useConfig } from "../../hooks/use-config";
import { useEventLook } from "../../hooks/use-event-look";
import type { DraftValues } from "../../schemas/draft";
import { createThemedStyles, radius, spacing } from "../../theme";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "../shared/app-text";
import { Icon } from "../shared/icon";
import { SegmentedControl } from "../shared/segmented-control";
import { Touchable } from "../shared/touchable";
import { FieldError } from "./field-error";

const KINDS: EventKind[] = ["incident", "measure"];
const KIND_OPTIONS = KINDS.map((kind) => ({ value: kind, label: EVENT_KINDS[kind].label }));

/** Above this, a label such as "Breakdown" would break mid-word in a third of the width. */
const THREE_COLUMN_MAX_FONT_SCALE = 1.2;

interface EventCategoryFieldProps {
  kind: EventKind;
  onKindChange: (kind: EventKind) => void;
}

export function EventCategoryField({ kind, onKindChange }: EventCategoryFieldProps): ReactElement {
  const styles = useStyles();
  const { eventCategories } = useConfig();
  const { field, fieldState } = useController<DraftValues, "category">({ name: "category" });

  function changeKind(nextKind: EventKind): void {
    if (nextKind === kind) return;
    onKindChange(nextKind);
    // A category of the other kind would be sent while out of sight.
    if (field.value !== null) field.onChange(null);
  }

  return (
    <View style={styles.field}>
      <SegmentedControl label="Type" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      <View role="radiogroup" aria-label="Category" style={styles.grid}>
        {eventCategories
          .filter((category) => category.kind === kind)
          .map((category) => (
            <CategoryTile
              key={category.id}
              category={category}
              isSelected={category.id === field.value}
              onSelect={() => field.onChange(category.id)}
            />
          ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

interface CategoryTileProps {
  category: EventCategory;
  isSelected: boolean;
  onSelect: () => void;
}

function CategoryTile({ category, isSelected, onSelect }: CategoryTileProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > THREE_COLUMN_MAX_FONT_SCALE;
  const getEventLook = useEventLook();
  const { icon, tone } = getEventLook({ kind: category.kind, category: category.id });

  function handlePress(): void {
    playHaptic("selection");
    onSelect();
  }

  return (
    <View style={[styles.cell, hasLargeText && styles.wideCell]}>
      <Touchable
        role="radio"
        aria-label={category.label}
        aria-checked={isSelected}
        onPress={handlePress}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <Icon name={icon} size={28} color={tone} />
        <AppText variant="label" color={isSelected ? "blue" : "text"} style={styles.label}>
          {category.label}
        </AppText>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check-circle" size={16} color="link" />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: spacing.sm + 2 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  wideCell: { width: "50%" },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 76,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: {
    borderColor: colors.link,
    backgroundColor: tones.blue.fill,
    // A shadow thickens the border without moving the content.
    boxShadow: `inset 0 0 0 1px ${colors.link}`,
  },
  label: { maxWidth: "100%", textAlign: "center" },
  checkMark: { position: "absolute", top: spacing.xs + 1, right: spacing.xs + 1 },
}));
