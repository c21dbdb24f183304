import type { PracticeSession } from "@hapjang/contracts/sessions";

type SortKey = Pick<PracticeSession, "id" | "startedAt">;

/** Orders by local start time, oldest first, then by id so that arrival order never matters. */
export function compareSessions(first: SortKey, second: SortKey): number {
  if (first.startedAt !== second.startedAt) {
    return first.startedAt < second.startedAt ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}
