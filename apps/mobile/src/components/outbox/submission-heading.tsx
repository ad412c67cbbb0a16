import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SUBMISSION_LABELS } from "../../constants/submission-labels";
import { useConfig } from "../../hooks/use-config";
import { useEventLook } from "../../hooks/use-event-look";
import type { SubmissionTarget } from "../../schemas/submission";
import { spacing } from "../../theme";
import { AppText } from "../shared/app-text";
import { IconTile } from "../shared/icon-tile";

const PREVIEW_LINE_COUNT = 3;

interface SubmissionHeadingProps {
  type: SubmissionTarget["type"];
  categoryId: string | null;
  text: string;
  /** When it was written, already formatted. */
  time?: string;
  badge: ReactNode;
}

/** Identifies an outbox item or a draft, with the start of its text. */
export function SubmissionHeading({
  type,
  categoryId,
  text,
  time,
  badge,
}: SubmissionHeadingProps): ReactElement {
  const config = useConfig();
  const getEventLook = useEventLook();
  const { name, icon } = SUBMISSION_LABELS[type];
  const entryCategories = type === "crisisEntry" ? config.crisisCategories : config.logCategories;
  const eventCategory =
    type === "event" ? config.eventCategories.find(({ id }) => id === categoryId) : undefined;
  const detail = eventCategory ? name : entryCategories.find(({ id }) => id === categoryId)?.label;
  const subtitle = [detail, time].filter(Boolean).join(" · ");

  return (
    <>
      <View style={styles.row}>
        {eventCategory ? (
          <IconTile {...getEventLook({ kind: eventCategory.kind, category: eventCategory.id })} />
        ) : (
          <IconTile icon={icon} tone="gray" />
        )}
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {eventCategory?.title ?? name}
            </AppText>
            {badge}
          </View>
          {subtitle !== "" && (
            <AppText variant="subtitle" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {text.trim() !== "" && <AppText numberOfLines={PREVIEW_LINE_COUNT}>{text.trim()}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
