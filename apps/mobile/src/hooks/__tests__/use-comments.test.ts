import { act } from "@testing-library/react-native";

import { buildComment } from "../../../test/factories";
import { listIds, renderHookWithServices } from "../../../test/render-with-services";
import { advanceTime, createTestDevice } from "../../../test/test-device";
import { useComments, useDeleteComment } from "../use-comments";

describe("deleting a comment", () => {
  async function renderThread() {
    const device = createTestDevice();
    device.server.drop("GET /live");
    device.server.comments.put(buildComment({ id: "comment-1" }));
    const useThread = () => ({ thread: useComments("event-1"), deletion: useDeleteComment() });
    return renderHookWithServices(useThread, { device });
  }

  it("removes it without waiting for a sync", async () => {
    const { result } = await renderThread();

    act(() => result.current.deletion.mutate(result.current.thread.items[0]));
    await advanceTime();

    expect(result.current.thread.items).toEqual([]);
  });

  it("keeps it when the server refuses", async () => {
    const { result, device } = await renderThread();
    device.server.refuse("DELETE /events/:id/comments/:id", 409, "delete_window_expired");

    act(() => result.current.deletion.mutate(result.current.thread.items[0]));
    await advanceTime();

    expect(result.current.deletion.error.code).toBe("delete_window_expired");
    expect(listIds(result.current.thread)).toEqual(["comment-1"]);
  });
});
