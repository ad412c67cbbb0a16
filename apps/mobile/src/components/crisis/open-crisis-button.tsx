import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { useOpenCrisis } from "../../hooks/use-crisis";
import { usePermission } from "../../hooks/use-session";
import { Button } from "../shared/button";
import { OpenCrisisSheet } from "./open-crisis-sheet";

interface OpenCrisisButtonProps {
  variant: "destructive" | "destructiveLink";
}

function ButtonWithSheet({ variant }: OpenCrisisButtonProps): ReactElement {
  const [crisisId, setCrisisId] = useState<string | null>(null);

  return (
    <>
      <Button variant={variant} label="Open crisis" onPress={() => setCrisisId(randomUUID())} />
      <OpenCrisisSheet crisisId={crisisId} onClose={() => setCrisisId(null)} />
    </>
  );
}

/** Shown to a supervisor while no crisis is open. The sheet goes away as soon as anyone opens one. */
export function OpenCrisisButton({ variant }: OpenCrisisButtonProps): ReactElement | null {
  const canManage = usePermission("crisis:manage");
  const crisis = useOpenCrisis();
  return canManage && !crisis ? <ButtonWithSheet variant={variant} /> : null;
}
