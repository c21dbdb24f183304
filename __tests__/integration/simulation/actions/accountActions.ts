import { accountAtom, accountSessionAtom } from "../../../../src/atoms/accountAtoms";
import { accountActionsAtom, backupServiceAtom } from "../../../../src/features/account/atoms";
import type { World } from "../world/createWorld";
import { USER_SUBJECT } from "../world/SimulatedPhone";

export function signIn({ phone }: World) {
  return phone.openApp(async (store) => {
    await phone.network.waitUntilIdle();
    if (store.get(accountAtom)) {
      // Rejects unless the server accepts the token, which may have been revoked.
      await store.get(accountSessionAtom).refreshAccount();
    } else {
      await store.get(accountActionsAtom).signIn("google", async () => false);
    }
  });
}

export function signOut({ phone }: World) {
  return phone.openApp((store) => store.get(accountActionsAtom).signOut());
}

export function revokeTokens({ server }: World) {
  return server.pool.query(
    "DELETE FROM auth_sessions WHERE uid = (SELECT uid FROM accounts WHERE subject = $1)",
    [USER_SUBJECT],
  );
}

export function turnBackupOff({ phone }: World) {
  return phone.openApp((store) => store.get(backupServiceAtom).turnBackupOff());
}

export function turnBackupOn({ phone }: World) {
  return phone.openApp((store) => store.get(accountSessionAtom).updateAccount({ backupOn: true }));
}
