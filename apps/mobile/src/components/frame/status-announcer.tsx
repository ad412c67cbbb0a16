import { useEffect, useRef } from "react";

import { useAnnouncement } from "../../hooks/use-announcement";
import { useConnectionNotice } from "../../hooks/use-connection-notice";
import { useOpenCrisis } from "../../hooks/use-crisis";
import { playHaptic } from "../../utils/haptics";
import { showToast } from "../shared/toast";

/** Announces what the banners say. Every screen draws its own, so this is mounted once instead. */
export function StatusAnnouncer() {
  const crisisName = useOpenCrisis()?.name;
  useAnnouncement(crisisName && `Crisis open: ${crisisName}`);
  useAnnouncement(useConnectionNotice()?.message);

  // The Crisis tab and banner vanish on closing, which needs an explanation on whatever remains.
  const previousNameRef = useRef(crisisName);
  useEffect(() => {
    const previousName = previousNameRef.current;
    previousNameRef.current = crisisName;
    if (crisisName && !previousName) playHaptic("warning");
    if (previousName && !crisisName) showToast({ message: `Crisis closed: ${previousName}` });
  }, [crisisName]);

  return null;
}
