import { setImmediate } from "node:timers/promises";

const realFetch = fetch;

/** Carries the requests that the phone sends to `baseUrl`. Other clients are unaffected. */
export class SimulatedNetwork {
  readonly baseUrl: string;
  /** Routes, as "PUT /backup/sessions", that get a 503 and do not reach the server. */
  refusedRoutes: RegExp | null = null;
  /** Routes that the server handles, but whose response does not arrive. */
  unansweredRoutes: RegExp | null = null;

  private readonly apiUrl: string;
  private readonly isConnected: () => boolean;
  private readonly pendingRequests = new Set<Promise<unknown>>();
  private readonly fetchSpy = jest.spyOn(globalThis, "fetch");

  constructor(apiUrl: string, isConnected: () => boolean) {
    this.apiUrl = apiUrl;
    this.baseUrl = `${apiUrl}/phone`;
    this.isConnected = isConnected;
    this.fetchSpy.mockImplementation((url, init) =>
      String(url).startsWith(this.baseUrl)
        ? this.trackRequest(this.forwardRequest(String(url).slice(this.baseUrl.length), init))
        : realFetch(url, init),
    );
  }

  /** Requests are the phone's only real I/O, so without one its services have nothing left to do. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingRequests);
      await setImmediate();
    } while (this.pendingRequests.size > 0);
  }

  stop(): void {
    this.fetchSpy.mockRestore();
  }

  private trackRequest(request: Promise<Response>): Promise<Response> {
    this.pendingRequests.add(request);
    return request.finally(() => this.pendingRequests.delete(request));
  }

  private async forwardRequest(path: string, init: RequestInit): Promise<Response> {
    const route = `${init.method} ${path}`;
    if (!this.isConnected()) {
      throw new TypeError(`${route} was not sent`);
    }
    if (this.refusedRoutes?.test(route)) {
      return createBufferedResponse(503, "Service Unavailable");
    }
    const response = await realFetch(this.apiUrl + path, init);
    const text = await response.text();
    if (!this.isConnected() || this.unansweredRoutes?.test(route)) {
      throw new TypeError(`The response to ${route} was lost`);
    }
    return createBufferedResponse(response.status, text);
  }
}

/** Its body needs no further I/O, which `waitUntilIdle` would miss. */
function createBufferedResponse(status: number, text: string): Response {
  return { status, text: async () => text } as Response;
}
