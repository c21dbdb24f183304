import { setUpServerPerFile, type TestUser } from "../../support/testServer";

const server = setUpServerPerFile();
let user: TestUser;
beforeAll(async () => {
  user = await server.signIn();
});

async function putRawBody(body: string | undefined, headers = {}) {
  const response = await fetch(`${server.apiUrl}/backup/sessions`, {
    method: "PUT",
    headers: {
      Authorization: `Bearer ${user.token}`,
      "Content-Type": "application/json",
      ...headers,
    },
    body,
  });
  return { status: response.status, ...(await response.json()).error };
}

test.each([
  ["truncated JSON", '{"sessions": [', {}, 400, "invalid_json"],
  ["a JSON primitive", "null", {}, 400, "invalid_json"],
  ["a raw NUL character", '{"sessions": "\0"}', {}, 400, "invalid_json"],
  ["an array", "[]", {}, 400, "invalid_request"],
  ["no body", undefined, {}, 400, "invalid_request"],
  [
    "deep nesting",
    `{"sessions":${"[".repeat(30_000)}${"]".repeat(30_000)}}`,
    {},
    400,
    "invalid_request",
  ],
  ["corrupt gzip", "{}", { "Content-Encoding": "gzip" }, 400, "invalid_request"],
  ["an oversized body", JSON.stringify({ text: "x".repeat(200_000) }), {}, 413, "body_too_large"],
  ["plain text", "{}", { "Content-Type": "text/plain" }, 415, "unsupported_media_type"],
  [
    "an unknown charset",
    "{}",
    { "Content-Type": "application/json; charset=euc-kr" },
    415,
    "unsupported_media_type",
  ],
])("refuses %s", async (_name, body, headers, status, code) => {
  expect(await putRawBody(body, headers)).toEqual({ status, code, message: expect.any(String) });
});

test.each([
  ["DELETE", "/backup/sessions/42", 400, "params.id"],
  ["DELETE", "/backup/sessions/%00", 400, "params.id"],
  ["DELETE", "/backup/sessions/%E0%A4%A", 400, "decode"],
  ["GET", "/backup/sessions?cursor=%00", 400, "query.cursor"],
  ["GET", "/backup/sessions?cursor=a&cursor=b", 400, "query.cursor"],
  ["GET", "/unknown", 404, "GET /unknown"],
])("refuses %s %s", async (method, path, expectedStatus, cause) => {
  const { status, body } = await user.sendRequest(method, path);

  expect([status, body.error.message]).toEqual([expectedStatus, expect.stringContaining(cause)]);
});
