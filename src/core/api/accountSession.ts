import {
  type Account,
  type AccountChanges,
  getAccountEndpoint,
  updateAccountEndpoint,
} from "@hapjang/contracts/api/account";
import { signOutEndpoint } from "@hapjang/contracts/api/auth";
import { deleteBackupEndpoint } from "@hapjang/contracts/api/backup";
import { Mutex } from "async-mutex";
import { asyncNoop } from "es-toolkit/function";
import { isEqual } from "es-toolkit/predicate";

import { type AccountState, accountStateDefinition } from "../../models/account";
import type { Observable } from "../observable";
import type { DeviceServices } from "../platform/DeviceServices";
import type { LocalDatabase } from "../storage/localDatabase";
import { type ApiClient, createApiClient } from "./apiClient";

/** Who is signed in on this phone. No method touches the local records. */
export interface AccountSession extends Observable<AccountState> {
  /** Sends this session's token, and expires the session on a 401. */
  apiClient: ApiClient;
  load(): Promise<void>;
  getToken(): Promise<string | null>;
  beginSession(token: string, account: Account): Promise<void>;
  endSession(): Promise<void>;
  /** Ends the session with a notice, unless a newer token has replaced `refusedToken`. */
  expireSession(refusedToken: string): Promise<void>;
  markExpiryNoticeShown(): Promise<void>;
  /** Asks the server to revoke `token`. Never rejects: an unused token expires by itself. */
  revokeToken(token: string): Promise<void>;
  refreshAccount(): Promise<void>;
  updateAccount(changes: AccountChanges): Promise<void>;
  deleteBackup(): Promise<void>;
}

export function createAccountSession(
  database: LocalDatabase,
  {
    apiBaseUrl,
    tokenStorage,
    reportError,
  }: Pick<DeviceServices, "apiBaseUrl" | "tokenStorage" | "reportError">,
): AccountSession {
  const state = database.createValue(accountStateDefinition);
  /** Keeps the token and the stored account in step. */
  const sessionMutex = new Mutex();
  /** Keeps an older response from overwriting a newer account. */
  const requestMutex = new Mutex();
  const apiClient = createApiClient({
    baseUrl: apiBaseUrl,
    getToken,
    onTokenRefused: expireSession,
  });

  async function clearSession(expiryNotice: AccountState["expiryNotice"]) {
    await state.update(() => ({ account: null, expiryNotice }));
    await tokenStorage.deleteToken();
  }

  function getToken() {
    return sessionMutex.runExclusive(async () => {
      await state.load();
      // The iOS keychain outlives a reinstall, so the stored account decides who is signed in.
      if (!state.getState().account) {
        return null;
      }
      const token = await tokenStorage.readToken();
      if (!token) {
        await clearSession("pending");
      }
      return token;
    });
  }

  function expireSession(refusedToken: string) {
    return sessionMutex.runExclusive(async () => {
      if ((await tokenStorage.readToken()) === refusedToken) {
        await clearSession("pending");
      }
    });
  }

  function storeAccountResponse(requestAccount: () => Promise<Account>) {
    return requestMutex.runExclusive(async () => {
      const account = await requestAccount();
      if (!isEqual(account, state.getState().account)) {
        await state.update((current) =>
          current.account?.uid === account.uid ? { ...current, account } : current,
        );
      }
    });
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    load: state.load,
    apiClient,
    getToken,
    expireSession,

    beginSession: (token, account) =>
      sessionMutex.runExclusive(async () => {
        await tokenStorage.writeToken(token);
        await state.update(() => ({ account, expiryNotice: null }));
      }),

    endSession: () => sessionMutex.runExclusive(() => clearSession(null)),

    markExpiryNoticeShown: () =>
      state.update((current) => ({ ...current, expiryNotice: current.expiryNotice && "shown" })),

    revokeToken: (token) =>
      createApiClient({
        baseUrl: apiBaseUrl,
        getToken: async () => token,
        onTokenRefused: asyncNoop,
      })
        .sendRequest(signOutEndpoint)
        .catch((error: unknown) => reportError("Revoking the session token failed", error)),

    refreshAccount: () => storeAccountResponse(() => apiClient.sendRequest(getAccountEndpoint)),

    updateAccount: (changes) =>
      storeAccountResponse(() => apiClient.sendRequest(updateAccountEndpoint, { body: changes })),

    deleteBackup: () => storeAccountResponse(() => apiClient.sendRequest(deleteBackupEndpoint)),
  };
}
