import { z } from "zod";

import { FakeStorage } from "../../../dev/fakes/FakeStorage";
import { createLocalDatabase } from "../../../src/core/storage/localDatabase";

function createDatabase(storedItems = {}) {
  const storage = new FakeStorage(new Map(Object.entries(storedItems)));
  const database = createLocalDatabase(storage, jest.fn());
  const counter = database.createValue({ key: "counter", schema: z.int(), defaultValue: 0 });
  return { storage, database, counter };
}

function incrementCount(count) {
  return count + 1;
}

test("writes the format version on first use", async () => {
  const { storage, database } = createDatabase();

  await database.load();

  expect(storage.items.get("formatVersion")).toBe("1");
});

test("refuses to write over a newer format", async () => {
  const { counter } = createDatabase({ formatVersion: "2" });

  await expect(counter.update(incrementCount)).rejects.toThrow("at most 1, got 2");
});

test("applies simultaneous updates to the stored value, even before it has loaded", async () => {
  const { storage, counter } = createDatabase({ counter: "5" });

  await Promise.all([counter.update(incrementCount), counter.update(incrementCount)]);

  expect(storage.items.get("counter")).toBe("7");
});

test("keeps the value when its write fails", async () => {
  const { storage, database, counter } = createDatabase({ counter: "5" });
  await database.load();
  storage.shouldFailWrites = true;

  await expect(counter.update(incrementCount)).rejects.toThrow("write failed");

  expect(counter.getState()).toBe(5);
});

test("quarantines a value that does not match its schema", async () => {
  const { storage, database } = createDatabase({ counter: '"five"' });

  await database.load();

  expect(storage.items.get("quarantine/counter/0")).toBe('"five"');
});
