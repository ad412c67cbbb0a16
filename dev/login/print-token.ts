import { readDevSettings } from "../settings";
import { runCommand, StartupError } from "../startup-error";
import { ACCOUNTS, isAccountId } from "./accounts";
import { signIn } from "./sign-in";

await runCommand(async () => {
  const accountId = process.argv[2] ?? "";
  if (!isAccountId(accountId)) {
    throw new StartupError(
      `Usage: npm run -s dev:token -- ACCOUNT\nACCOUNT must be one of ${Object.keys(ACCOUNTS).join(", ")}; got "${accountId}".`,
    );
  }
  const { serverUrl } = readDevSettings();
  await fetch(`${serverUrl}/health`).catch(() => {
    throw new StartupError(
      `No server answers at ${serverUrl}. Start it with "npm run dev" or "npm run dev:backend".`,
    );
  });
  console.log(JSON.stringify(await signIn(serverUrl, accountId), null, 2));
});
