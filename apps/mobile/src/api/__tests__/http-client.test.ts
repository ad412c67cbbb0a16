import { HttpClient } from "../http-client";

const DATE_HEADER = "Tue, 12 Jan 2027 20:30:00 GMT";
const REQUEST = { url: "/events/1", isExpectedBody: (body) => body.id === "1" };

function createClient(status, data) {
  const observer = { onApiResponse: jest.fn(), onUnreachable: jest.fn() };
  const httpAdapter = async (config) => ({ config, status, data, headers: { date: DATE_HEADER } });
  return {
    observer,
    client: new HttpClient({ serverUrl: "https://a.test", httpAdapter }, observer),
  };
}

it("returns the expected body", async () => {
  const { client } = createClient(200, '{"id": "1"}');

  await expect(client.sendRequest(REQUEST)).resolves.toEqual({ id: "1" });
});

it("rejects with the code and status of a problem body", async () => {
  const { client } = createClient(409, '{"code": "crisis_closed", "detail": "Closed"}');

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    code: "crisis_closed",
    status: 409,
  });
});

it.each([
  [200, "<html>Sign in</html>", "invalid_response", null],
  [200, '{"id": "2"}', "invalid_response", null],
  [200, '{"id": "1', "invalid_response", null],
  [401, "<html>Sign in</html>", "invalid_response", null],
  [403, "<html>Blocked</html>", "invalid_response", null],
  [413, "Too large", "payload_too_large", 413],
  [429, "Slow down", "unexpected_status", 429],
  [502, "<html>Bad gateway</html>", "unexpected_status", 502],
])("rejects a %i with the body %p as %s", async (responseStatus, body, code, status) => {
  const { client } = createClient(responseStatus, body);

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code, status });
});

it("does not take a 200 page for the 204 of a deletion", async () => {
  const { client } = createClient(200, "<html>Sign in</html>");

  await expect(client.sendRequest({ method: "DELETE", url: "/logbook/1" })).rejects.toMatchObject({
    code: "invalid_response",
  });
});

it("does not pass on the Date header of a captive portal", async () => {
  const { client, observer } = createClient(200, "<html>Sign in</html>");

  await client.sendRequest(REQUEST).catch(() => undefined);

  expect(observer.onApiResponse).not.toHaveBeenCalled();
});
