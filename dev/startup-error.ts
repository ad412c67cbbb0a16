/** A problem with the developer's machine or settings. Its message names the fix. */
export class StartupError extends Error {}

/** Runs a command's main function, and prints a StartupError without a stack trace. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(`\n${error.message}\n`);
    process.exitCode = 1;
  }
}
