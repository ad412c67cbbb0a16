import type { ReactElement } from "react";

import type { EventKind, EventStatus } from "../../api/types";
import { EVENT_KINDS, EVENT_STATUSES } from "../../constants/labels";
import type { EventSelection } from "../../hooks/use-filtered-events";
import { Chip } from "../shared/chip";
import { ChipRow } from "../shared/chip-row";
import { FilterChip } from "../shared/filter-chip";

const KINDS: (EventKind | null)[] = [null, "incident", "measure"];
const STATUSES: EventStatus[] = ["reported", "confirmed", "inProgress", "closed"];

interface EventFilterBarProps {
  selection: EventSelection;
  onChange: (selection: EventSelection) => void;
}

export function EventFilterBar({ selection, onChange }: EventFilterBarProps): ReactElement {
  return (
    <ChipRow>
      {KINDS.map((kind) => (
        <Chip
          key={kind ?? "all"}
          label={kind ? EVENT_KINDS[kind].pluralLabel : "All"}
          isSelected={selection.kind === kind}
          onPress={() => onChange({ ...selection, kind })}
        />
      ))}
      <FilterChip
        title="Status"
        placeholder="Status"
        anyLabel="All current"
        options={STATUSES.map((value) => ({ value, label: EVENT_STATUSES[value].label }))}
        value={selection.status}
        onChange={(status) => onChange({ ...selection, status })}
      />
    </ChipRow>
  );
}
