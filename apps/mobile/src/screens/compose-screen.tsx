import type { ReactElement } from "react";

import { ComposeForm } from "../components/compose/compose-form";
import { Screen } from "../components/shared/screen";
import { SUBMISSION_LABELS } from "../constants/submission-labels";
import { useDiscardConfirmation } from "../hooks/use-discard-confirmation";
import { useOpenDraft } from "../hooks/use-drafts";
import type { RootScreenProps } from "../navigation/types";

/** The shared form for a new event, a comment, a logbook entry and a crisis entry. */
export function ComposeScreen({ route }: RootScreenProps<"Compose">): ReactElement {
  const { target, pin, mapCentre } = route.params;
  const { draft, startAgain } = useOpenDraft(target);
  const confirmDeletion = useDiscardConfirmation();

  if (!draft) {
    return (
      <Screen title={SUBMISSION_LABELS[target.type].formTitle} leading="close">
        {null}
      </Screen>
    );
  }
  return (
    <ComposeForm
      key={draft.id}
      draft={draft}
      pin={pin}
      mapCentre={mapCentre}
      onStartAgain={() => confirmDeletion({ noun: "draft", deleteSubmission: startAgain })}
    />
  );
}
