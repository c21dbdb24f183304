import { findTablesContaining } from "../../support/findTablesContaining";
import { setUpServerPerFile } from "../../support/testServer";

const server = setUpServerPerFile();

async function getAuthorizationQuery(provider: string) {
  const response = await fetch(`${server.apiUrl}/account/deletion/${provider}`, {
    redirect: "manual",
  });
  return Object.fromEntries(new URL(response.headers.get("location")).searchParams);
}

async function signInOnPage(provider: string, claims: object) {
  const { nonce, client_id } = await getAuthorizationQuery(provider);
  return server.issuer.signIdToken({ nonce, aud: client_id, ...claims });
}

async function postForm(path: string, fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  return (
    await fetch(`${server.apiUrl}/account/deletion/${path}`, { method: "POST", body })
  ).text();
}

test.each([
  ["en-GB", "Delete your account"],
  ["ko-KR,ko;q=0.9,en;q=0.8", "계정 삭제"],
  ["nl", "Delete your account"],
])("answers Accept-Language %s with %s", async (language, title) => {
  const response = await fetch(`${server.apiUrl}/account/deletion`, {
    headers: { "Accept-Language": language },
  });

  expect(await response.text()).toContain(`<h1>${title}</h1>`);
});

test("deletes nothing before the confirmation", async () => {
  const user = await server.signIn();

  const page = await postForm("google", {
    id_token: await signInOnPage("google", { sub: user.subject }),
  });

  expect(page).toContain("Delete this account?");
  expect((await user.sendRequest("GET", "/account")).status).toBe(200);
});

test.each(["apple", "google"])(
  "deletes an account of %s after the confirmation",
  async (provider) => {
    const user = await server.signIn({ provider });

    const page = await postForm(`${provider}/confirm`, {
      id_token: await signInOnPage(provider, { sub: user.subject }),
    });

    expect(page).toContain("Your account is deleted");
    expect(await findTablesContaining(server.pool, user.uid)).toEqual([]);
  },
);

test("creates no account for a visitor who has none", async () => {
  const page = await postForm("google", {
    id_token: await signInOnPage("google", { sub: "unknown-visitor" }),
  });

  expect(page).toContain("No account found");
  expect(await findTablesContaining(server.pool, "unknown-visitor")).toEqual([]);
});

test.each([{ aud: "another-app" }, { nonce: "invented" }])(
  "keeps the account when the token has %j",
  async (claims) => {
    const user = await server.signIn();

    const page = await postForm("google/confirm", {
      id_token: await signInOnPage("google", { sub: user.subject, ...claims }),
    });

    expect(page).toContain("Nothing was deleted");
    expect((await user.sendRequest("GET", "/account")).status).toBe(200);
  },
);

test("offers to start again after a cancelled sign-in", async () => {
  expect(await postForm("apple", { error: "user_cancelled_authorize" })).toContain("Start again");
});
