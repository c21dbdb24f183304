import { randomUUID } from "node:crypto";

import type { PracticeSession } from "@hapjang/contracts/sessions";

import type { FakeServices } from "../../dev/fakes/createFakeServices";
import { FakeSignIn } from "../../dev/fakes/FakeSignIn";
import { accountSessionAtom } from "../../src/atoms/accountAtoms";
import { accountActionsAtom, backupServiceAtom } from "../../src/features/account/atoms";
import { createTestServices, startTestApp } from "./startTestApp";
import type { TestServer } from "./testServer";

interface TestPhoneOptions extends Partial<FakeServices> {
  sessions?: PracticeSession[];
}

/** Starts the app's services, with no screen, against the real server. */
export async function startTestPhone(
  server: TestServer,
  { sessions = [], ...overrides }: TestPhoneOptions = {},
) {
  const services = createTestServices({
    apiBaseUrl: server.apiUrl,
    signIn: new FakeSignIn(server.issuerUrl),
    ...overrides,
  });
  const app = await startTestApp(services);
  await app.sessionRepository.importSessions(sessions);
  const backup = app.store.get(backupServiceAtom);
  const accountActions = app.store.get(accountActionsAtom);

  return {
    ...app,
    ...accountActions,
    backup,
    accountSession: app.store.get(accountSessionAtom),

    /** Signs in with Google, waits for the restore and the first backup, and returns the subject. */
    async signIn(subject: string = randomUUID(), confirmAccountChange = async () => true) {
      services.signIn.chooseSubject = async () => subject;
      await accountActions.signIn("google", confirmAccountChange);
      await backup.syncBackup();
      return subject;
    },

    /** Stops the app and starts it again on the same storage. */
    restart() {
      app.stop();
      return startTestPhone(server, {
        storage: services.storage,
        tokenStorage: services.tokenStorage,
      });
    },
  };
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;
