import type { ReactElement } from "react";

import { CrisisLogbook } from "../components/crisis/crisis-logbook";
import { OpenCrisisHeader } from "../components/crisis/open-crisis-header";
import { Screen } from "../components/shared/screen";
import { useOpenCrisis } from "../hooks/use-crisis";

/** The Crisis tab, which exists only while a crisis is open. */
export function CrisisScreen(): ReactElement {
  const crisis = useOpenCrisis();

  return (
    <Screen title="Crisis" crisisBanner={crisis && <OpenCrisisHeader crisis={crisis} />}>
      {crisis && <CrisisLogbook key={crisis.id} crisis={crisis} />}
    </Screen>
  );
}
