import { type ComponentProps, type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import type { Category, LogEntry } from "../../api/types";
import type { ListResult } from "../../hooks/list-result";
import { mergePending, type WithPending } from "../../hooks/use-pending";
import { useServerNow } from "../../hooks/use-server-time";
import { spacing } from "../../theme";
import { getCategoryLabel } from "../../utils/category-label";
import { formatDayHeading } from "../../utils/format-time";
import { buildTimelineRows } from "../../utils/timeline";
import { RecordList } from "../shared/record-list";
import { SectionTitle } from "../shared/section-title";
import { TimelineEntry } from "./timeline-entry";

type ListOptions = Pick<
  ComponentProps<typeof RecordList>,
  "header" | "empty" | "isFiltered" | "onClearFilters" | "noMatchTitle" | "hasFloatingButton"
>;

interface TimelineProps<T extends LogEntry> extends ListOptions {
  list: ListResult<T>;
  pendingEntries: WithPending<T>[];
  categories: Category[];
  /** Omitted for a read-only timeline. */
  onDelete?: (entry: T) => Promise<void>;
}

/** The entries of the logbook or of a crisis, newest first and grouped by day. */
export function Timeline<T extends LogEntry>({
  list,
  pendingEntries,
  categories,
  onDelete,
  ...listOptions
}: TimelineProps<T>): ReactElement {
  const nowMs = useServerNow();
  const rows = useMemo(
    () => buildTimelineRows(mergePending(list.items, pendingEntries)),
    [list.items, pendingEntries],
  );

  function bindDeletion(entryId: string): (() => Promise<void>) | undefined {
    const storedEntry = list.items.find((entry) => entry.id === entryId);
    return storedEntry && onDelete && (() => onDelete(storedEntry));
  }

  return (
    <RecordList
      {...listOptions}
      list={{ ...list, items: rows }}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      rowGap={0}
      skeletonLayout="timeline"
      renderItem={(row) =>
        row.type === "day" ? (
          <SectionTitle title={formatDayHeading(row.time, nowMs)} style={styles.dayHeading} />
        ) : (
          <TimelineEntry
            entry={row.entry}
            categoryLabel={getCategoryLabel(categories, row.entry.category)}
            onDelete={bindDeletion(row.entry.id)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
