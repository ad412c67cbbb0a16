import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon } from "../shared/icon";

export function getAcknowledgementLabel(isAcknowledged: boolean): string {
  return isAcknowledged ? "Acknowledged" : "Not acknowledged";
}

export function Acknowledgement({ isAcknowledged }: { isAcknowledged: boolean }) {
  return (
    <View style={styles.row}>
      <Icon
        name={isAcknowledged ? "check-circle" : "radio-button-unchecked"}
        size={16}
        color={isAcknowledged ? "green" : "text"}
      />
      <AppText
        variant={isAcknowledged ? "caption" : "label"}
        color={isAcknowledged ? "textSecondary" : "text"}
        style={styles.label}
      >
        {getAcknowledgementLabel(isAcknowledged)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
