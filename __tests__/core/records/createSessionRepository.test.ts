import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { createTestRepository } from "../../support/createTestRepository";

const session = buildBowSession();
const metrics = { hrSamples: [{ elapsedSec: 10, bpm: 91 }], bowsPerMinute: [7] };

let storage, repository, reloadBowSessions;

beforeEach(() => {
  ({ storage, repository, reloadBowSessions } = createTestRepository());
});

describe("addSession", () => {
  test("stores simultaneous sessions in start order", async () => {
    const sessions = buildDailyBowSessions("2027-03-10", 20);

    await Promise.all(
      [...sessions].reverse().map((newSession) => repository.addSession(newSession)),
    );

    expect(await reloadBowSessions()).toEqual(sessions);
  });

  test("does not undo an edit", async () => {
    await repository.addSession(session);
    await repository.updateBowCount(session.id, 107);

    await repository.addSession(session);

    expect(await reloadBowSessions()).toMatchObject([{ count: 107, source: "edited" }]);
  });

  test("keeps the metrics out of the month's key", async () => {
    await repository.addSession(session, metrics);

    expect(storage.items.get("sessions/2027-03")).not.toContain("bpm");
    expect(await repository.readMetrics(session.id)).toEqual(metrics);
  });

  test("changes nothing when the write fails", async () => {
    await repository.addSession(session);
    storage.shouldFailWrites = true;

    await expect(repository.addSession(buildBowSession())).rejects.toThrow("write failed");

    expect(repository.getState().bowSessions).toEqual([session]);
  });

  test("refuses a session that the next load would reject", async () => {
    await expect(repository.addSession(buildBowSession({ count: 3001 }))).rejects.toThrow("count");
  });
});

describe("updateBowCount", () => {
  test.each([-1, 3001, 1.5, NaN])("refuses the count %d", async (count) => {
    await repository.addSession(session);

    await expect(repository.updateBowCount(session.id, count)).rejects.toThrow(`got ${count}`);
  });

  test("refuses a meditation", async () => {
    const meditation = buildMeditationSession();
    await repository.addSession(meditation);

    await expect(repository.updateBowCount(meditation.id, 3)).rejects.toThrow('got "meditation"');
  });

  test("refuses an unknown id", async () => {
    await expect(repository.updateBowCount(session.id, 3)).rejects.toThrow(session.id);
  });
});

describe("deleteSession", () => {
  beforeEach(async () => {
    await repository.addSession(session, metrics);
    await repository.deleteSession(session.id);
  });

  test("removes the metrics", async () => {
    expect(await repository.readMetrics(session.id)).toBeNull();
  });

  test.each([
    ["redelivery", () => repository.addSession(session)],
    [
      "redelivery with an upper-case id",
      () => repository.addSession({ ...session, id: session.id.toUpperCase() }),
    ],
    ["import", () => repository.importSessions([session])],
    ["restore", () => repository.restoreSessions([session])],
  ])("wins over a later %s", async (_name, addAgain) => {
    await addAgain();

    expect(await reloadBowSessions()).toEqual([]);
  });
});

describe("importSessions", () => {
  test("counts a repeated id once", async () => {
    expect(await repository.importSessions([session, session])).toBe(1);
  });

  test("leaves nothing pending for the health store", async () => {
    await repository.importSessions([session]);

    expect(repository.listEntries()[0].pendingTargets).toEqual(["backup", "progress"]);
  });
});

describe("restoreSessions", () => {
  test("leaves a new session pending for no target", async () => {
    await repository.restoreSessions([session]);

    expect(repository.listEntries()).toEqual([{ session, pendingTargets: [] }]);
  });

  test("changes only the count of a known session", async () => {
    await repository.addSession(session);

    await repository.restoreSessions([{ ...session, count: 100, target: 54 }]);

    expect(await reloadBowSessions()).toEqual([{ ...session, count: 100 }]);
  });

  test("keeps an edit that has not been backed up", async () => {
    await repository.addSession(session);
    await repository.updateBowCount(session.id, 107);

    await repository.restoreSessions([session]);

    expect(await reloadBowSessions()).toMatchObject([{ count: 107 }]);
  });
});
