import { View } from "react-native";

import { useEventLook, type CategorisedEvent } from "../../hooks/use-event-look";
import { createThemedStyles, radius, useTheme } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon } from "../shared/icon";

/** These leave room for the shadow and the halo, which Android would cut off at the view's edge. */
export const PIN_FRAME_SIZE = 48;
export const SELECTED_PIN_FRAME_SIZE = 64;

const HALO_OPACITY = 0.25;
const MAX_SHOWN_COUNT = 99;

interface EventPinViewProps extends CategorisedEvent {
  isSelected?: boolean;
  isPending?: boolean;
}

/** An incident is round and a measure is square, so that colour is not the only signal. */
export function EventPinView({ kind, category, isSelected, isPending }: EventPinViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon } = useEventLook()({ kind, category });
  const kindColor = kind === "incident" ? colors.pinIncident : colors.pinMeasure;
  const backgroundColor = isPending ? colors.pinPending : kindColor;
  const isSquare = kind === "measure";

  return (
    <View style={[styles.frame, isSelected && styles.selectedFrame]}>
      {isSelected && (
        <View style={[styles.halo, isSquare && styles.squareHalo, { backgroundColor }]} />
      )}
      <View
        style={[
          styles.pin,
          isSelected && styles.selectedPin,
          isSquare && styles.squarePin,
          { backgroundColor },
        ]}
      >
        <Icon name={icon} size={isSelected ? 24 : 18} color="onPrimary" />
      </View>
      {isPending && (
        <View style={[styles.pendingMark, isSelected && styles.selectedPendingMark]}>
          <Icon name="schedule" size={13} color="gray" />
        </View>
      )}
    </View>
  );
}

/** Marks a position that is not an event. */
export function PlainPinView() {
  const styles = useStyles();

  return (
    <View style={[styles.pin, styles.plainPin]}>
      <Icon name="place" size={18} color="onPrimary" />
    </View>
  );
}

export function ClusterView({ count }: { count: number }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <View style={[styles.pin, styles.cluster]}>
        <AppText variant="label" color="onPrimary" allowFontScaling={false} style={styles.count}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </AppText>
      </View>
    </View>
  );
}

const CENTRED = { alignItems: "center", justifyContent: "center" } as const;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { ...CENTRED, width: PIN_FRAME_SIZE, height: PIN_FRAME_SIZE },
  selectedFrame: { width: SELECTED_PIN_FRAME_SIZE, height: SELECTED_PIN_FRAME_SIZE },
  halo: { position: "absolute", inset: 0, borderRadius: radius.pill, opacity: HALO_OPACITY },
  squareHalo: { borderRadius: 18 },
  pin: {
    ...CENTRED,
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.pinOutline,
    boxShadow: shadows.pin,
  },
  selectedPin: { width: 46, height: 46, borderWidth: 2.5 },
  plainPin: { backgroundColor: colors.primary },
  squarePin: { borderRadius: 10 },
  cluster: { width: 36, height: 36, backgroundColor: colors.pinCluster },
  count: { fontSize: 14, fontWeight: "700" },
  pendingMark: {
    ...CENTRED,
    position: "absolute",
    top: 2,
    right: 2,
    width: 17,
    height: 17,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedPendingMark: { top: 6, right: 6 },
}));
