import { fireEvent, screen } from "@testing-library/react-native";

import { buildComment, buildEvent, getTimeMinutesAgo } from "../../../test/factories";
import { openTab, pressControl, TAB_ROLE } from "../../../test/navigation";
import {
  buildAuthorship,
  listTexts,
  pushChange,
  renderEventDetail,
  renderTab,
  setConnected,
  submitComment,
  submitReport,
} from "../../../test/record-screens";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

describe("the event", () => {
  it("shows its description", async () => {
    device.server.events.put(buildEvent({ description: "Two lanes blocked." }));

    await renderEventDetail(device);

    expect(screen.getByText("Two lanes blocked.")).toBeOnTheScreen();
  });

  it("names the category when the title differs from it", async () => {
    device.server.events.put(buildEvent({ category: "debris" }));

    await renderEventDetail(device);

    expect(screen.getByText("Debris · Kennedy Expy")).toBeOnTheScreen();
  });

  it.each([
    ["the control room", {}, "By Control room"],
    ["a colleague", { reportedBy: "user-2", reporterName: "Dana Kowalski" }, "By Dana Kowalski"],
    ["the user", { reportedBy: "user-fieldAgent", reporterName: "Felix Adams" }, "By You"],
  ])("names %s as its reporter", async (_, reporter, expectedLabel) => {
    device.server.events.put(buildEvent(reporter));

    await renderEventDetail(device);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("shows both times of a report that arrived late", async () => {
    const times = { createdAt: getTimeMinutesAgo(25), receivedAt: getTimeMinutesAgo(5) };
    device.server.events.put(buildEvent({ source: "app", ...times }));

    await renderEventDetail(device);

    expect(screen.getByLabelText("Reported 14:05")).toBeOnTheScreen();
    expect(screen.getByLabelText("Received 14:25")).toBeOnTheScreen();
  });

  it("opens the Map tab from its small map", async () => {
    device.server.events.put(buildEvent());
    await renderEventDetail(device);

    await pressControl("Show on the map");

    expect(screen.getByRole(TAB_ROLE, { name: "Map" })).toBeSelected();
  });

  it("stays on screen with a notice when the centre closes it", async () => {
    const event = buildEvent();
    device.server.events.put(event);
    await renderEventDetail(device);

    await pushChange(() => device.server.events.put({ ...event, status: "closed" }));

    expect(screen.getByText("The control room has closed this event.")).toBeOnTheScreen();
  });
});

describe("an unsent report", () => {
  beforeEach(async () => {
    await renderTab("Events", device);
    await setConnected(device, false);
    await submitReport("Debris");
    await pressControl(/^Debris, /);
  });

  it("says that the control room has not received it", () => {
    expect(
      screen.getByText("The control room has not received this report yet."),
    ).toBeOnTheScreen();
  });

  it("becomes the server's event once it is sent", async () => {
    await setConnected(device, true);
    await advanceTime(1_000);

    expect(screen.getByLabelText("Updated 14:30")).toBeOnTheScreen();
  });

  it("says that it failed when the server refuses it", async () => {
    device.server.refuse("POST /events", 422, "validation_failed");

    await setConnected(device, true);

    expect(screen.getByText("This report could not be sent.")).toBeOnTheScreen();
  });

  it("is not found after it is deleted from the outbox", async () => {
    await pressControl("View in outbox");
    await pressControl(/^Delete/);
    await pressControl("Back");

    await setConnected(device, true);
    await advanceTime(1_000);

    expect(screen.getByText("Event not found")).toBeOnTheScreen();
  });
});

describe("the comment thread", () => {
  beforeEach(() => {
    device.server.events.put(buildEvent({ id: "event-1", commentCount: 1 }));
  });

  it("says when there are no comments", async () => {
    await renderEventDetail(device);

    expect(screen.getByText("No comments yet.")).toBeOnTheScreen();
  });

  it("lists comments oldest first", async () => {
    device.server.comments.put(
      buildComment({ text: "Second note", createdAt: getTimeMinutesAgo(5) }),
      buildComment({ text: "First note", createdAt: getTimeMinutesAgo(15) }),
    );

    await renderEventDetail(device);

    expect(listTexts(/ note$/)).toEqual(["First note", "Second note"]);
  });

  it("reads a comment as one sentence", async () => {
    device.server.comments.put(buildComment({ ...buildAuthorship(15), text: "On site." }));

    await renderEventDetail(device);

    expect(screen.getByLabelText("You, 15 min ago, On site.")).toBeOnTheScreen();
  });

  it("loads the start of a long thread on Show earlier comments", async () => {
    const comments = Array.from({ length: 200 }, (_, index) =>
      buildComment({ createdAt: getTimeMinutesAgo(index) }),
    );
    device.server.comments.put(
      ...comments,
      buildComment({ text: "First note", createdAt: getTimeMinutesAgo(300) }),
    );
    await renderEventDetail(device);

    fireEvent.press(screen.getByText("Show earlier comments"));
    await advanceTime(1_000);

    expect(screen.getByText("First note")).toBeOnTheScreen();
  });

  it("shows a skeleton while loading", async () => {
    device.server.delay("GET /events/:id/comments", 5_000);

    await renderEventDetail(device);

    expect(screen.getByLabelText("Loading comments")).toBeOnTheScreen();
  });

  it("loads on Retry after a server error", async () => {
    device.server.comments.put(buildComment({ text: "On site." }));
    device.server.refuse("GET /events/:id/comments", 503, "service_unavailable");
    await renderEventDetail(device);
    device.server.clearFaults();

    await pressControl("Retry");

    expect(screen.getByText("On site.")).toBeOnTheScreen();
  });

  it("says that comments need a connection when none is cached", async () => {
    await renderTab("Events", device);
    await setConnected(device, false);

    await pressControl(/^Accident, /);

    expect(screen.getByText("Comments will load when you are back online.")).toBeOnTheScreen();
  });

  it("tags an unsent comment as pending", async () => {
    await renderEventDetail(device);
    await setConnected(device, false);

    await submitComment("Lane reopened.");

    expect(screen.getByText("Lane reopened.")).toBeOnTheScreen();
    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  it("drops a cached comment that was deleted while the phone was off", async () => {
    const comment = buildComment({ text: "Wrong event." });
    device.server.comments.put(comment);
    const { unmount } = await renderApp({ device });
    await openTab("Events");
    await pressControl(/^Accident, /);
    await advanceTime(5_000);
    unmount();
    device.server.comments.put({ ...comment, text: "", deletedAt: getTimeMinutesAgo(0) });

    await renderApp({ device, user: null });
    await openTab("Events");
    await pressControl(/^Accident, /);
    await advanceTime(1_000);

    expect(screen.getByText("No comments yet.")).toBeOnTheScreen();
  });
});
