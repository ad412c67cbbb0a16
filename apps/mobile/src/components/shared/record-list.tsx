import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, RefreshControl, StyleSheet, View } from "react-native";

import type { ListResult } from "../../hooks/list-result";
import { useBottomInset } from "../../hooks/use-bottom-inset";
import { spacing, useTheme } from "../../theme";
import { EmptyState, type EmptyStateProps } from "./empty-state";
import { FLOATING_BUTTON_CLEARANCE } from "./floating-button";
import { ListSkeleton, type SkeletonLayout } from "./list-skeleton";
import { LoadFailure } from "./load-failure";
import { Spinner } from "./spinner";

interface PlaceholderProps<Item> {
  list: ListResult<Item>;
  empty: EmptyStateProps;
  isFiltered?: boolean;
  onClearFilters?: () => void;
  noMatchTitle?: string;
  skeletonLayout?: SkeletonLayout;
}

interface RecordListProps<Item> extends PlaceholderProps<Item> {
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  /** Scrolls with the rows, spans the full width, and is shown in every state. */
  header?: ReactElement;
  hasFloatingButton?: boolean;
  rowGap?: number;
}

/** A list with all of its states. It holds the reader's position when live rows arrive. */
export function RecordList<Item>({
  renderItem,
  getKey,
  getItemType,
  header,
  hasFloatingButton = false,
  rowGap = 10,
  ...placeholderProps
}: RecordListProps<Item>) {
  const { list } = placeholderProps;
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffsetRef = useRef(0);
  useScrollToTop(listRef);

  // FlashList keeps the first visible row in place, which would push a new first row off screen.
  // While the top of the list is visible, keep the offset instead, so that the new row shows.
  const firstKey = list.items[0] && getKey(list.items[0]);
  useEffect(() => {
    const offset = scrollOffsetRef.current;
    if (offset < 0 || offset > (listRef.current?.getFirstItemOffset() ?? 0)) return;
    const frame = requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset }));
    return () => cancelAnimationFrame(frame);
  }, [firstKey]);

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => (
        <View style={[styles.row, { paddingBottom: rowGap }]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header ?? <View style={styles.topSpace} />}
      ListEmptyComponent={<Placeholder {...placeholderProps} />}
      ListFooterComponent={
        list.isLoadingMore ? <Spinner label="Loading more" style={styles.spinner} /> : null
      }
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.textSecondary}
          colors={[colors.link]}
          progressBackgroundColor={colors.card}
        />
      }
      onEndReached={list.hasMore ? list.loadMore : undefined}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      tabIndex={0}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom:
          bottomInset + spacing.sm + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
      }}
    />
  );
}

function Placeholder<Item>({
  list,
  empty,
  isFiltered = false,
  onClearFilters,
  noMatchTitle = "Nothing matches these filters",
  skeletonLayout,
}: PlaceholderProps<Item>) {
  if (list.status === "loading") return <ListSkeleton layout={skeletonLayout} />;
  if (list.status !== "ready") return <LoadFailure status={list.status} onRetry={list.refresh} />;
  if (!isFiltered) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon="search-off"
      title={noMatchTitle}
      message="Try other filters, or clear them."
      action={onClearFilters && { label: "Clear filters", onPress: onClearFilters }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  topSpace: { height: spacing.md },
  spinner: { padding: spacing.lg },
});
