import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";

import type { AccountId } from "../../dev/login/accounts";
import type { DeviceSettings } from "../../dev/preview/stand-ins/device-settings";
import { EXPORT_DIRECTORY, settings } from "../setup/settings";
import { ConsoleMonitor } from "../support/console-monitor";
import { ComposeForm } from "./compose-form";
import { MapScreen } from "./map-screen";

const APP_FILE_URLS = `${settings.previewUrl}/**`;

export type TabName = "Map" | "Events" | "Alerts" | "Alarms" | "Logbook" | "Crisis";

/** One browser profile with the app in it: its own storage, login cookie and network. */
export class Phone {
  readonly monitor: ConsoleMonitor;
  readonly form: ComposeForm;
  readonly map: MapScreen;

  constructor(readonly page: Page) {
    this.monitor = new ConsoleMonitor(page.context());
    this.form = new ComposeForm(page);
    this.map = new MapScreen(page);
  }

  /** Starts the app. When it is running, this is a restart that keeps only what the app has stored. */
  async launchApp(): Promise<void> {
    await this.page.goto(`${settings.previewUrl}/?server=${settings.serverUrl}`);
  }

  async signIn(accountId: AccountId): Promise<void> {
    const [loginPage] = await Promise.all([
      this.page.waitForEvent("popup"),
      this.tapButton("Sign in"),
    ]);
    await loginPage.locator(`button[value="${accountId}"]`).click();
    await expect(this.getButton(/^(Profile|Sign out)/)).toBeVisible();
  }

  async signOut(): Promise<void> {
    await this.openProfile();
    await this.tapButton("Sign out");
    await this.answerDialog("Sign out");
  }

  /** Sets the position and the permissions that the stand-in adapters report. */
  async setDevice(device: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      (value) => localStorage.setItem("gantry.preview.device", value),
      JSON.stringify(device),
    );
  }

  /** Cuts the network. The app's own files stay readable, as they are on a phone. */
  async goOffline(): Promise<void> {
    this.monitor.allowRequestFailure(/ERR_INTERNET_DISCONNECTED/);
    await this.page.route(APP_FILE_URLS, (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: path.join(EXPORT_DIRECTORY, pathname === "/" ? "index.html" : pathname),
      });
    });
    await this.page.context().setOffline(true);
    await expect(this.getText(/^Offline/)).toBeVisible();
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.unroute(APP_FILE_URLS);
  }

  /** Resolves once every list has synced and the live socket is up, so later changes arrive through it. */
  async waitForFirstSync(): Promise<void> {
    await this.openProfile();
    await expect(this.getText("Connected")).toBeVisible();
    await expect(this.getButton(/^Last sync.*\d\d:\d\d/)).toBeVisible();
    await this.tapButton("Back");
  }

  /** Returns everything in the app's key-value storage, as one text. */
  readStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Returns the names in the stand-in file store. */
  listStoredFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const readResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
        new Promise((resolve) =>
          request.addEventListener("success", () => resolve(request.result)),
        );
      const database = await readResult(indexedDB.open("gantry-preview"));
      const names = await readResult(
        database.transaction("files").objectStore("files").getAllKeys(),
      );
      database.close();
      return names.map(String);
    });
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole("tab", { name: new RegExp(`^${name}`) });
  }

  /** A card's label is its whole row as one sentence, so cards are found with this too. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Other tabs and screens stay in the document, so this leaves out what is hidden. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  getDialog(): Locator {
    return this.page.getByRole("alertdialog");
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).click();
  }

  async openProfile(): Promise<void> {
    await this.tapButton(/^Profile/);
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async answerDialog(buttonLabel: string): Promise<void> {
    await this.getDialog().getByRole("button", { name: buttonLabel, exact: true }).click();
  }
}
