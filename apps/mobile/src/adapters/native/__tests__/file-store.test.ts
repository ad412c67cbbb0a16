import { File, Paths } from "expo-file-system";

import { createFileStore } from "../file-store";

it("keeps an imported file after its source in the cache directory is deleted", async () => {
  const files = createFileStore();
  const source = new File(Paths.cache, "picked.jpg");
  source.write("bytes");

  await files.importFile(source.uri, "photo.jpg");
  source.delete();

  expect(await files.getSizeBytes("photo.jpg")).toBe(5);
});

it("reads back the text that it wrote", async () => {
  const files = createFileStore();

  await files.writeText("traffic.json", "{}");

  expect(await files.readText("traffic.json")).toBe("{}");
});

it("has no size for a missing file", async () => {
  expect(await createFileStore().getSizeBytes("missing.jpg")).toBeNull();
});

it("accepts the removal of a missing file", async () => {
  await expect(createFileStore().removeFile("missing.jpg")).resolves.toBeUndefined();
});

it("no longer lists a removed file", async () => {
  const files = createFileStore();
  await files.writeText("old.json", "{}");

  await files.removeFile("old.json");

  expect(await files.listNames()).not.toContain("old.json");
});
