import type { ReactElement } from "react";

import { CrisisLogbook } from "../components/crisis/crisis-logbook";
import { DetailPlaceholder } from "../components/shared/detail-placeholder";
import { Screen } from "../components/shared/screen";
import { useCrisis } from "../hooks/use-crisis";
import type { RootScreenProps } from "../navigation/types";

export function CrisisDetailScreen({ route }: RootScreenProps<"CrisisDetail">): ReactElement {
  const result = useCrisis(route.params.crisisId);

  return (
    <Screen title="Crisis logbook" leading="back" hasCrisisBanner={result.item?.status !== "open"}>
      {result.item ? (
        <CrisisLogbook crisis={result.item} />
      ) : (
        <DetailPlaceholder
          result={result}
          notFound={{ icon: "crisis-alert", title: "Crisis not found" }}
        />
      )}
    </Screen>
  );
}
