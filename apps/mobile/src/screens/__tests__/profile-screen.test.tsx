import { act, screen } from "@testing-library/react-native";

import { sendReportOffline } from "../../../test/compose";
import { buildUser } from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime } from "../../../test/test-device";

async function renderProfile(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl("Profile");
  return app;
}

it("shows the user's name and profile", async () => {
  await renderProfile({ user: buildUser("supervisor") });

  expect(screen.getByText("Sam Morgan")).toBeOnTheScreen();
  expect(screen.getByText("Control-room supervisor")).toBeOnTheScreen();
});

describe("sync", () => {
  it("shows the last sync, the live state and the outbox", async () => {
    await renderProfile();

    expect(screen.getByLabelText("Last sync: 14:30")).toBeOnTheScreen();
    expect(screen.getByLabelText("Live updates: Connected")).toBeOnTheScreen();
    expect(screen.getByLabelText("Outbox: Empty")).toBeOnTheScreen();
  });

  it("says why it cannot sync offline", async () => {
    const { device } = await renderProfile();
    await act(async () => device.network.setConnected(false));

    await pressControl(/^Last sync/);

    expect(screen.getByText(/^No connection\./)).toBeOnTheScreen();
  });

  it("shows that live updates stop offline", async () => {
    const { device } = await renderProfile();

    await act(async () => device.network.setConnected(false));

    expect(screen.getByLabelText("Live updates: Disconnected")).toBeOnTheScreen();
  });

  it("syncs when the last sync is pressed", async () => {
    const { device } = await renderProfile();
    device.server.delay("*", 1_000);

    await pressControl("Last sync: 14:30");

    expect(screen.getByLabelText("Last sync: Syncing…")).toBeOnTheScreen();
  });
});

describe("appearance", () => {
  it("follows the system at first", async () => {
    await renderProfile();

    expect(screen.getByRole("radio", { name: "System" })).toBeChecked();
  });

  it("draws the dark theme when chosen", async () => {
    await renderProfile();

    await pressControl("Dark", "radio");

    expect(screen.getByText("Felix Adams")).toHaveStyle({ color: "#F9FAFB" });
  });

  it("applies the choice to native views", async () => {
    const { device } = await renderProfile();
    const setNativeAppearance = jest.spyOn(device.adapters, "setNativeAppearance");

    await pressControl("Dark", "radio");

    expect(setNativeAppearance).toHaveBeenCalledWith("dark");
  });

  it("keeps the choice after a restart", async () => {
    const { device, unmount } = await renderProfile();
    await pressControl("Dark", "radio");
    unmount();

    await renderProfile({ device });

    expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
  });

  it("says when the choice could not be saved", async () => {
    const { device } = await renderProfile();
    device.storage.isFailingWrites = true;

    await pressControl("Dark", "radio");

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  it("returns to Sign-in when confirmed", async () => {
    await renderProfile();

    await pressControl("Sign out");
    await advanceTime();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("stays signed in when declined", async () => {
    const { device } = await renderProfile();
    device.dialogs.nextAnswer = false;

    await pressControl("Sign out");

    expect(screen.getByText("Felix Adams")).toBeOnTheScreen();
  });

  it("warns with the unsent count", async () => {
    const { device } = await renderApp();
    await sendReportOffline(device);
    await pressControl("Profile");

    await pressControl("Sign out");

    expect(device.dialogs.confirmations).toMatchObject([{ title: "Sign out with 1 unsent item?" }]);
  });
});
