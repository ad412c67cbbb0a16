import { z } from "zod";

import { attachmentSchema, coordinateSchema, mediaKindSchema, targetSchema } from "./submission";

const reportPositionSchema = coordinateSchema.extend({
  /** Null for a pin, which GPS never moves. */
  accuracyMetres: z.number().nullable(),
});

const pickedMediaSchema = z.object({
  id: z.string(),
  kind: mediaKindSchema,
  uri: z.string(),
  durationSec: z.number().nullable(),
});

/** The shared form's values, complete or not. */
export const draftValuesSchema = z.object({
  category: z.string().nullable(),
  text: z.string(),
  position: reportPositionSchema.nullable(),
  attachments: z.array(attachmentSchema),
  /** Media waiting for compression. It is in the draft so that compression resumes after a restart. */
  pickedMedia: z.array(pickedMediaSchema),
});

export const draftSchema = z.object({
  /** Increase this when the stored shape changes, and convert the drafts of earlier versions. */
  version: z.literal(1),
  /** Becomes the outbox item's id, so one draft can never produce two records. */
  id: z.string(),
  userId: z.string(),
  target: targetSchema,
  values: draftValuesSchema,
  /** True while the camera or library is open, when Android may destroy the app's process. */
  isPickerOpen: z.boolean(),
});

export type ReportPosition = z.infer<typeof reportPositionSchema>;
export type DraftValues = z.infer<typeof draftValuesSchema>;
export type Draft = z.infer<typeof draftSchema>;
