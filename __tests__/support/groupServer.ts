import { range } from "es-toolkit";

import { startTestServer, type TestServer, type TestUser } from "./testServer";

/** The date in Seoul at the test clock's initial time. */
export const TODAY = "2027-03-10";
export const LOS_ANGELES = "America/Los_Angeles";
export const BADGE_EARNED_AT = "2027-03-01T05:00:00+09:00";
export const MET_PROGRESS = { bowCount: 108, targetMet: true };

/** Returns an object that is a server with an empty database during each test of the file. */
export function setUpServerPerTest(options = {}): TestServer {
  const server = {} as TestServer;
  beforeEach(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.stop());
  return server;
}

/** Starts another instance on the database and the clock of `server`. */
export function startSecondInstance({ databaseName, clock }: TestServer): Promise<TestServer> {
  return startTestServer({ databaseName, clock });
}

/** An instance runs each periodic task when it starts, and finishes them before it stops. */
export async function runPeriodicTasks(server: TestServer): Promise<void> {
  await (await startSecondInstance(server)).stop();
}

/** `series` is a badge key, `daily-any` or `silent`. */
export async function findJoinableGroup(server: TestServer, series: string) {
  const { body } = await server.sendRequest("GET", "/groups");
  return body.joinable.find((group) => (group.badgeKey ?? group.kind) === series);
}

export function joinGroup(user: TestUser, groupId: string, body = {}) {
  return user.sendRequest("POST", `/groups/${groupId}/join`, {
    nickname: "Lotus",
    badgeEarnedAt: BADGE_EARNED_AT,
    ...body,
  });
}

export function createBadgeHolders(server: TestServer, badgeKey: string, holderCount: number) {
  return Promise.all(
    range(holderCount).map(async () => {
      const user = await server.signIn();
      await user.sendRequest("PUT", "/badges", { badgeKeys: [badgeKey] });
      return user;
    }),
  );
}

interface MemberOptions {
  series?: string;
  nickname?: string;
  timeZone?: string;
  /** A new account by default. */
  user?: TestUser;
}

export async function createMember(
  server: TestServer,
  { series = "daily-any", nickname = "Lotus", timeZone = "Asia/Seoul", user }: MemberOptions = {},
) {
  const account = user ?? (await server.signIn({ timeZone }));
  const groupId: string = (await findJoinableGroup(server, series)).id;
  const response = await joinGroup(account, groupId, { nickname });
  if (response.status !== 200) {
    throw new Error(`Joining failed: ${JSON.stringify(response.body)}`);
  }
  const { sendRequest } = account;
  const groupPath = `/groups/${groupId}`;
  return {
    ...account,
    groupId,
    getGroup: async () => (await sendRequest("GET", groupPath)).body,
    postNote: (text = "Cold floor, warm heart.") =>
      sendRequest("POST", `${groupPath}/notes`, { text }),
    sendProgress: (progress: object = MET_PROGRESS, date = TODAY) =>
      sendRequest("PUT", `/progress/${date}`, {
        bowCount: 0,
        meditationMin: 0,
        targetMet: false,
        timeZone,
        ...progress,
      }),
    setMuted: (isMuted: boolean) => sendRequest("PATCH", `${groupPath}/membership`, { isMuted }),
    leaveGroup: () => sendRequest("DELETE", `${groupPath}/membership`),
    blockMember: ({ uid }: { uid: string }) => sendRequest("POST", "/blocks", { blockedUid: uid }),
  };
}

export async function createMembers(
  server: TestServer,
  memberCount: number,
  options?: MemberOptions,
) {
  const members = [];
  while (members.length < memberCount) {
    members.push(await createMember(server, options));
  }
  return members;
}

/** Inserts accounts directly, which is faster than signing them in, and returns their uids. */
export async function insertAccounts(server: TestServer, accountCount: number): Promise<string[]> {
  const { rows } = await server.pool.query(
    `INSERT INTO accounts (provider, subject, time_zone)
     SELECT 'google', gen_random_uuid(), 'UTC' FROM generate_series(1, $1)
     RETURNING uid`,
    [accountCount],
  );
  return rows.map(({ uid }) => uid);
}

/** For `toMatchObject` on a response. */
export function buildErrorResponse(status: number, code: string) {
  return { status, body: { error: { code } } };
}
