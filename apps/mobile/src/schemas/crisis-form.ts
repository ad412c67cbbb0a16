import { z } from "zod";

import { countCodePoints } from "./compose-form";

interface CrisisFormValues {
  name: string;
}

/** The messages are shown to the user. */
export function createCrisisSchema(
  maxNameLength: number,
): z.ZodType<CrisisFormValues, CrisisFormValues> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, "Give the crisis a name.")
      .refine(
        (name) => countCodePoints(name) <= maxNameLength,
        `Use ${maxNameLength} characters or fewer.`,
      ),
  });
}
