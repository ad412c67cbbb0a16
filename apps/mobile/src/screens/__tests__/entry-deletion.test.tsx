import { screen } from "@testing-library/react-native";

import {
  buildComment,
  buildCrisis,
  buildCrisisEntry,
  buildEvent,
  buildLogEntry,
  buildUser,
  NOW_MS,
} from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import {
  buildAuthorship,
  renderEventDetail,
  renderTab,
  setConnected,
} from "../../../test/record-screens";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

const MINUTE_MS = 60_000;

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function renderComment(minutesAgo: number, author = buildUser()) {
  device.server.events.put(buildEvent({ id: "event-1", commentCount: 1 }));
  device.server.comments.put(
    buildComment({ ...buildAuthorship(minutesAgo, author), text: "On site." }),
  );
  await renderEventDetail(device);
}

describe("the delete window", () => {
  it.each([
    ["correct", 0],
    ["20 minutes fast", 20],
    ["20 minutes slow", -20],
  ])("follows server time when the phone's clock is %s", async (_, errorMinutes) => {
    jest.setSystemTime(NOW_MS + errorMinutes * MINUTE_MS);
    device.server.clockOffsetMs = -errorMinutes * MINUTE_MS;

    await renderComment(3);

    expect(screen.getByRole("button", { name: "Delete comment, 7 min left" })).toBeOnTheScreen();
  });

  it("counts the last minute in seconds", async () => {
    await renderComment(9);

    await advanceTime(30_000);

    expect(screen.getByText("Delete comment · 30 s left")).toBeOnTheScreen();
  });

  it("ends while the comment is on screen", async () => {
    await renderComment(9);

    await advanceTime(MINUTE_MS + 1_000);

    expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
  });

  it("is not offered on another author's comment", async () => {
    await renderComment(3, buildUser("onCall"));

    expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
  });
});

describe("deleting a comment", () => {
  beforeEach(() => renderComment(5));

  it("removes it after confirmation", async () => {
    await pressControl(/^Delete comment/);

    expect(screen.queryByText("On site.")).toBeNull();
    expect(device.server.comments.list()).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  it("keeps it when the confirmation is cancelled", async () => {
    device.dialogs.nextAnswer = false;

    await pressControl(/^Delete comment/);

    expect(device.server.comments.list()).toMatchObject([{ deletedAt: null }]);
  });

  it("explains the server's refusal after 10 minutes", async () => {
    device.server.refuse("DELETE /events/:id/comments/:id", 409, "delete_window_expired");

    await pressControl(/^Delete comment/);

    expect(device.dialogs.messages).toEqual([
      {
        title: "Comment not deleted",
        message: "This can no longer be deleted: the 10 minutes have passed.",
      },
    ]);
  });

  it("asks for a connection while offline", async () => {
    await setConnected(device, false);

    await pressControl(/^Delete comment/);

    expect(device.dialogs.messages).toEqual([
      { title: "You are offline", message: "You need a connection to delete this comment." },
    ]);
  });
});

it("deletes a log entry", async () => {
  device.server.logEntries.put(buildLogEntry(buildAuthorship(5)));
  await renderTab("Logbook", device);

  await pressControl(/^Delete entry/);

  expect(screen.getByText("No entries yet")).toBeOnTheScreen();
});

it("deletes a crisis entry", async () => {
  device.server.crises.put(buildCrisis({ id: "crisis-1" }));
  device.server.crisisEntries.put(buildCrisisEntry(buildAuthorship(5)));
  await renderTab("Crisis", device);

  await pressControl(/^Delete entry/);

  expect(screen.getByText("No entries yet")).toBeOnTheScreen();
});
