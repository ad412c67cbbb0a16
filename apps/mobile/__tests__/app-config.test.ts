import createConfig from "../app.config";

afterEach(() => jest.restoreAllMocks());

function setEnvironment(variables) {
  jest.replaceProperty(process, "env", variables);
}

it.each(["http://gantry.example", undefined])("refuses a release build for %s", (serverUrl) => {
  setEnvironment({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: serverUrl });

  expect(createConfig).toThrow("EXPO_PUBLIC_API_URL must start with https://");
});

it("accepts a release build for an HTTPS server", () => {
  setEnvironment({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://gantry.example" });

  expect(createConfig().name).toBe("Gantry");
});

it("takes the bundle id and the sign-in scheme from the build environment", () => {
  setEnvironment({ GANTRY_BUNDLE_ID: "fr.rennes.gantry" });

  expect(createConfig()).toMatchObject({
    scheme: "fr.rennes.gantry",
    ios: { bundleIdentifier: "fr.rennes.gantry" },
    android: { package: "fr.rennes.gantry" },
  });
});

it("does not ask for Android's microphone permission", () => {
  setEnvironment({});

  expect(createConfig().android.blockedPermissions).toContain("android.permission.RECORD_AUDIO");
});
