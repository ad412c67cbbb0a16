const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const DEV_IMPORTS = {
  group: ["**/dev/**", "@gantry/dev", "@gantry/preview", "react-dom", "react-native-web"],
  message: "The phone app must not import development or browser code.",
};
const BOTTOM_SHEET_IMPORT = {
  name: "@gorhom/bottom-sheet",
  message: "Use AppSheet from components/shared, so that every sheet behaves alike.",
};
const ICON_SET_IMPORT = {
  name: "@expo/vector-icons",
  message: "This entry point bundles every icon font. Use Icon from components/shared.",
};

module.exports = defineConfig([
  globalIgnores([
    "**/.venv/",
    "**/.expo/",
    "**/.cache/",
    "**/dist/",
    "**/test-results/",
    "apps/mobile/src/api/generated/",
  ]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["apps/mobile/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [BOTTOM_SHEET_IMPORT, ICON_SET_IMPORT], patterns: [DEV_IMPORTS] },
      ],
    },
  },
  {
    files: ["apps/mobile/src/components/shared/app-sheet.tsx"],
    rules: {
      "no-restricted-imports": ["error", { paths: [ICON_SET_IMPORT], patterns: [DEV_IMPORTS] }],
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they have to call require.
    files: ["apps/mobile/test/setup.ts", "**/__tests__/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
