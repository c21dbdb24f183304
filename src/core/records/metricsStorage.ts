import { type SessionMetrics, sessionMetricsSchema } from "../../models/records";
import type { KeyValueStorage } from "../platform/KeyValueStorage";

function getMetricsKey(sessionId: string): string {
  return `metrics/${sessionId}`;
}

/** Resolves with `null` when the session has no metrics. Rejects when they are unreadable. */
export async function readMetrics(
  storage: KeyValueStorage,
  sessionId: string,
): Promise<SessionMetrics | null> {
  const key = getMetricsKey(sessionId);
  const { [key]: text } = await storage.getMany([key]);
  return text ? sessionMetricsSchema.parse(JSON.parse(text)) : null;
}

export function writeMetrics(
  storage: KeyValueStorage,
  sessionId: string,
  metrics: SessionMetrics,
): Promise<void> {
  return storage.setMany({ [getMetricsKey(sessionId)]: JSON.stringify(metrics) });
}

export function removeMetrics(storage: KeyValueStorage, sessionId: string): Promise<void> {
  return storage.removeMany([getMetricsKey(sessionId)]);
}
