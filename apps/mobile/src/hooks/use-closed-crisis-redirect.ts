import {
  getFocusedRouteNameFromRoute,
  useIsFocused,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useOpenCrisis } from "./use-crisis";
import { usePermission } from "./use-session";

/**
 * Keeps staff with the crisis that they are reading when it closes and its tab is removed, by
 * opening its read-only logbook. Call it from the tab navigator's component.
 */
export function useClosedCrisisRedirect(): void {
  const navigation = useNavigation();
  const isHomeFocused = useIsFocused();
  const isCrisisTabSelected = getFocusedRouteNameFromRoute(useRoute()) === "Crisis";
  const canReadClosedCrises = usePermission("logbook:read");
  const openCrisisId = useOpenCrisis()?.id;
  const visibleCrisisId = isHomeFocused && isCrisisTabSelected ? openCrisisId : undefined;
  const previousCrisisIdRef = useRef(visibleCrisisId);

  useEffect(() => {
    const crisisId = previousCrisisIdRef.current;
    previousCrisisIdRef.current = visibleCrisisId;
    if (crisisId !== undefined && crisisId !== openCrisisId && canReadClosedCrises) {
      navigation.navigate("CrisisDetail", { crisisId });
    }
  }, [visibleCrisisId, openCrisisId, canReadClosedCrises, navigation]);
}
