import type { ReactElement } from "react";

import { DevicePanel } from "./device-panel";

/** Loads this page again in a phone-sized iframe, where window sizes and modals match a phone's. */
export function PhoneFrame(): ReactElement {
  return (
    <div className="frame-page">
      <iframe title="Gantry" src={window.location.href} />
      <DevicePanel />
    </div>
  );
}
