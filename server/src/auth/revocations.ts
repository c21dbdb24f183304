import type { ServerContext } from "../context";
import type { Database } from "../database/pool";
import { revokeAppleToken } from "./appleClient";
import { getIdentityProvider } from "./identityProviders";

export async function queueRevocation(database: Database, encryptedToken: string): Promise<void> {
  await database.query("INSERT INTO pending_revocations (encrypted_refresh_token) VALUES ($1)", [
    encryptedToken,
  ]);
}

/** Revokes a queued refresh token at Apple. After a failure it stays queued. */
export async function attemptRevocation(
  { pool, identityProviders, clock, logger }: ServerContext,
  encryptedToken: string,
): Promise<void> {
  try {
    const apple = getIdentityProvider(identityProviders, "apple");
    await revokeAppleToken(apple, encryptedToken, clock.now());
    await pool.query("DELETE FROM pending_revocations WHERE encrypted_refresh_token = $1", [
      encryptedToken,
    ]);
  } catch (error) {
    logger.warn({ err: error }, "Token revocation failed and stays queued");
  }
}

export async function retryRevocations(context: ServerContext): Promise<void> {
  const { rows } = await context.pool.query<{ encryptedToken: string }>(
    `SELECT encrypted_refresh_token AS "encryptedToken" FROM pending_revocations`,
  );
  for (const { encryptedToken } of rows) {
    await attemptRevocation(context, encryptedToken);
  }
}
