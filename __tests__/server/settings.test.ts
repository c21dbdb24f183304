import { generateKeyPairSync } from "node:crypto";

import { createProductionProviders } from "../../server/src/auth/productionProviders";
import { readSettings } from "../../server/src/settings";

const BASE = {
  DATABASE_URL: "postgresql://localhost/hapjang",
  PUBLIC_URL: "https://api.example.org/",
};
const GOOGLE = { GOOGLE_WEB_CLIENT_ID: "web", GOOGLE_APP_CLIENT_IDS: "ios, android," };
const APPLE = {
  APPLE_SERVICES_ID: "app.hapjang.signin",
  APPLE_TEAM_ID: "TEAM",
  APPLE_KEY_ID: "KEY",
  APPLE_PRIVATE_KEY: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({
    type: "pkcs8",
    format: "pem",
  }),
  APPLE_TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString("base64"),
};

test("applies the default to an unset or blank variable", () => {
  expect(readSettings({ ...BASE, ...GOOGLE, PORT: " " })).toMatchObject({
    PORT: 3000,
    LOG_LEVEL: "info",
  });
});

test("ignores white space around a value", () => {
  const settings = readSettings({ ...BASE, ...GOOGLE, GOOGLE_WEB_CLIENT_ID: " web\n" });

  expect(settings.google).toEqual({
    GOOGLE_WEB_CLIENT_ID: "web",
    GOOGLE_APP_CLIENT_IDS: ["ios", "android"],
  });
});

test("reads a private key whose line breaks are escaped", () => {
  const APPLE_PRIVATE_KEY = APPLE.APPLE_PRIVATE_KEY.replaceAll("\n", "\\n");

  expect(readSettings({ ...BASE, ...APPLE, APPLE_PRIVATE_KEY }).apple.APPLE_PRIVATE_KEY.type).toBe(
    "private",
  );
});

test.each([
  [{ DATABASE_URL: undefined }, "DATABASE_URL: must be set"],
  [{ DATABASE_URL: "mysql://localhost" }, "DATABASE_URL: must start with postgresql://"],
  [{ PUBLIC_URL: "api.example.org" }, "PUBLIC_URL"],
  [{ PORT: "http" }, "PORT"],
  [{ APPLE_KEY_ID: undefined }, "APPLE_KEY_ID: must be set"],
  [{ APPLE_PRIVATE_KEY: "AuthKey.p8" }, "APPLE_PRIVATE_KEY: must be the PEM text"],
  [{ APPLE_TOKEN_ENCRYPTION_KEY: "c2hvcnQ=" }, "must encode 32 bytes"],
])("refuses %p", (overrides, message) => {
  expect(() => readSettings({ ...BASE, ...APPLE, ...overrides })).toThrow(message);
});

test("requires at least one provider", () => {
  expect(() => readSettings(BASE)).toThrow("GOOGLE_*");
});

test("trusts only Apple and Google in production", () => {
  const { apple, google } = createProductionProviders(
    readSettings({ ...BASE, ...APPLE, ...GOOGLE }),
  );

  expect([...apple.issuers, ...google.issuers]).toEqual([
    "https://appleid.apple.com",
    "https://accounts.google.com",
    "accounts.google.com",
  ]);
});
