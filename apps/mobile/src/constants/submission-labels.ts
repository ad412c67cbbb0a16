import type { IconName } from "../components/shared/icon";
import type { SubmissionTarget } from "../schemas/submission";

interface SubmissionLabels {
  /** What a sentence calls it. */
  noun: string;
  name: string;
  icon: IconName;
  formTitle: string;
  textLabel: string;
  textPlaceholder: string;
}

export const SUBMISSION_LABELS: Record<SubmissionTarget["type"], SubmissionLabels> = {
  event: {
    noun: "report",
    name: "New event",
    icon: "add-location-alt",
    formTitle: "New event",
    textLabel: "Description",
    textPlaceholder: "What is happening? Direction, lanes blocked…",
  },
  comment: {
    noun: "comment",
    name: "Comment",
    icon: "chat-bubble-outline",
    formTitle: "Add comment",
    textLabel: "Comment",
    textPlaceholder: "What has changed? What should others know?",
  },
  logEntry: {
    noun: "entry",
    name: "Logbook entry",
    icon: "menu-book",
    formTitle: "New logbook entry",
    textLabel: "Entry",
    textPlaceholder: "What was done, seen or handed over?",
  },
  crisisEntry: {
    noun: "entry",
    name: "Crisis entry",
    icon: "crisis-alert",
    formTitle: "New crisis entry",
    textLabel: "Entry",
    textPlaceholder: "What is the situation? What was decided?",
  },
};
