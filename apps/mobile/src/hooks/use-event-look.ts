import { useCallback } from "react";

import type { EventKind } from "../api/types";
import { isIconName, type IconName } from "../components/shared/icon";
import { EVENT_KINDS } from "../constants/labels";
import type { Tone } from "../theme";
import { useConfig } from "./use-config";

const DEFAULT_ICONS: Record<EventKind, IconName> = { incident: "warning", measure: "construction" };

export interface CategorisedEvent {
  kind: EventKind;
  category?: string | null;
}

interface EventLook {
  icon: IconName;
  tone: Tone;
}

/** The centre may send any category, and the authority any icon name: both default by kind. */
export function useEventLook(): (event: CategorisedEvent) => EventLook {
  const { eventCategories } = useConfig();

  return useCallback(
    ({ kind, category }) => {
      const iconName = eventCategories.find(({ id }) => id === category)?.icon;
      return {
        icon: iconName && isIconName(iconName) ? iconName : DEFAULT_ICONS[kind],
        tone: EVENT_KINDS[kind].tone,
      };
    },
    [eventCategories],
  );
}
