import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useDiscardConfirmation } from "../../hooks/use-discard-confirmation";
import { useOpenCrisis } from "../../hooks/use-crisis";
import type { Draft } from "../../schemas/draft";
import { toMediaItem } from "../../services/media-preparation";
import { spacing } from "../../theme";
import { MediaStrip } from "../media/media-strip";
import { AppText } from "../shared/app-text";
import { Badge } from "../shared/badge";
import { Card } from "../shared/card";
import { THUMBNAIL_SIZE } from "./outbox-attachments";
import { SubmissionActions } from "./submission-actions";
import { SubmissionHeading } from "./submission-heading";

interface DraftCardProps {
  draft: Draft;
  onDelete: (draft: Draft) => Promise<void>;
}

export function DraftCard({ draft, onDelete }: DraftCardProps): ReactElement {
  const navigation = useNavigation();
  const confirmDeletion = useDiscardConfirmation();
  const openCrisisId = useOpenCrisis()?.id;
  const { target, values } = draft;
  const isForClosedCrisis = target.type === "crisisEntry" && target.crisisId !== openCrisisId;

  function openForm(): void {
    navigation.navigate("Compose", { target });
  }

  return (
    <Card style={styles.card}>
      <SubmissionHeading
        type={target.type}
        categoryId={values.category}
        text={values.text}
        badge={<Badge label="Draft" tone="gray" icon="edit" />}
      />
      <MediaStrip items={values.attachments.map(toMediaItem)} size={THUMBNAIL_SIZE} />
      <AppText variant="caption" color="textSecondary">
        {isForClosedCrisis ? "Its crisis has been closed." : "Not sent until you finish it."}
      </AppText>
      <SubmissionActions
        mainAction={isForClosedCrisis ? null : { label: "Edit", icon: "edit", onPress: openForm }}
        text={values.text}
        onDelete={() =>
          void confirmDeletion({ noun: "draft", deleteSubmission: () => onDelete(draft) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
});
