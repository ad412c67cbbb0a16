import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { PositionFix } from "../../adapters/types";
import type { EventKind } from "../../api/types";
import type { GpsState } from "../../hooks/use-report-position";
import type { DraftValues, ReportPosition } from "../../schemas/draft";
import { ACCURACY_LIMIT_METRES, toReportPosition } from "../../services/location";
import { radius, spacing, TOUCH_TARGET, useTheme } from "../../theme";
import { formatCoordinate, formatDistance, getDistanceMetres } from "../../utils/geo";
import { MiniMap } from "../map/mini-map";
import { AppText } from "../shared/app-text";
import { Button } from "../shared/button";
import { Card, CARD_PADDING } from "../shared/card";
import { Icon } from "../shared/icon";
import { IconTile } from "../shared/icon-tile";
import { Touchable } from "../shared/touchable";
import { FieldError } from "./field-error";
import { GpsProblemNotice } from "./gps-problem-notice";
import { NearbyEventNotice } from "./nearby-event-notice";

const MAP_HEIGHT = 96;

interface PositionFieldProps {
  submissionId: string;
  kind: EventKind;
  gps: GpsState;
  onOpenPinPicker: () => void;
}

function getPositionLabel(position: ReportPosition, fix: PositionFix | null): string {
  const phone = fix && toReportPosition(fix);
  const distanceMetres = phone && getDistanceMetres(position, phone);
  const hasMovedAway = distanceMetres !== null && distanceMetres > ACCURACY_LIMIT_METRES;
  if (position.accuracyMetres !== null && !hasMovedAway) {
    return `Your position, within ${Math.ceil(position.accuracyMetres)} m`;
  }
  if (distanceMetres === null) return `Pin at ${formatCoordinate(position)}`;
  return `Pin ${formatDistance(distanceMetres)} from you`;
}

export function PositionField({
  submissionId,
  kind,
  gps,
  onOpenPinPicker,
}: PositionFieldProps): ReactElement {
  const { field, fieldState } = useController<DraftValues, "position">({ name: "position" });
  const category = useWatch<DraftValues, "category">({ name: "category" });
  const position = field.value;

  if (!position) {
    return (
      <View style={styles.field}>
        <Card isPadded={false}>
          <View style={styles.clip}>
            <MissingPosition isLocating={!gps.problem} onOpenPinPicker={onOpenPinPicker} />
            <GpsProblemNotice gps={gps} />
          </View>
        </Card>
        <FieldError message={fieldState.error?.message} />
      </View>
    );
  }

  const label = getPositionLabel(position, gps.fix);
  const isPin = position.accuracyMetres === null;
  return (
    <Card isPadded={false}>
      <View style={styles.clip}>
        <Touchable aria-label={`Adjust position. ${label}`} onPress={onOpenPinPicker}>
          <MiniMap
            coordinate={position}
            kind={kind}
            category={category ?? undefined}
            height={MAP_HEIGHT}
          />
          <View style={styles.caption}>
            <Icon name={isPin ? "place" : "gps-fixed"} color={isPin ? "link" : "green"} />
            <AppText style={styles.text}>{label}</AppText>
            <AppText variant="bodyStrong" color="link">
              Adjust
            </AppText>
          </View>
        </Touchable>
        <NearbyEventNotice submissionId={submissionId} position={position} category={category} />
      </View>
    </Card>
  );
}

interface MissingPositionProps extends Pick<PositionFieldProps, "onOpenPinPicker"> {
  isLocating: boolean;
}

function MissingPosition({ isLocating, onOpenPinPicker }: MissingPositionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.missing}>
      <View style={styles.statusRow}>
        {isLocating ? (
          <ActivityIndicator color={colors.link} aria-hidden style={styles.spinner} />
        ) : (
          <IconTile icon="add-location-alt" tone="blue" />
        )}
        <View aria-live="polite" style={styles.text}>
          <AppText variant="bodyStrong">
            {isLocating ? "Finding your position…" : "Pin required"}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isLocating ? "This takes a few seconds." : "Show the control room where this is."}
          </AppText>
        </View>
      </View>
      <Button
        label="Drop a pin"
        icon="place"
        size="small"
        variant={isLocating ? "secondary" : "primary"}
        onPress={onOpenPinPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  clip: { borderRadius: radius.md, overflow: "hidden" },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  missing: { gap: spacing.lg, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.lg + 4 },
  statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  spinner: { width: 40, height: 40 },
});
