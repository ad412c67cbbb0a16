import { act, screen } from "@testing-library/react-native";

import { sendReportOffline } from "../../../test/compose";
import { buildConfig } from "../../../test/factories";
import { pressControl, TAB_ROLE } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { advanceTime, createTestDevice } from "../../../test/test-device";

describe("Sign-in", () => {
  it("names the authority", async () => {
    await renderApp({ user: null });

    expect(screen.getByText("Lakeshore Mobility Authority")).toBeOnTheScreen();
  });

  it("shows the authority's logo", async () => {
    const device = createTestDevice();
    device.server.config = buildConfig({ authority: { name: "Metro", logoUrl: "/config/logo" } });

    await renderApp({ device, user: null });

    expect(screen.getByLabelText("Metro logo")).toBeOnTheScreen();
  });

  it("opens the tabs after signing in", async () => {
    await renderApp({ user: null });

    await pressControl("Sign in");

    expect(screen.getByRole(TAB_ROLE, { name: "Map", selected: true })).toBeOnTheScreen();
  });

  it("disables the button while signing in", async () => {
    const { device } = await renderApp({ user: null });
    device.server.delay("POST /auth/session", 2_000);

    await pressControl("Sign in");

    expect(screen.getByRole("button", { name: "Signing in…" })).toBeDisabled();
  });

  it.each([
    ["cancel", "Sign-in was cancelled."],
    ["error", "Sign-in did not work. Try again, or contact your administrator."],
  ] as const)("explains the login page's outcome %s", async (outcome, expectedMessage) => {
    const { device } = await renderApp({ user: null });
    device.loginBrowser.outcome = outcome;

    await pressControl("Sign in");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("says when the server cannot be reached", async () => {
    const device = createTestDevice();
    device.server.drop("*");
    await renderApp({ device, user: null });

    await pressControl("Sign in");

    expect(screen.getByText(/^The server cannot be reached/)).toBeOnTheScreen();
  });

  it("says that the session has expired", async () => {
    const { device } = await renderApp();

    device.server.revokeSessions();
    await advanceTime(30_000);

    expect(screen.getByText(/^Your session has expired/)).toBeOnTheScreen();
  });

  it("drops the toast of the session that expired", async () => {
    const { device } = await renderApp();
    await sendReportOffline(device);

    device.server.revokeSessions();
    await act(async () => device.network.setConnected(true));
    await advanceTime(500);

    expect(screen.getByText(/^Your session has expired/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved\./)).toBeNull();
  });

  it("counts the unsent items after expiry", async () => {
    const { device } = await renderApp();
    await sendReportOffline(device);

    device.server.revokeSessions();
    await act(async () => device.network.setConnected(true));
    await advanceTime(30_000);

    expect(screen.getByText(/^1 unsent item is safe on this phone/)).toBeOnTheScreen();
  });
});

describe("Not authorised", () => {
  async function signInWithoutProfile() {
    const { device } = await renderApp({ user: null });
    device.loginBrowser.user = null;
    await pressControl("Sign in");
  }

  it("tells an account without a profile that it is not authorised", async () => {
    await signInWithoutProfile();

    expect(screen.getByText("Your account is not authorised for this app")).toBeOnTheScreen();
  });

  it("returns to Sign-in on sign-out", async () => {
    await signInWithoutProfile();

    await pressControl("Sign out");

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});
