import { z } from "zod";

export const coordinateSchema = z.object({ lat: z.number(), lng: z.number() });

export const mediaKindSchema = z.enum(["photo", "video"]);

/** A photo or video that is compressed, in the file store and ready to upload. */
export const attachmentSchema = z.object({
  id: z.string(),
  kind: mediaKindSchema,
  fileName: z.string(),
  posterName: z.string().nullable(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
});

const eventTargetSchema = z.object({ type: z.literal("event") });
const commentTargetSchema = z.object({ type: z.literal("comment"), eventId: z.string() });
const logEntryTargetSchema = z.object({ type: z.literal("logEntry") });
const crisisEntryTargetSchema = z.object({ type: z.literal("crisisEntry"), crisisId: z.string() });

/** The kind of record that a submission creates, and its parent. */
export const targetSchema = z.discriminatedUnion("type", [
  eventTargetSchema,
  commentTargetSchema,
  logEntryTargetSchema,
  crisisEntryTargetSchema,
]);

/** A target with the content of its record. */
export const payloadSchema = z.discriminatedUnion("type", [
  eventTargetSchema.extend({ category: z.string(), text: z.string(), position: coordinateSchema }),
  commentTargetSchema.extend({ text: z.string() }),
  logEntryTargetSchema.extend({ category: z.string(), text: z.string() }),
  crisisEntryTargetSchema.extend({ category: z.string(), text: z.string() }),
]);

export type Attachment = z.infer<typeof attachmentSchema>;
export type SubmissionTarget = z.infer<typeof targetSchema>;
export type SubmissionPayload = z.infer<typeof payloadSchema>;
