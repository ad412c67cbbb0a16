import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DraftCard } from "../components/outbox/draft-card";
import { OutboxItemCard } from "../components/outbox/outbox-item-card";
import { BottomBar } from "../components/shared/bottom-bar";
import { Button } from "../components/shared/button";
import { EmptyState } from "../components/shared/empty-state";
import { Notice } from "../components/shared/notice";
import { Screen } from "../components/shared/screen";
import { SectionTitle } from "../components/shared/section-title";
import { APP_NAME } from "../constants/brand";
import { useBottomInset } from "../hooks/use-bottom-inset";
import { useSavedDrafts } from "../hooks/use-drafts";
import { useOutboxItems, useUnreadableCount } from "../hooks/use-outbox";
import { useOutboxActions } from "../hooks/use-outbox-actions";
import { findUnsentParent } from "../stores/outbox-store";
import { spacing } from "../theme";
import { formatCount } from "../utils/format-count";

export function OutboxScreen(): ReactElement {
  const items = useOutboxItems();
  const unreadableCount = useUnreadableCount();
  const { savedDrafts, deleteDraft } = useSavedDrafts();
  const { retryItems } = useOutboxActions();
  const bottomInset = useBottomInset();

  // Failed items come first, because they go nowhere until the user acts.
  const failedItems = items.filter(({ state }) => state === "failed");
  const rows = [...failedItems, ...items.filter(({ state }) => state !== "failed")];
  const hasRetryAll = items.length > 1 && items.some(({ state }) => state !== "sending");
  const isEmpty = items.length + savedDrafts.length + unreadableCount === 0;

  return (
    <Screen title="Outbox" leading="back">
      {isEmpty ? (
        <EmptyState
          icon="check-circle"
          tone="green"
          title="Nothing waiting to be sent"
          message="With no signal, your reports, comments and entries wait here and go out by themselves."
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <OutboxItemCard item={item} isWaitingForReport={!!findUnsentParent(item, items)} />
            </View>
          )}
          // An item that fails moves to the top, where it must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<UnreadableNotice itemCount={unreadableCount} />}
          ListFooterComponent={
            savedDrafts.length > 0 ? (
              <View style={styles.drafts}>
                <SectionTitle title="Drafts" />
                {savedDrafts.map((draft) => (
                  <DraftCard key={draft.id} draft={draft} onDelete={deleteDraft} />
                ))}
              </View>
            ) : null
          }
          contentContainerStyle={{
            paddingTop: spacing.md,
            paddingBottom: spacing.sm + (hasRetryAll ? 0 : bottomInset),
          }}
        />
      )}
      {hasRetryAll && (
        <BottomBar>
          <Button label="Retry all" icon="refresh" onPress={() => retryItems(items)} />
        </BottomBar>
      )}
    </Screen>
  );
}

function UnreadableNotice({ itemCount }: { itemCount: number }): ReactElement | null {
  if (itemCount === 0) return null;
  const message =
    `This version of ${APP_NAME} cannot read ${formatCount(itemCount, "unsent item")}. ` +
    "Nothing has been deleted: update the app, and tell the control room in the meantime.";
  return (
    <View style={styles.row}>
      <Notice tone="amber" message={message} />
    </View>
  );
}

const ROW_GAP = spacing.sm + 2;

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: ROW_GAP },
  drafts: { gap: ROW_GAP, paddingHorizontal: spacing.lg, paddingBottom: ROW_GAP },
});
