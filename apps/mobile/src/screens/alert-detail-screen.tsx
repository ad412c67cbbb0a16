import { AlertDetails } from "../components/alerts/alert-details";
import { DetailPlaceholder } from "../components/shared/detail-placeholder";
import { Screen } from "../components/shared/screen";
import { useAlert } from "../hooks/use-alerts";
import type { RootScreenProps } from "../navigation/types";

export function AlertDetailScreen({ route }: RootScreenProps<"AlertDetail">) {
  const result = useAlert(route.params.alertId);

  return (
    <Screen title="Alert" leading="back">
      {result.item ? (
        <AlertDetails alert={result.item} />
      ) : (
        <DetailPlaceholder
          result={result}
          notFound={{ icon: "notifications-off", title: "This alert is no longer available" }}
        />
      )}
    </Screen>
  );
}
