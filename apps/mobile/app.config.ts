import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BRAND_BACKGROUND = "#111827";

/**
 * A release bundle carries tokens to EXPO_PUBLIC_API_URL, so that address has to use TLS. Expo's
 * tools set NODE_ENV to "production" whenever they bundle for a release.
 */
function checkServerUrl(serverUrl: string | undefined): void {
  if (process.env.NODE_ENV === "production" && !serverUrl?.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build, but is ${JSON.stringify(serverUrl)}.`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  // eslint-disable-next-line expo/no-env-var-destructuring -- Node runs this file, so nothing is inlined
  const {
    EXPO_PUBLIC_API_URL: serverUrl,
    GANTRY_BUNDLE_ID: bundleId = "org.gantry.app",
    GANTRY_ANDROID_MAPS_KEY: androidGoogleMapsApiKey,
  } = process.env;
  checkServerUrl(serverUrl);

  return {
    name: "Gantry",
    slug: "gantry",
    version,
    platforms: ["ios", "android"],
    scheme: bundleId,
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: bundleId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: bundleId,
      // A backup would copy cached records and unsent reports to the user's private cloud account.
      allowBackup: false,
      // The system's camera app records a video's sound, under its own permission.
      blockedPermissions: [
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: BRAND_BACKGROUND,
      },
    },
    plugins: [
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: "Take photos and videos to add to your reports and entries.",
          microphonePermission: "Record sound with the videos that you add to reports and entries.",
          photosPermission: "Choose photos and videos to add to your reports and entries.",
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Show where you are on the map, and place your reports at your position.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      // The splash screen is dark in both appearances.
      ["expo-status-bar", { style: "light" }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["react-native-maps", { androidGoogleMapsApiKey }],
      "@react-native-community/datetimepicker",
      "expo-video",
      "expo-web-browser",
    ],
  };
}
