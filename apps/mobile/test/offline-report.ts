import { act } from "@testing-library/react-native";

import type { Services } from "../src/services/create-services";

/** Puts a text-only report by the signed-in user into the outbox, without the form. */
export async function queueReport(services: Services, id: string): Promise<void> {
  const position = { lat: 41.88, lng: -87.63, accuracyMetres: 8 };
  await act(() =>
    services.outbox.submitDraft({
      version: 1,
      id,
      userId: services.session.store.getState().user?.id ?? "",
      target: { type: "event" },
      values: { category: "accident", text: "", position, attachments: [], pickedMedia: [] },
      isPickerOpen: false,
    }),
  );
}
