import { FakeHealthStore } from "../../../dev/fakes/FakeHealthStore";
import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { readBackupRows } from "../../support/backupRows";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { startGroupPhone, startMemberPhone } from "../../support/groupPhone";
import { failRequests, interceptRequests } from "../../support/interceptRequests";
import { setUpServerPerFile } from "../../support/testServer";
import { waitUntil } from "../../support/waitUntil";

const TODAY_ROUTE = "PUT /progress/2027-03-10";

const server = setUpServerPerFile();

function filterProgressRequests(requests) {
  return requests.filter(({ route }) => route.startsWith("PUT /progress"));
}

async function getSyncedShare(phone, groupId = phone.groupId) {
  await phone.waitForProgressSync();
  return (await phone.getGroup(groupId)).myShare;
}

test("108 bows delivered twice, edited to 107, delivered again and restored count once", async () => {
  const healthStore = new FakeHealthStore();
  await healthStore.requestAccess();
  const phone = await startMemberPhone(server, { healthStore });
  const { total: previousTotal } = await phone.getGroup(phone.groupId);
  const session = buildBowSession({ count: 108 });
  const { watchBridge } = phone.services;
  const message = {
    version: 1,
    type: "bowSessionFinished",
    messageId: session.id,
    session,
    heartRateSeries: [],
    bowsPerMinute: [],
  };
  function deliverSession() {
    return new Promise((resolve) => {
      watchBridge.onWatchMessage((text) => text.includes("acknowledged") && resolve(text));
      watchBridge.sendToPhone(JSON.stringify(message));
    });
  }

  await deliverSession();
  await deliverSession();
  await phone.sessionRepository.updateBowCount(session.id, 107);
  await deliverSession();
  await phone.backup.restoreBackup();
  await waitUntil(() => phone.sessionRepository.listEntries()[0].pendingTargets.length === 0);

  expect(phone.sessionRepository.getState().bowSessions).toMatchObject([{ count: 107 }]);
  expect(await readBackupRows(server, phone.subject)).toMatchObject([{ count: 107 }]);
  expect([...healthStore.entryBySessionId.keys()]).toEqual([session.id]);
  expect((await phone.getGroup(phone.groupId)).total).toBe(previousTotal + 107);
});

test("sends sessions made offline as one absolute total after reconnecting", async () => {
  const phone = await startMemberPhone(server);
  const requests = interceptRequests(server);
  phone.services.isOnline.setState(false);
  await phone.sessionRepository.addSession(buildBowSession({ count: 54 }));
  await phone.sessionRepository.addSession(buildBowSession({ count: 54 }));
  await phone.sessionRepository.addSession(buildMeditationSession({ plannedMin: 20 }));

  phone.services.isOnline.setState(true);
  await phone.waitForProgressSync();

  expect(filterProgressRequests(requests).map(({ body }) => JSON.parse(body))).toEqual([
    { bowCount: 108, meditationMin: 20, targetMet: true, timeZone: "Asia/Seoul" },
  ]);
});

test("takes a deleted session out of the total", async () => {
  const phone = await startMemberPhone(server);
  const session = buildBowSession();
  await phone.sessionRepository.addSession(session);
  await phone.waitForProgressSync();

  await phone.sessionRepository.deleteSession(session.id);

  expect(await getSyncedShare(phone)).toBe(0);
});

test("sends today, and no earlier date, on joining", async () => {
  const requests = interceptRequests(server);

  const phone = await startMemberPhone(server, {
    sessions: buildDailyBowSessions("2027-03-10", 5),
  });
  await waitUntil(() => filterProgressRequests(requests).length > 0);

  expect(await getSyncedShare(phone)).toBe(108);
  expect(filterProgressRequests(requests)).toMatchObject([{ route: TODAY_ROUTE }]);
});

test("sends no zero total on joining", async () => {
  const requests = interceptRequests(server);

  await startMemberPhone(server, { sessions: [buildBowSession({ count: 0 })] });

  expect(filterProgressRequests(requests)).toEqual([]);
});

test("sends the total of the day of joining after a restart when the first attempt failed", async () => {
  failRequests(server, TODAY_ROUTE);
  const phone = await startMemberPhone(server, { sessions: [buildBowSession()] });
  await waitUntil(() => phone.services.reportError.mock.calls.length > 0);
  phone.stop();
  jest.restoreAllMocks();

  const { storage, tokenStorage } = phone.services;
  const restartedPhone = await startGroupPhone(server, { storage, tokenStorage });

  expect(await getSyncedShare(restartedPhone, phone.groupId)).toBe(108);
});

test("sends no progress for a signed-in user who is in no group", async () => {
  const phone = await startGroupPhone(server);
  await phone.signIn();
  const requests = interceptRequests(server);

  await phone.sessionRepository.addSession(buildBowSession());
  await phone.waitForProgressSync();

  expect(filterProgressRequests(requests)).toEqual([]);
});

test("holds progress made while signed out until the member signs in again", async () => {
  const phone = await startMemberPhone(server);
  await phone.signOut();
  const requests = interceptRequests(server);
  await phone.sessionRepository.addSession(buildBowSession());

  await phone.signIn(phone.subject);

  expect(await getSyncedShare(phone)).toBe(108);
  const routes = requests.map(({ route }) => route);
  expect(routes.indexOf(TODAY_ROUTE)).toBeGreaterThan(routes.indexOf("POST /auth/session"));
});

test("sends progress after the user joined on another phone", async () => {
  const phone = await startGroupPhone(server);
  const otherPhone = await startGroupPhone(server);
  await otherPhone.signIn(await phone.signIn());
  const groupId = await otherPhone.joinSeries();

  await phone.sessionRepository.addSession(buildBowSession());

  expect(await getSyncedShare(phone, groupId)).toBe(108);
});

test("includes the restored sessions in the first total from a new phone", async () => {
  const oldPhone = await startMemberPhone(server, { sessions: [buildBowSession({ count: 108 })] });
  await waitUntil(async () => (await getSyncedShare(oldPhone)) === 108);
  const newPhone = await startGroupPhone(server);
  await newPhone.sessionRepository.addSession(buildBowSession({ count: 21 }));

  await newPhone.signIn(oldPhone.subject);

  expect(await getSyncedShare(newPhone, oldPhone.groupId)).toBe(129);
});

test("drops a backlog at the first date before joining", async () => {
  const phone = await startMemberPhone(server);
  const requests = interceptRequests(server);
  phone.services.isOnline.setState(false);
  for (const session of buildDailyBowSessions("2027-03-10", 5)) {
    await phone.sessionRepository.addSession(session);
  }

  phone.services.isOnline.setState(true);
  await phone.waitForProgressSync();

  expect(filterProgressRequests(requests)).toMatchObject([
    { route: TODAY_ROUTE },
    { route: "PUT /progress/2027-03-09" },
  ]);
});

test("sends today although the server rejects a future date", async () => {
  const phone = await startMemberPhone(server);
  phone.services.isOnline.setState(false);
  await phone.sessionRepository.addSession(
    buildBowSession({ startedAt: "2028-01-01T07:00:00+09:00" }),
  );
  await phone.sessionRepository.addSession(buildBowSession({ count: 21 }));

  phone.services.isOnline.setState(true);

  expect(await getSyncedShare(phone)).toBe(21);
});
