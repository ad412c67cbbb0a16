import { ApiClient } from "../../dev/api/api-client";
import { settings } from "../setup/settings";

interface Mail {
  to: { address: string }[];
  subject: string;
  text: string;
}

const inboxApi = new ApiClient(settings.inboxUrl);

export async function emptyInbox(): Promise<void> {
  await inboxApi.send("DELETE", "/email/all");
}

/** Returns the sorted addresses that have received a mail whose body contains `text`. */
export async function listRecipients(text: string): Promise<string[]> {
  const mails = await inboxApi.send<Mail[]>("GET", "/email");
  return mails
    .filter((mail) => mail.text.includes(text))
    .flatMap((mail) => mail.to.map(({ address }) => address))
    .sort();
}
