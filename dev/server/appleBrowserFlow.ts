import { createHash, randomBytes } from "node:crypto";

import { APPLE_APP_REDIRECT_URL, APPLE_AUTHORIZE_PATH } from "@hapjang/contracts/api/auth";

async function getRedirectTarget(url: string): Promise<string> {
  const response = await fetch(url, { redirect: "manual" });
  const responseText = await response.text();
  const location = response.headers.get("location");
  if (!location) {
    throw new Error(`Expected a redirect from ${url}, got ${response.status}: ${responseText}`);
  }
  return location;
}

/** Follows the redirects of an Apple sign-in as `subject`, as the phone's browser does. */
export async function authorizeWithApple(apiUrl: string, subject: string, nonce: string) {
  const codeVerifier = randomBytes(32).toString("base64url");
  const query = new URLSearchParams({
    state: "test-state",
    nonce,
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
    redirect_uri: APPLE_APP_REDIRECT_URL,
  });
  const issuerLocation = await getRedirectTarget(`${apiUrl}${APPLE_AUTHORIZE_PATH}?${query}`);
  let location = `${issuerLocation}&${new URLSearchParams({ login_hint: subject })}`;
  while (!location.startsWith(APPLE_APP_REDIRECT_URL)) {
    location = await getRedirectTarget(location);
  }
  return { code: new URL(location).searchParams.get("code") ?? "", codeVerifier };
}
