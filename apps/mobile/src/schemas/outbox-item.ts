import { z } from "zod";

import { attachmentSchema, payloadSchema } from "./submission";

const outboxAttachmentSchema = attachmentSchema.extend({
  uploadState: z.enum(["pending", "uploaded", "failed"]),
});

export const outboxItemSchema = z.object({
  /** Increase this when the stored shape changes, and convert the items of earlier versions. */
  version: z.literal(1),
  /** Also the record's id on the server, which makes a repeated request idempotent. */
  id: z.string(),
  userId: z.string(),
  payload: payloadSchema,
  attachments: z.array(outboxAttachmentSchema),
  createdAt: z.string(),
  state: z.enum(["queued", "sending", "failed"]),
  attempts: z.number(),
  /** Server time in epoch milliseconds while the item backs off, otherwise null. */
  nextAttemptAtMs: z.number().nullable(),
  /** `code` is null when the server gave none. `message` is technical and never shown. */
  lastError: z.object({ code: z.string().nullable(), message: z.string() }).nullable(),
});

export type OutboxAttachment = z.infer<typeof outboxAttachmentSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;
