import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Button } from "../shared/button";
import type { IconName } from "../shared/icon";
import { showToast } from "../shared/toast";

interface SubmissionActionsProps {
  mainAction: { label: string; icon: IconName; onPress: () => void } | null;
  text: string;
  onDelete: () => void;
}

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast({ message: "Text copied.", tone: "success" });
  else showToast({ message: "The text could not be copied.", tone: "error" });
}

export function SubmissionActions({
  mainAction,
  text,
  onDelete,
}: SubmissionActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      {mainAction && <Button {...mainAction} variant="secondary" style={styles.button} />}
      {text.trim() !== "" && (
        <Button
          label="Copy"
          accessibilityLabel="Copy text"
          icon="content-copy"
          variant="secondary"
          onPress={() => void copyText(text)}
          style={styles.button}
        />
      )}
      <Button
        label="Delete"
        icon="delete-outline"
        variant="destructive"
        onPress={onDelete}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs + 2 },
});
