import { range } from "es-toolkit";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { countQuarantinedTexts } from "../../../src/core/storage/quarantine";
import { addMonths } from "../../../src/core/time/monthGrid";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { createTestRepository } from "../../support/createTestRepository";

const MARCH_KEY = "sessions/2027-03";
const sessions = buildDailyBowSessions("2027-03-03", 6);

let storage, repository, reloadBowSessions;

beforeEach(async () => {
  ({ storage, repository, reloadBowSessions } = createTestRepository());
  await repository.importSessions(sessions);
});

test("rewrites only the month of a new session", async () => {
  const setMany = jest.spyOn(storage, "setMany");

  await repository.addSession(buildBowSession());

  expect(setMany.mock.calls).toEqual([[{ [MARCH_KEY]: expect.any(String) }]]);
});

test("loads every other session when a month is truncated", async () => {
  storage.items.set(MARCH_KEY, storage.items.get(MARCH_KEY).slice(0, -20));

  expect(await reloadBowSessions()).toEqual(sessions.slice(0, -1));
});

test("keeps each damaged text under a quarantine key of its own", async () => {
  storage.items.set(MARCH_KEY, "first damage");
  await reloadBowSessions();
  storage.items.set(MARCH_KEY, "second damage");

  await reloadBowSessions();

  expect(Object.fromEntries(storage.items)).toMatchObject({
    "quarantine/sessions/2027-03/0": "first damage",
    "quarantine/sessions/2027-03/1": "second damage",
  });
});

test("does not overwrite a month that it failed to read", async () => {
  storage.shouldFailReads = true;
  const restartedRepository = createTestRepository(storage).repository;

  await expect(restartedRepository.addSession(buildBowSession())).rejects.toThrow("read failed");

  storage.shouldFailReads = false;
  expect(await reloadBowSessions()).toEqual(sessions);
});

test("treats a listed key with no value as a failed read", async () => {
  jest.spyOn(storage, "getMany").mockResolvedValue({});

  await expect(reloadBowSessions()).rejects.toThrow("returned no value");
});

test("quarantines a damaged line once, even if the load fails before the month is rewritten", async () => {
  storage.items.set(MARCH_KEY, "damage");
  storage.items.set(`quarantine/${MARCH_KEY}/0`, "damage");

  await reloadBowSessions();

  expect(await countQuarantinedTexts(storage)).toBe(1);
});

test("does not double a session that is also stored under the key of another month", async () => {
  storage.items.set("sessions/2027-04", storage.items.get(MARCH_KEY));

  expect(await reloadBowSessions()).toEqual(sessions);
});

test("reads 100 years of months within SQLite's limit of 999 keys a query", async () => {
  range(1200).forEach((index) => storage.items.set(`sessions/${addMonths("2028-01", index)}`, ""));
  const getMany = jest.spyOn(storage, "getMany");

  await reloadBowSessions();

  expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBeLessThanOrEqual(999);
});
