import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { readDevSettings } from "../settings";
import { isAccountId } from "./accounts";
import { renderAccountPicker, renderErrorPage } from "./pages";
import { createProvider } from "./provider";

const HTML_HEADERS = { "Content-Type": "text/html; charset=utf-8", "Cache-Control": "no-store" };

const { host, ports, loginUrl } = readDevSettings();
const provider = createProvider(loginUrl);
const handleProtocolRequest = provider.callback();

async function handleInteraction(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method !== "POST") {
    await provider.interactionDetails(request, response);
    response.writeHead(200, HTML_HEADERS).end(renderAccountPicker());
    return;
  }
  const accountId = new URLSearchParams(await text(request)).get("account") ?? "";
  if (!isAccountId(accountId)) throw new Error(`account "${accountId}" is not a test account`);
  await provider.interactionFinished(request, response, { login: { accountId } });
}

createServer((request, response) => {
  if (!request.url?.startsWith("/interaction/")) {
    void handleProtocolRequest(request, response);
    return;
  }
  handleInteraction(request, response).catch((error: unknown) => {
    console.error(error);
    response.writeHead(400, HTML_HEADERS).end(renderErrorPage());
  });
}).listen(ports.login, host);
