import { AlertDetails } from "../components/alerts/alert-details";
import { EmptyState } from "../components/shared/empty-state";
import { ListSkeleton } from "../components/shared/list-skeleton";
import { LoadFailure } from "../components/shared/load-failure";
import { Screen } from "../components/shared/screen";
import { ScreenScroll } from "../components/shared/screen-scroll";
import { useAlert } from "../hooks/use-alerts";
import type { RootScreenProps } from "../navigation/types";

export function AlertDetailScreen({ route, navigation }: RootScreenProps<"AlertDetail">) {
  const { item: alert, status, refresh } = useAlert(route.params.alertId);

  function renderBody() {
    if (alert) return <AlertDetails alert={alert} />;
    if (status === "error" || status === "offline") {
      return <LoadFailure status={status} onRetry={refresh} />;
    }
    if (status === "notFound") {
      return (
        <EmptyState
          icon="notifications-off"
          title="This alert is no longer available"
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <ScreenScroll contentContainerStyle={{ paddingHorizontal: 0 }}>
        <ListSkeleton rowCount={2} />
      </ScreenScroll>
    );
  }

  return (
    <Screen title="Alert" leading="back">
      {renderBody()}
    </Screen>
  );
}
