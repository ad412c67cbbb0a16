import "./frame/preview.css";

import { App } from "@gantry/mobile/src/app";
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type { ReactElement } from "react";

import { DevicePanel } from "./frame/device-panel";
import { createPreviewAdapters } from "./stand-ins";
import { DialogHost } from "./stand-ins/dialogs";

const serverUrl =
  new URLSearchParams(window.location.search).get("server") ?? process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) {
  throw new Error("Set EXPO_PUBLIC_API_URL, or open the preview with ?server=URL.");
}
const adapters = createPreviewAdapters(serverUrl);

function Preview(): ReactElement {
  return (
    <div className="preview">
      <main className="phone">
        <App adapters={adapters} />
        <DialogHost />
      </main>
      <DevicePanel />
    </div>
  );
}

// The login popup is redirected to this page. There it only hands the result to its opener.
if (maybeCompleteAuthSession().type !== "success") {
  registerRootComponent(Preview);
}
