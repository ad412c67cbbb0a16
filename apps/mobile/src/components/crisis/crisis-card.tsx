import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Crisis } from "../../api/types";
import { useServerNow } from "../../hooks/use-server-time";
import { spacing } from "../../theme";
import { formatCrisisPeriod } from "../../utils/crisis-text";
import { buildSpokenLabel } from "../../utils/record-text";
import { AppText } from "../shared/app-text";
import { Badge } from "../shared/badge";
import { Card } from "../shared/card";
import { Icon } from "../shared/icon";

interface CrisisCardProps {
  crisis: Crisis;
  onPress: () => void;
}

export function CrisisCard({ crisis, onPress }: CrisisCardProps): ReactElement {
  const period = formatCrisisPeriod(crisis, useServerNow());
  const isOpen = crisis.status === "open";

  return (
    <Card
      accent={isOpen ? "red" : "gray"}
      accessibilityLabel={buildSpokenLabel([crisis.name, period, isOpen ? "open" : "closed"])}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.names}>
        <AppText variant="heading" numberOfLines={2}>
          {crisis.name}
        </AppText>
        <AppText variant="subtitle" color="textSecondary">
          {period}
        </AppText>
      </View>
      {isOpen && <Badge label="Open" tone="red" hasDot />}
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1 },
});
