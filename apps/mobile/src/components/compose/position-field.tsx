import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { EventKind } from "../../api/types";
import type { GpsState } from "../../hooks/use-report-position";
import type { Draft, DraftValues, ReportPosition } from "../../schemas/draft";
import { ACCURACY_LIMIT_METRES, SAME_SPOT_METRES, toReportPosition } from "../../services/location";
import { radius, spacing, useTheme } from "../../theme";
import { formatCoordinate, formatDistance, getDistanceMetres } from "../../utils/geo";
import { MiniMap } from "../map/mini-map";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { Card, CARD_PADDING } from "../shared/card";
import { Icon } from "../shared/icon";
import { IconTile } from "../shared/icon-tile";
import { Notice } from "../shared/notice";
import { Touchable } from "../shared/touchable";
import { FieldError } from "./field-error";
import { GpsProblemNotice } from "./gps-problem-notice";
import { NearbyEventNotice } from "./nearby-event-notice";

const MAP_HEIGHT = 96;
const CAPTION_HEIGHT = 46;

interface PositionFieldProps {
  draft: Draft;
  kind: EventKind;
  gps: GpsState;
  onOpenPinPicker: () => void;
}

function isPhoneElsewhere(distanceMetres: number | null): boolean {
  return distanceMetres !== null && distanceMetres > ACCURACY_LIMIT_METRES;
}

/** `distanceMetres` is from the phone, or null without an accurate fix. */
function getPositionLabel(position: ReportPosition, distanceMetres: number | null): string {
  if (position.accuracyMetres !== null && !isPhoneElsewhere(distanceMetres)) {
    return `Your position, within ${Math.ceil(position.accuracyMetres)} m`;
  }
  if (distanceMetres === null) return `Pin at ${formatCoordinate(position)}`;
  if (distanceMetres < SAME_SPOT_METRES) return "Pin at your position";
  return `Pin ${formatDistance(distanceMetres)} from you`;
}

export function PositionField({
  draft,
  kind,
  gps,
  onOpenPinPicker,
}: PositionFieldProps): ReactElement {
  const { field, fieldState } = useController<DraftValues, "position">({ name: "position" });
  const category = useWatch<DraftValues, "category">({ name: "category" });
  const position = field.value;

  if (!position) {
    return (
      <Card isPadded={false}>
        <View style={styles.clip}>
          <MissingPosition
            isLocating={!gps.problem}
            error={fieldState.error?.message}
            onOpenPinPicker={onOpenPinPicker}
          />
          <GpsProblemNotice gps={gps} />
        </View>
      </Card>
    );
  }

  const phonePosition = gps.fix && toReportPosition(gps.fix);
  const distanceMetres = phonePosition && getDistanceMetres(position, phonePosition);
  const label = getPositionLabel(position, distanceMetres);
  const restoredPosition = draft.values.position;
  const isRestored =
    position.lat === restoredPosition?.lat && position.lng === restoredPosition.lng;
  const isPin = position.accuracyMetres === null;
  return (
    <Card isPadded={false}>
      <View style={styles.clip}>
        <View>
          <MiniMap
            coordinate={position}
            kind={kind}
            category={category ?? undefined}
            height={MAP_HEIGHT}
          />
          {/* It reaches up over the map, whose street names must stay out of the button's name. */}
          <Touchable
            aria-label={`${label}, Adjust position`}
            onPress={onOpenPinPicker}
            style={styles.adjustTarget}
          >
            <View style={styles.caption}>
              <Icon name={isPin ? "place" : "gps-fixed"} color={isPin ? "link" : "green"} />
              <AppText style={styles.text}>{label}</AppText>
              <AppText variant="bodyStrong" color="link">
                Adjust
              </AppText>
            </View>
          </Touchable>
        </View>
        {isRestored && isPhoneElsewhere(distanceMetres) && (
          <Notice
            isFlush
            tone="orange"
            icon="wrong-location"
            message="This pin is from your draft."
            action={{ label: "Use my position", onPress: () => field.onChange(phonePosition) }}
          />
        )}
        <NearbyEventNotice submissionId={draft.id} position={position} category={category} />
      </View>
    </Card>
  );
}

interface MissingPositionProps extends Pick<PositionFieldProps, "onOpenPinPicker"> {
  isLocating: boolean;
  error: string | undefined;
}

function MissingPosition({
  isLocating,
  error,
  onOpenPinPicker,
}: MissingPositionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.missing}>
      <View style={styles.statusRow}>
        {isLocating ? (
          <ActivityIndicator color={colors.link} aria-hidden style={styles.spinner} />
        ) : (
          <IconTile icon="add-location-alt" tone="blue" />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {isLocating ? "Finding your position…" : "Pin required"}
          </AppText>
          {error ? (
            <FieldError message={isLocating ? "Wait a moment, or drop a pin." : error} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {isLocating ? "This takes a few seconds." : "Mark the spot on the map."}
            </AppText>
          )}
        </View>
      </View>
      <Button
        label="Drop a pin"
        icon="place"
        size="small"
        variant={isLocating ? "secondary" : "tinted"}
        onPress={onOpenPinPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: radius.md, overflow: "hidden" },
  adjustTarget: { marginTop: -MAP_HEIGHT, paddingTop: MAP_HEIGHT },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: CAPTION_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  // As tall as the map with its caption, so that the form does not jump when the fix arrives.
  missing: {
    justifyContent: "center",
    gap: spacing.lg,
    minHeight: MAP_HEIGHT + CAPTION_HEIGHT,
    padding: CARD_PADDING,
  },
  statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  spinner: { width: 40, height: 40 },
});
