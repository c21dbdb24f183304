import { escape } from "es-toolkit";
import type { RequestHandler } from "express";

import { TEST_LOGINS } from "./testLogins";

/** Answers the deletion page's `form_post` requests, which oauth2-mock-server does not support. */
export function createTestLoginPage(
  signIdToken: (claims: Record<string, unknown>) => Promise<string>,
): RequestHandler {
  return async ({ query }, response, next) => {
    if (query.response_mode !== "form_post") {
      return next();
    }
    const buttons = await Promise.all(
      TEST_LOGINS.map(async ({ subject, label }) => {
        const idToken = await signIdToken({
          sub: subject,
          nonce: query.nonce,
          aud: query.client_id,
        });
        return `<p><button name="id_token" value="${idToken}">${label}</button></p>`;
      }),
    );
    response.send(`<!doctype html><title>Test logins</title><h1>Test logins</h1>
      <form method="post" action="${escape(String(query.redirect_uri))}">${buttons.join("")}</form>`);
  };
}
