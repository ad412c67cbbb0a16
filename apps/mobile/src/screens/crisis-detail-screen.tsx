import type { ReactElement } from "react";

import { CrisisLogbook } from "../components/crisis/crisis-logbook";
import { OpenCrisisHeader } from "../components/crisis/open-crisis-header";
import { DetailPlaceholder } from "../components/shared/detail-placeholder";
import { Screen } from "../components/shared/screen";
import { useCrisis } from "../hooks/use-crisis";
import type { RootScreenProps } from "../navigation/types";

export function CrisisDetailScreen({ route }: RootScreenProps<"CrisisDetail">): ReactElement {
  const result = useCrisis(route.params.crisisId);

  return (
    <Screen
      title="Crisis logbook"
      leading="back"
      crisisBanner={
        result.item?.status === "open" ? <OpenCrisisHeader crisis={result.item} /> : undefined
      }
    >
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
