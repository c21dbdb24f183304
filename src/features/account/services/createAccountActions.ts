import { deleteAccountEndpoint, type SignInProvider } from "@hapjang/contracts/api/account";
import { createNonceEndpoint, signInEndpoint } from "@hapjang/contracts/api/auth";

import type { AccountSession } from "../../../core/api/accountSession";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { BackupService } from "./startBackup";

export interface AccountActions {
  /**
   * Resolves with `false` when the user cancels. `confirmAccountChange` is called when the phone's
   * records were last used with another account.
   */
  signIn(provider: SignInProvider, confirmAccountChange: () => Promise<boolean>): Promise<boolean>;
  /** Works offline too. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface AccountActionOptions extends Pick<DeviceServices, "clock" | "signIn"> {
  accountSession: AccountSession;
  backup: BackupService;
  sessionRepository: SessionRepository;
}

export function createAccountActions(options: AccountActionOptions): AccountActions {
  const { accountSession, backup, sessionRepository, clock, signIn } = options;
  const { apiClient } = accountSession;

  function hasRecordsOfAnotherAccount(uid: string): boolean {
    const { link } = backup.getState();
    const { bowSessions, meditationSessions } = sessionRepository.getState();
    return link !== null && link.uid !== uid && bowSessions.length + meditationSessions.length > 0;
  }

  return {
    async signIn(provider, confirmAccountChange) {
      const { nonce } = await apiClient.sendRequest(createNonceEndpoint);
      const credential = await signIn.requestCredential(provider, nonce);
      if (!credential) {
        return false;
      }
      const { token, account } = await apiClient.sendRequest(signInEndpoint, {
        body: { credential, timeZone: clock.getTimeZone() },
      });
      if (hasRecordsOfAnotherAccount(account.uid) && !(await confirmAccountChange())) {
        await accountSession.revokeToken(token);
        return false;
      }
      await accountSession.beginSession(token, account);
      return true;
    },

    async signOut() {
      const token = await accountSession.getToken();
      await accountSession.endSession();
      if (token) {
        await accountSession.revokeToken(token);
      }
    },

    async deleteAccount() {
      await apiClient.sendRequest(deleteAccountEndpoint);
      await accountSession.endSession();
      await backup.unlinkBackup();
    },
  };
}
