import type { TestServer } from "./testServer";

const realFetch = fetch;

afterEach(() => jest.restoreAllMocks());

interface SentRequest extends RequestInit {
  /** Method and path, as "PUT /backup/sessions". */
  route: string;
  query: string;
}

type Interceptor = (request: SentRequest, forward: () => Promise<Response>) => Promise<Response>;

/** Returns a list that collects each request to the API. `intercept` can delay or fail them. */
export function interceptRequests(
  server: TestServer,
  intercept: Interceptor = (_request, forward) => forward(),
): SentRequest[] {
  const requests: SentRequest[] = [];
  jest.spyOn(globalThis, "fetch").mockImplementation((url, init) => {
    const { origin, pathname, search } = new URL(String(url));
    if (origin !== server.apiUrl) {
      return realFetch(url, init);
    }
    const request = { ...init, route: `${init?.method} ${pathname}`, query: search };
    requests.push(request);
    return intercept(request, () => realFetch(url, init));
  });
  return requests;
}

/** Fails each request to `route` until `jest.restoreAllMocks` is called. */
export function failRequests(server: TestServer, route: string): void {
  interceptRequests(server, (request, forward) =>
    request.route === route ? Promise.reject(new TypeError("Network request failed")) : forward(),
  );
}
