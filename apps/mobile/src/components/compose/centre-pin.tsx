import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radius } from "../../theme";
import { EventPinView, SELECTED_PIN_FRAME_SIZE } from "../map/event-pin-view";

/** From the map's centre to the centre of the pin's head. */
const STEM_HEIGHT = 48;

type CentrePinProps = Pick<ComponentProps<typeof EventPinView>, "kind" | "category">;

/** Stands on the centre of its parent, with its head raised so that the marked spot stays visible. */
export function CentrePin(pinProps: CentrePinProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.stem} />
      <View style={styles.foot} />
      <View style={styles.head}>
        <EventPinView {...pinProps} isSelected />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  stem: {
    position: "absolute",
    bottom: "50%",
    width: 5,
    height: STEM_HEIGHT,
    borderWidth: 1,
    borderColor: colors.pinOutline,
    backgroundColor: colors.pinCluster,
  },
  foot: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.pinOutline,
    backgroundColor: colors.pinCluster,
    boxShadow: shadows.pin,
  },
  head: {
    position: "absolute",
    bottom: "50%",
    marginBottom: STEM_HEIGHT - SELECTED_PIN_FRAME_SIZE / 2,
  },
}));
