// Prints the size of each exported phone bundle, and fails if development code is in one.
// Usage: node .ci/check-bundles.mjs EXPORT_DIRECTORY
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const DEVELOPMENT_MODULE =
  /^\/(dev|e2e|bench|apps\/mobile\/test|node_modules\/(react-dom|react-native-web|leaflet))\//;
const ENTRY_MODULE = "/apps/mobile/index.ts";

const exportDirectory = process.argv[2];
const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));
const { fileMetadata } = readJson(join(exportDirectory, "metadata.json"));

for (const platform of ["android", "ios"]) {
  const bundlePath = join(exportDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map lacks ${ENTRY_MODULE}, so its paths have changed.`);
  }
  const leakedModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (leakedModules.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${leakedModules.join("\n")}`);
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB, ${sources.length} modules, no development code`);
}
