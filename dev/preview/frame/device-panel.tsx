import { type ReactElement, useState } from "react";

import {
  DEFAULT_POSITION,
  type DeviceSettings,
  readDeviceSettings,
  writeDeviceSettings,
} from "../stand-ins/device-settings";

const PERMISSION_FIELDS = [
  { key: "locationPermission", label: "Location allowed" },
  { key: "cameraPermission", label: "Camera allowed" },
  { key: "libraryPermission", label: "Library allowed" },
] as const;

const POSITION_FIELDS = [
  { key: "lat", label: "Latitude", step: 0.001 },
  { key: "lng", label: "Longitude", step: 0.001 },
  { key: "accuracyMetres", label: "Accuracy (m)", step: 1 },
] as const;

export function DevicePanel(): ReactElement {
  const [settings, setSettings] = useState(readDeviceSettings);
  const { position } = settings;
  const updateSettings = (changes: Partial<DeviceSettings>): void => {
    const nextSettings = { ...settings, ...changes };
    writeDeviceSettings(nextSettings);
    setSettings(nextSettings);
  };

  return (
    <aside className="device-panel" aria-label="Phone settings">
      <h1>Gantry preview</h1>
      <p>These stand in for the phone&apos;s sensors and settings.</p>
      {PERMISSION_FIELDS.map(({ key, label }) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={settings[key] === "granted"}
            onChange={({ target }) =>
              updateSettings({ [key]: target.checked ? "granted" : "denied" })
            }
          />
        </label>
      ))}
      <label>
        GPS signal
        <input
          type="checkbox"
          checked={position !== null}
          onChange={({ target }) =>
            updateSettings({ position: target.checked ? DEFAULT_POSITION : null })
          }
        />
      </label>
      {position &&
        POSITION_FIELDS.map(({ key, label, step }) => (
          <label key={key}>
            {label}
            <input
              type="number"
              step={step}
              defaultValue={position[key] ?? undefined}
              onChange={({ target }) => {
                if (Number.isFinite(target.valueAsNumber)) {
                  updateSettings({ position: { ...position, [key]: target.valueAsNumber } });
                }
              }}
            />
          </label>
        ))}
      <p>To lose the signal, set the browser&apos;s developer tools to Offline.</p>
    </aside>
  );
}
