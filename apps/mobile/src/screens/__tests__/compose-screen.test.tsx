import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  buildPickedPhotos,
  enterText,
  openReportForm,
  pickFromLibrary,
} from "../../../test/compose";
import { buildCrisis, buildEvent } from "../../../test/factories";
import { openTab, pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { listSubmissionKeys } from "../../../test/submissions";
import { advanceTime, createTestDevice } from "../../../test/test-device";

async function openCommentForm() {
  const device = createTestDevice();
  device.server.events.put(buildEvent({ id: "event-1", title: "Overturned lorry" }));
  await renderApp({ device });
  await openTab("Events");
  await pressControl(/Overturned lorry/);
  await pressControl("Add comment");
  return device;
}

async function openLogEntryForm() {
  const { device } = await renderApp();
  await openTab("Logbook");
  await pressControl("New entry");
  return device;
}

async function openCrisisEntryForm() {
  const device = createTestDevice();
  device.server.crises.put(buildCrisis({ id: "crisis-1" }));
  await renderApp({ device });
  await openTab("Crisis");
  await pressControl("New entry");
  return device;
}

describe("a new event", () => {
  it("is reported from the map with three taps and no typing", async () => {
    const { device } = await renderApp();

    await pressControl("Report here");
    await pressControl("Accident", "radio");
    await pressControl("Send report");

    expect(device.server.events.list()).toMatchObject([
      { category: "accident", description: "", lat: 41.885, lng: -87.645 },
    ]);
    expect(screen.queryByRole("button", { name: "Send report" })).toBeNull();
  });

  it("confirms that the report has arrived", async () => {
    await openReportForm();

    await pressControl("Accident", "radio");
    await pressControl("Send report");

    expect(screen.getByText("Your report reached the control room.")).toBeOnTheScreen();
  });

  it("says that an offline report is saved", async () => {
    const { device } = await openReportForm();
    act(() => device.network.setConnected(false));

    await pressControl("Accident", "radio");
    await pressControl("Send report");

    expect(screen.getByText(/^Saved\. Your report will be sent when/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Outbox, 1 unsent" })).toBeOnTheScreen();
  });

  it("needs a category", async () => {
    const { device } = await openReportForm();

    await pressControl("Send report");

    expect(screen.getByText("Choose a category.")).toBeOnTheScreen();
    expect(device.server.events.list()).toEqual([]);
  });

  it("clears an incident's category on switching to measures", async () => {
    await openReportForm();
    await pressControl("Accident", "radio");

    await pressControl("Measure", "radio");
    await pressControl("Send report");

    expect(screen.getByRole("radio", { name: "Roadworks" })).not.toBeChecked();
    expect(screen.getByText("Choose a category.")).toBeOnTheScreen();
  });

  it("is queued once when Send is tapped three times", async () => {
    const { device } = await openReportForm();
    await pressControl("Accident", "radio");
    const sendButton = screen.getByRole("button", { name: "Send report" });

    act(() => [1, 2, 3].forEach(() => fireEvent.press(sendButton)));
    await advanceTime();

    expect(device.server.listRequests("POST /events")).toHaveLength(1);
  });

  it("stays open with its text when it cannot be stored", async () => {
    const { device } = await openReportForm();
    await pressControl("Accident", "radio");
    await enterText("Description", "Two lanes blocked");
    device.storage.isFailingWrites = true;

    await pressControl("Send report");

    expect(screen.getByText(/^This report could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Description")).toHaveDisplayValue("Two lanes blocked");
  });

  it("is sent by a second tap once storage works again", async () => {
    const { device } = await openReportForm();
    await pressControl("Accident", "radio");
    device.storage.isFailingWrites = true;
    await pressControl("Send report");
    device.storage.isFailingWrites = false;

    await pressControl("Send report");

    expect(device.server.events.list()).toHaveLength(1);
    expect(listSubmissionKeys(device)).toEqual([]);
  });
});

describe("a comment", () => {
  it("is sent to its event with the text as typed", async () => {
    const device = await openCommentForm();

    await enterText("Comment", " <b>Tow truck</b> 🚚\nمرحبا ");
    await pressControl("Send comment");

    expect(device.server.comments.list()).toMatchObject([
      { eventId: "event-1", text: " <b>Tow truck</b> 🚚\nمرحبا " },
    ]);
  });

  it("needs text or media", async () => {
    await openCommentForm();

    await enterText("Comment", "  ");
    await pressControl("Send comment");

    expect(screen.getByText("Write something, or add a photo or video.")).toBeOnTheScreen();
  });

  it("drops that error once a photo is added", async () => {
    const device = await openCommentForm();
    await pressControl("Send comment");

    await pickFromLibrary(device, buildPickedPhotos(1));

    expect(screen.queryByText("Write something, or add a photo or video.")).toBeNull();
  });

  it("counts an emoji as one character", async () => {
    await openCommentForm();

    await enterText("Comment", "🚧".repeat(2_000));

    expect(screen.getByText("2,000 of 2,000")).toBeOnTheScreen();
    expect(screen.queryByText(/^Shorten/)).toBeNull();
  });

  it("says by how much it is too long, and is not sent", async () => {
    const device = await openCommentForm();

    await enterText("Comment", "x".repeat(2_012));
    await pressControl("Send comment");

    expect(screen.getByText("Shorten this by 12 characters.")).toBeOnTheScreen();
    expect(device.server.comments.list()).toEqual([]);
  });
});

describe("an entry", () => {
  it("of 4,000 characters with five photos is sent on the first tap", async () => {
    const device = await openLogEntryForm();
    await pressControl("Handover", "radio");
    await pickFromLibrary(device, buildPickedPhotos(5));
    await enterText("Entry", "x".repeat(4_000));

    await pressControl("Send entry");

    const [entry] = device.server.logEntries.list();
    expect([entry?.category, entry?.text.length, entry?.media.length]).toEqual([
      "handover",
      4_000,
      5,
    ]);
  });

  it("needs a category", async () => {
    await openLogEntryForm();

    await enterText("Entry", "Barrier repaired");
    await pressControl("Send entry");

    expect(screen.getByText("Choose a category.")).toBeOnTheScreen();
  });

  it("is sent to the open crisis", async () => {
    const device = await openCrisisEntryForm();

    await pressControl("Decision", "radio");
    await enterText("Entry", "Both directions stay closed");
    await pressControl("Send entry");

    expect(device.server.crisisEntries.list()).toMatchObject([
      { crisisId: "crisis-1", category: "decision" },
    ]);
  });

  it("warns when its crisis closes while it is being written", async () => {
    const device = await openCrisisEntryForm();
    await enterText("Entry", "Pump 2 has stopped");

    device.server.crises.put(buildCrisis({ id: "crisis-1", status: "closed" }));
    await advanceTime(1_000);

    expect(screen.getByText(/^This crisis has been closed/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Entry")).toHaveDisplayValue("Pump 2 has stopped");
  });
});

it("lays the categories out in two columns with 200% text", async () => {
  // React Native's Jest preset reports a font scale of 2.
  await openReportForm();

  const [, firstCell] = screen.getByLabelText("Category").findAllByType("View");
  expect(firstCell).toHaveStyle({ width: "50%" });
});
