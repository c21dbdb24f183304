import type { ServerContext } from "../context";
import { deleteExpiredAuthSessions } from "./authSessions";
import { deleteExpiredNonces } from "./nonces";
import { retryRevocations } from "./revocations";

export const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired secrets and retries revocations. Safe to run on several instances at once. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  await deleteExpiredNonces(context.pool, now);
  await deleteExpiredAuthSessions(context.pool, now);
  await retryRevocations(context);
}
