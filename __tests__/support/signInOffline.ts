import { accountSessionAtom } from "../../src/atoms/accountAtoms";
import type { AppStore } from "../../src/atoms/serviceAtoms";
import { buildAccount } from "./buildAccount";

/** Stores a signed-in account without a server. */
export function signInOffline(store: AppStore, nickname: string | null = null): Promise<void> {
  return store.get(accountSessionAtom).beginSession("test-token", buildAccount({ nickname }));
}
