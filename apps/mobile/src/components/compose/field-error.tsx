import type { ReactElement } from "react";

import { useAnnouncement } from "../../hooks/use-announcement";
import { AppText } from "../shared/app-text";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="label" color="red">
      {message}
    </AppText>
  );
}
