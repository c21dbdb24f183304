import { createObservable } from "../../../src/core/observable";
import { startSyncRunner } from "../../../src/core/records/startSyncRunner";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { createTestRepository } from "../../support/createTestRepository";

jest.useFakeTimers();

const sessions = buildDailyBowSessions("2027-03-10", 3);

let repository, runner, sendEntries;

beforeEach(async () => {
  ({ repository } = createTestRepository());
  await repository.importSessions(sessions);
  sendEntries = jest.fn(async (entries) => entries);
});

afterEach(() => runner.stop());

async function startRunner(isEnabled = createObservable(true)) {
  runner = startSyncRunner({
    sessionRepository: repository,
    target: "backup",
    batchSize: 2,
    isEnabled: isEnabled.getState,
    sendEntries,
    triggers: [isEnabled],
    reportError: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
}

function listPendingSessions(target = "backup") {
  return repository
    .listEntries()
    .filter((entry) => entry.pendingTargets.includes(target))
    .map((entry) => entry.session);
}

test("sends the pending entries in batches at start-up", async () => {
  await startRunner();

  expect(sendEntries.mock.calls.map(([batch]) => batch.length)).toEqual([2, 1]);
});

test("leaves other targets pending", async () => {
  await startRunner();

  expect(listPendingSessions("progress")).toEqual(sessions);
});

test("waits until it is enabled", async () => {
  const isEnabled = createObservable(false);
  await startRunner(isEnabled);
  expect(sendEntries).not.toHaveBeenCalled();

  isEnabled.setState(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingSessions()).toEqual([]);
});

test("sends the rest when one entry is rejected", async () => {
  sendEntries.mockImplementation(async (entries) =>
    entries.filter((entry) => entry.session.id !== sessions[0].id),
  );

  await startRunner();

  expect(listPendingSessions()).toEqual([sessions[0]]);
});

test("retries an unavailable target after 5 s, then after 10 s", async () => {
  sendEntries.mockRejectedValue(new Error("unavailable"));
  await startRunner();

  await jest.advanceTimersByTimeAsync(14_999);
  expect(sendEntries).toHaveBeenCalledTimes(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(sendEntries).toHaveBeenCalledTimes(3);
});

test("sends an entry again that was edited while it was in flight", async () => {
  sendEntries.mockImplementationOnce(async (entries) => {
    await repository.updateBowCount(sessions[0].id, 107);
    return entries;
  });

  await startRunner();

  expect(sendEntries.mock.lastCall[0]).toMatchObject([{ session: { count: 107 } }]);
});
