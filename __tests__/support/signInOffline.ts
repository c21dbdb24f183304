import { accountSessionAtom } from "../../src/atoms/accountAtoms";
import type { AppStore } from "../../src/atoms/serviceAtoms";

/** Stores a signed-in account without a server. */
export function signInOffline(store: AppStore, nickname: string | null = null): Promise<void> {
  return store.get(accountSessionAtom).beginSession("test-token", {
    uid: crypto.randomUUID(),
    provider: "google",
    nickname,
    timeZone: "Asia/Seoul",
    backupOn: true,
    backupId: crypto.randomUUID(),
    isSuspended: false,
    createdAt: "2027-03-01T00:00:00Z",
  });
}
