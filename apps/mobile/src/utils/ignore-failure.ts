/** For work whose failure the app does not depend on, such as writing a cache to a full disk. */
export async function ignoreFailure(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}
