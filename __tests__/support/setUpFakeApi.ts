import { type ErrorCode, STATUS_BY_ERROR_CODE } from "@hapjang/contracts/api/errors";

/** Replaces `fetch` during each test of the file. A route without a response is unreachable. */
export function setUpFakeApi() {
  const responseByRoute = new Map<string, { status: number; body?: object }>();
  let fetchSpy: jest.SpyInstance;

  beforeEach(() => {
    responseByRoute.clear();
    fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (path, { method }) => {
      const response = responseByRoute.get(`${method} ${path}`);
      if (!response) {
        throw new TypeError(`No response is set for ${method} ${path}`);
      }
      return { status: response.status, text: async () => JSON.stringify(response.body) ?? "" };
    });
  });
  afterEach(() => fetchSpy.mockRestore());

  return {
    setResponse: (route: string, body?: object) =>
      responseByRoute.set(route, { status: body ? 200 : 204, body }),
    setError: (route: string, code: ErrorCode) =>
      responseByRoute.set(route, {
        status: STATUS_BY_ERROR_CODE[code],
        body: { error: { code, message: code } },
      }),
    setUnreachable: (route: string) => responseByRoute.delete(route),
    getRequestBodies: (route: string) =>
      fetchSpy.mock.calls
        .filter(([path, { method }]) => `${method} ${path}` === route)
        .map(([, { body }]) => body && JSON.parse(body)),
  };
}
