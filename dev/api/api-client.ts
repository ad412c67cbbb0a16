type Method = "GET" | "POST" | "PUT" | "DELETE";

/** Calls the server with one credential: an access token, the centre's key, or none. */
export class ApiClient {
  constructor(
    private readonly serverUrl: string,
    private readonly credential?: string,
  ) {}

  /** Returns the response, whatever its status. */
  request(method: Method, path: string, body?: object): Promise<Response> {
    const headers = new Headers();
    if (this.credential) headers.set("Authorization", `Bearer ${this.credential}`);
    if (body instanceof FormData) return fetch(this.serverUrl + path, { method, headers, body });
    if (body) headers.set("Content-Type", "application/json");
    return fetch(this.serverUrl + path, { method, headers, body: JSON.stringify(body) });
  }

  /** Returns the JSON body of a successful response, and throws on any other. */
  async send<Result>(method: Method, path: string, body?: object): Promise<Result> {
    const response = await this.request(method, path, body);
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Result;
  }
}
