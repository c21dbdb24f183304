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

const realFetch = fetch;

afterEach(() => jest.restoreAllMocks());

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

interface SentRequest extends RequestInit {
  /** Method and path, as "PUT /backup/sessions". */
  route: string;
  query: string;
}

type Interceptor = (request: SentRequest, forward: () => Promise<Response>) => Promise<Response>;

/** Returns a list that collects each request to the API. `intercept` can delay or fail them. */
export function interceptRequests(
  server: TestServer,
  intercept: Interceptor = (_request, forward) => forward(),
): SentRequest[] {
  const requests: SentRequest[] = [];
  jest.spyOn(globalThis, "fetch").mockImplementation((url, init) => {
    const { origin, pathname, search } = new URL(String(url));
    if (origin !== server.apiUrl) {
      return realFetch(url, init);
    }
    const request = { ...init, route: `${init?.method} ${pathname}`, query: search };
    requests.push(request);
    return intercept(request, () => realFetch(url, init));
  });
  return requests;
}

/** Fails each request to `route` until `jest.restoreAllMocks` is called. */
export function failRequests(server: TestServer, route: string): void {
  interceptRequests(server, (request, forward) =>
    request.route === route ? Promise.reject(new TypeError("Network request failed")) : forward(),
  );
}

/** Returns the database rows of the backup that belongs to `subject`, oldest first. */
export async function readBackupRows(server: TestServer, subject: string) {
  const sql =
    "SELECT backup_sessions.* FROM backup_sessions JOIN accounts USING (uid) WHERE subject = $1 ORDER BY date, time";
  return (await server.pool.query(sql, [subject])).rows;
}
