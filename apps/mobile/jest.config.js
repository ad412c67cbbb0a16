// A zone with daylight saving time, so that tests of day boundaries mean the same on every machine.
process.env.TZ = "America/Chicago";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "react-error-boundary",
  "supercluster",
  "kdbush",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // Components and screens run on both platforms' presets. Plain logic runs once.
  projects: [
    createProject("ios", ["<rootDir>/**/*.test.ts", "<rootDir>/**/*.test.tsx"]),
    createProject("android", ["<rootDir>/**/*.test.tsx"]),
  ],
  // Jest's default leaves one core idle, which doubles the time on a machine with two.
  maxWorkers: "100%",
  // A worker keeps memory from each file that it has run.
  workerIdleMemoryLimit: "1GB",
  // With a cold cache, the first test of a worker also transpiles the modules that it loads.
  testTimeout: 180_000,
};
