import { type ReactElement, useRef, useState } from "react";
import { type FieldErrors, FormProvider, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { Coordinate } from "../../adapters/types";
import type { EventKind } from "../../api/types";
import { SUBMISSION_LABELS } from "../../constants/submission-labels";
import { useComposeForm } from "../../hooks/use-compose-form";
import { useConfig } from "../../hooks/use-config";
import { useLeaveGuard } from "../../hooks/use-leave-guard";
import { useReportPosition } from "../../hooks/use-report-position";
import type { Draft, DraftValues } from "../../schemas/draft";
import { hasDraftContent } from "../../services/drafts";
import { playHaptic } from "../../utils/haptics";
import { Button } from "../shared/button";
import { Notice } from "../shared/notice";
import { Screen } from "../shared/screen";
import { AttachmentsField } from "./attachments-field";
import { BodyTextField } from "./body-text-field";
import { EntryCategoryField } from "./entry-category-field";
import { EventCategoryField } from "./event-category-field";
import { FormLayout } from "./form-layout";
import { LeaveSheet } from "./leave-sheet";
import { PinPicker } from "./pin-picker";
import { PositionField } from "./position-field";
import { ClosedCrisisNotice, CommentedEvent } from "./target-summary";

interface ComposeFormProps {
  draft: Draft;
  pin: Coordinate | undefined;
  mapCentre: Coordinate | undefined;
  onStartAgain: () => void;
}

export function ComposeForm({
  draft,
  pin,
  mapCentre,
  onStartAgain,
}: ComposeFormProps): ReactElement {
  const { target } = draft;
  const { noun, formTitle } = SUBMISSION_LABELS[target.type];
  const { eventCategories, logCategories, crisisCategories } = useConfig();
  const { form, runPicker, sendValues, keepDraft, discardDraft } = useComposeForm(draft, pin);
  const { control, formState } = form;
  const [category, position] = useWatch({ control, name: ["category", "position"] });
  const hasContent = useWatch({ control, compute: hasDraftContent });
  const hasText = useWatch({ control, name: "text", compute: (text) => text !== "" });
  const isPreparing = useWatch({ control, name: "pickedMedia" }).length > 0;
  const gps = useReportPosition(form, target.type === "event");
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  const [kind, setKind] = useState<EventKind>(
    eventCategories.find(({ id }) => id === category)?.kind ?? "incident",
  );
  const [pinPicker, setPinPicker] = useState<"unopened" | "open" | "closed">("unopened");
  // "Report here" without GPS goes straight to the pin, unless the user has started to write.
  if (pinPicker === "unopened" && mapCentre && gps.problem && !position) {
    setPinPicker(hasText ? "closed" : "open");
  }
  const isPickingPin = pinPicker === "open";

  const guard = useLeaveGuard({
    isEnabled: hasContent,
    onBack: isPickingPin ? () => setPinPicker("closed") : undefined,
  });

  async function leaveAfter(action: Promise<boolean>): Promise<void> {
    if (await action) guard.leaveScreen();
    else guard.stayOnScreen();
  }

  function revealErrors(errors: FieldErrors<DraftValues>): void {
    playHaptic("error");
    if (errors.category || errors.position) {
      Keyboard.dismiss();
      scrollView.current?.scrollTo({ y: 0 });
    } else if (errors.text) {
      form.setFocus("text");
    } else {
      scrollView.current?.scrollToEnd();
    }
  }

  function submitForm(): void {
    void form.handleSubmit((values) => leaveAfter(sendValues(values)), revealErrors)();
  }

  function openPinPicker(): void {
    Keyboard.dismiss();
    setPinPicker("open");
  }

  function confirmPin(coordinate: Coordinate): void {
    playHaptic("selection");
    form.setValue("position", { ...coordinate, accuracyMetres: null }, { shouldValidate: true });
    setPinPicker("closed");
  }

  const footer = (
    <>
      {formState.errors.root?.message && (
        <Notice tone="red" message={formState.errors.root.message} />
      )}
      <Button
        label={isPreparing ? "Preparing media…" : `Send ${noun}`}
        icon="send"
        isLoading={isPreparing || formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      title={isPickingPin ? "Place the pin" : formTitle}
      leading={isPickingPin ? "back" : "close"}
    >
      <FormProvider {...form}>
        <FormLayout scrollRef={scrollView} isHidden={isPickingPin} footer={footer}>
          {hasDraftContent(draft.values) && (
            <Notice
              tone="blue"
              icon="history"
              message="Draft restored"
              action={{ label: "Start again", onPress: onStartAgain }}
            />
          )}
          {target.type === "event" && (
            <>
              <EventCategoryField kind={kind} onKindChange={setKind} />
              <PositionField draft={draft} kind={kind} gps={gps} onOpenPinPicker={openPinPicker} />
            </>
          )}
          {target.type === "comment" && <CommentedEvent eventId={target.eventId} />}
          {target.type === "logEntry" && <EntryCategoryField categories={logCategories} />}
          {target.type === "crisisEntry" && (
            <>
              <ClosedCrisisNotice crisisId={target.crisisId} />
              <EntryCategoryField categories={crisisCategories} />
            </>
          )}
          <BodyTextField type={target.type} />
          <AttachmentsField submissionId={draft.id} runPicker={runPicker} />
        </FormLayout>
      </FormProvider>
      {isPickingPin && (
        <PinPicker
          position={position}
          mapCentre={mapCentre}
          kind={kind}
          category={category}
          gps={gps}
          onConfirm={confirmPin}
        />
      )}
      <LeaveSheet
        isOpen={guard.isConfirming}
        noun={noun}
        onKeepDraft={() => void leaveAfter(keepDraft())}
        onDiscard={() => void leaveAfter(discardDraft())}
        onKeepEditing={guard.stayOnScreen}
      />
    </Screen>
  );
}
