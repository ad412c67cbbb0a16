import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppSheet } from "../shared/app-sheet";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";

interface LeaveSheetProps {
  isOpen: boolean;
  noun: string;
  onKeepDraft: () => void;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function LeaveSheet({
  isOpen,
  noun,
  onKeepDraft,
  onDiscard,
  onKeepEditing,
}: LeaveSheetProps): ReactElement {
  return (
    <AppSheet isOpen={isOpen} onClose={onKeepEditing} title="Leave without sending?">
      <AppText color="textSecondary">
        This {noun} has not been sent. A draft stays on this phone until you finish it.
      </AppText>
      <View style={styles.actions}>
        <Button label="Keep draft" onPress={onKeepDraft} />
        <Button label={`Discard ${noun}`} variant="destructive" size="large" onPress={onDiscard} />
        <Button label="Continue editing" variant="link" onPress={onKeepEditing} />
      </View>
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
