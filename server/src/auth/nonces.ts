import { addMinutes } from "date-fns/addMinutes";

import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";
import { generateSecret, hashSecret } from "./secrets";

/** Long enough to recover a password in the middle of a sign-in. */
const NONCE_LIFETIME_MIN = 30;

export async function createNonce(database: Database, now: Date): Promise<string> {
  const nonce = generateSecret();
  await database.query("INSERT INTO sign_in_nonces (nonce_hash, expires_at) VALUES ($1, $2)", [
    hashSecret(nonce),
    addMinutes(now, NONCE_LIFETIME_MIN),
  ]);
  return nonce;
}

/** Makes `nonce` usable only with the verifier of `codeChallenge`. The first challenge stands. */
export async function bindCodeChallenge(
  database: Database,
  nonce: string,
  codeChallenge: string,
): Promise<void> {
  await database.query(
    "UPDATE sign_in_nonces SET code_challenge = $2 WHERE nonce_hash = $1 AND code_challenge IS NULL",
    [hashSecret(nonce), codeChallenge],
  );
}

/** Deletes `nonce`, or throws a 401 when it is not usable with `codeVerifier`. */
export async function consumeNonce(
  database: Database,
  { nonce, codeVerifier }: { nonce: string; codeVerifier?: string },
  now: Date,
): Promise<void> {
  const codeChallenge = codeVerifier ? hashSecret(codeVerifier).toString("base64url") : null;
  const { rowCount } = await database.query(
    `DELETE FROM sign_in_nonces
     WHERE nonce_hash = $1 AND code_challenge IS NOT DISTINCT FROM $2 AND expires_at > $3`,
    [hashSecret(nonce), codeChallenge, now],
  );
  if (rowCount === 0) {
    throw new HttpError(
      "invalid_credential",
      "The nonce is unknown, expired, already used or bound to another codeVerifier",
    );
  }
}

export async function deleteExpiredNonces(database: Database, now: Date): Promise<void> {
  await database.query("DELETE FROM sign_in_nonces WHERE expires_at <= $1", [now]);
}
