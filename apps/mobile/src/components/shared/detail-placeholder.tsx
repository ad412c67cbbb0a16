import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { DetailResult } from "../../hooks/list-result";
import { EmptyState, type EmptyStateProps } from "./empty-state";
import { ListSkeleton } from "./list-skeleton";
import { LoadFailure } from "./load-failure";
import { ScreenScroll } from "./screen-scroll";

interface DetailPlaceholderProps {
  result: DetailResult<unknown>;
  notFound: Omit<EmptyStateProps, "action">;
}

/** The body of a detail screen that has no record to show. */
export function DetailPlaceholder({ result, notFound }: DetailPlaceholderProps): ReactElement {
  const navigation = useNavigation();

  if (result.status === "error" || result.status === "offline") {
    return <LoadFailure status={result.status} onRetry={result.refresh} />;
  }
  if (result.status === "notFound") {
    return (
      <EmptyState {...notFound} action={{ label: "Go back", onPress: () => navigation.goBack() }} />
    );
  }
  return (
    <ScreenScroll contentContainerStyle={styles.skeleton}>
      <ListSkeleton rowCount={2} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0 },
});
