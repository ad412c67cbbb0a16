import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { createThemedStyles, radius, spacing, TOUCH_TARGET, useTheme } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon, type IconName } from "../shared/icon";
import { Touchable } from "../shared/touchable";

export const TILE_HEIGHT = 76;

interface TileButtonProps {
  label: string;
  onPress: () => void;
}

/** Sits over a tile's top right corner. */
export function RemoveButton({ label, onPress }: TileButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.removeTarget}>
      <View style={styles.removeDisc}>
        <Icon name="close" size={16} color="onPrimary" />
      </View>
    </Touchable>
  );
}

export function SourceTile({
  icon,
  label,
  onPress,
}: TileButtonProps & { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, styles.sourceTile]}>
      <Icon name={icon} size={24} color="link" />
      <AppText variant="label" color="link" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PreparingTileProps {
  label: string;
  /** Undefined when the progress is not known. */
  fraction: number | undefined;
}

export function PreparingTile({ label, fraction }: PreparingTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.tile, styles.preparingTile]}
    >
      <ActivityIndicator color={colors.link} aria-hidden />
      {percent !== undefined && <AppText variant="micro">{percent}%</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: TILE_HEIGHT,
    borderRadius: radius.md,
  },
  sourceTile: { borderWidth: 1, borderStyle: "dashed", borderColor: tones.gray.accent },
  preparingTile: { backgroundColor: colors.mediaPlaceholder },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "flex-end",
    padding: spacing.sm,
  },
  removeDisc: {
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.header,
  },
}));
