import { createPrivateKey, createSecretKey } from "node:crypto";

import { mapValues } from "es-toolkit";
import { z } from "zod";

import { DEFAULT_REQUESTS_PER_MINUTE } from "./http/limits";

const ENCRYPTION_KEY_BYTES = 32;

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    // Hosts that take one line for a variable store the line breaks as "\n".
    const key = createPrivateKey(pem.replaceAll("\\n", "\n"));
    if (key.asymmetricKeyDetails?.namedCurve === "prime256v1") {
      return key;
    }
    context.addIssue("must be a P-256 key");
  } catch {
    context.addIssue("must be the PEM text of Apple's .p8 file");
  }
  return z.NEVER;
});

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgresql://"),
});

const serverSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be the server's address, as https://api.example.org",
    })
    .transform((url) => url.replace(/\/+$/, "")),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_REQUESTS_PER_MINUTE),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
});

const googleSettingsSchema = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_APP_CLIENT_IDS: z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean)),
});

const appleSettingsSchema = z.object({
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySchema,
  APPLE_TOKEN_ENCRYPTION_KEY: z
    .base64()
    .transform((base64) => Buffer.from(base64, "base64"))
    .refine(
      (key) => key.length === ENCRYPTION_KEY_BYTES,
      `must encode ${ENCRYPTION_KEY_BYTES} bytes`,
    )
    .transform((key) => createSecretKey(key)),
});

type Environment = Record<string, string | undefined>;

/** Throws an error that names each invalid variable, never its value. A blank one counts as unset. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(
    mapValues(environment, (value) => value?.trim() || undefined),
    { error: (issue) => (issue.input === undefined ? "must be set" : undefined) },
  );
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join("; ")}`);
  }
  return result.data;
}

/** A provider is off when none of its variables is set, and needs all of them otherwise. */
function parseProviderEnvironment<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  environment: Environment,
) {
  const isEnabled = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return isEnabled ? parseEnvironment(schema, environment) : undefined;
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}

export function readSettings(environment: Environment) {
  const settings = {
    ...parseEnvironment(serverSettingsSchema, environment),
    apple: parseProviderEnvironment(appleSettingsSchema, environment),
    google: parseProviderEnvironment(googleSettingsSchema, environment),
  };
  if (!settings.apple && !settings.google) {
    throw new Error("Invalid settings. Set the APPLE_* variables, the GOOGLE_* variables or both");
  }
  return settings;
}

export type Settings = ReturnType<typeof readSettings>;
