import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useConfig } from "../../hooks/use-config";
import { useIsDeviceConnected } from "../../hooks/use-connection";
import { useOpenCrisisMutation } from "../../hooks/use-crisis";
import { useOnlineAction } from "../../hooks/use-online-action";
import { createCrisisSchema } from "../../schemas/crisis-form";
import { spacing } from "../../theme";
import { AppSheet } from "../shared/app-sheet";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { Notice } from "../shared/notice";
import { TextField } from "../shared/text-field";
import { showToast } from "../shared/toast";

const OFFLINE_MESSAGE = "You need a connection to open a crisis.";

interface OpenCrisisSheetProps {
  /** The id of the crisis to open, which makes a retry idempotent. Null while the sheet is closed. */
  crisisId: string | null;
  onClose: () => void;
}

/** Keeps the typed name while closed, so that a stray tap on the backdrop loses nothing. */
export function OpenCrisisSheet({ crisisId, onClose }: OpenCrisisSheetProps): ReactElement {
  const { limits } = useConfig();
  const isOffline = !useIsDeviceConnected();
  const { mutateAsync: openCrisis } = useOpenCrisisMutation();
  const { runAction, isRunning } = useOnlineAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCrisisSchema(limits.maxCrisisNameLength)),
    defaultValues: { name: "" },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    if (crisisId === null) {
      return;
    }
    const isOpened = await runAction({
      confirmation: {
        title: "Open this crisis?",
        message: `Everyone will be told about “${name}” now, including external partners.`,
        confirmLabel: "Open crisis",
        cancelLabel: "Cancel",
        isDestructive: true,
      },
      offlineMessage: OFFLINE_MESSAGE,
      failureTitle: "Crisis not opened",
      perform: () => openCrisis({ id: crisisId, name }),
    });
    if (isOpened) {
      showToast({ message: "Crisis opened", tone: "success" });
    }
  });

  return (
    <AppSheet title="Open a crisis" isOpen={crisisId !== null} onClose={onClose}>
      <View style={styles.form}>
        <AppText color="textSecondary">
          Everyone gets a red banner and an email. External partners can use the map and the crisis
          logbook until you close it.
        </AppText>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              label="Crisis name"
              placeholder="What is happening, and where"
              returnKeyType="done"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
            />
          )}
        />
        {isOffline && <Notice tone="amber" icon="cloud-off" message={OFFLINE_MESSAGE} />}
        <Button
          variant="danger"
          icon="crisis-alert"
          label="Open crisis"
          isLoading={isRunning}
          isDisabled={isOffline}
          onPress={() => void submitForm()}
        />
      </View>
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
