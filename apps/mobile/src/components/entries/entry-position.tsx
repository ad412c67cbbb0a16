import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Coordinate } from "../../adapters/types";
import { radius, spacing } from "../../theme";
import { formatCoordinate } from "../../utils/geo";
import { MiniMap } from "../map/mini-map";
import { AppSheet } from "../shared/app-sheet";
import { AppText } from "../shared/app-text";
import { InlineAction } from "./inline-action";

const MAP_HEIGHT = 240;

/** An entry's position. Its map opens in a sheet, because a native map in each row is too costly. */
export function EntryPosition({ coordinate }: { coordinate: Coordinate }): ReactElement {
  const [isMapOpen, setIsMapOpen] = useState(false);
  const label = formatCoordinate(coordinate);

  return (
    <>
      <InlineAction
        icon="place"
        label={label}
        accessibilityLabel={`Show position ${label} on a map`}
        onPress={() => setIsMapOpen(true)}
      />
      <AppSheet
        title="Position of this entry"
        isOpen={isMapOpen}
        onClose={() => setIsMapOpen(false)}
      >
        <View style={styles.map}>
          <MiniMap coordinate={coordinate} height={MAP_HEIGHT} />
        </View>
        <AppText selectable color="textSecondary">
          {label}
        </AppText>
      </AppSheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", marginBottom: spacing.sm, borderRadius: radius.md },
});
