import "./frame/preview.css";

import { App } from "@gantry/mobile/src/app";
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type { ReactElement } from "react";

import { PhoneFrame } from "./frame/phone-frame";
import { createPreviewAdapters } from "./stand-ins";
import { DialogHost } from "./stand-ins/dialogs";

const MIN_FRAMED_WIDTH_PX = 700;

const serverUrl =
  new URLSearchParams(window.location.search).get("server") ?? process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) {
  throw new Error("Set EXPO_PUBLIC_API_URL, or open the preview with ?server=URL.");
}
const adapters = createPreviewAdapters(serverUrl);

function PhoneScreen(): ReactElement {
  return (
    <main className="phone">
      <App adapters={adapters} />
      <DialogHost />
    </main>
  );
}

// The login popup is redirected to this page. There it only hands the result to its opener.
if (maybeCompleteAuthSession().type !== "success") {
  registerRootComponent(window.innerWidth >= MIN_FRAMED_WIDTH_PX ? PhoneFrame : PhoneScreen);
}
