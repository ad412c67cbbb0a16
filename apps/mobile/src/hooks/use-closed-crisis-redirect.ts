import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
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
  const isCrisisTabVisible = useNavigationState(({ routes, index }) => {
    const topRoute = routes[index];
    return topRoute !== undefined && getFocusedRouteNameFromRoute(topRoute) === "Crisis";
  });
  const canReadClosedCrises = usePermission("logbook:read");
  const openCrisisId = useOpenCrisis()?.id;
  const visibleCrisisId = isCrisisTabVisible ? openCrisisId : undefined;
  const previousCrisisIdRef = useRef(visibleCrisisId);

  useEffect(() => {
    const crisisId = previousCrisisIdRef.current;
    previousCrisisIdRef.current = visibleCrisisId;
    if (crisisId !== undefined && crisisId !== openCrisisId && canReadClosedCrises) {
      navigation.navigate("CrisisDetail", { crisisId });
    }
  }, [visibleCrisisId, openCrisisId, canReadClosedCrises, navigation]);
}
