import { FakeStorage } from "../../../dev/fakes/FakeStorage";
import {
  createPersonalVerseStore,
  getPersonalVerseKey,
} from "../../../src/core/records/personalVerseStore";
import { countQuarantinedTexts } from "../../../src/core/storage/quarantine";
import { listDatesEndingAt } from "../../../src/core/time/localDates";

const VERSES = [
  { date: "2027-03-09", text: "First" },
  { date: "2027-03-10", text: "둘째\n줄" },
];

async function createFilledStore(verses = VERSES) {
  const storage = new FakeStorage();
  const store = createPersonalVerseStore(storage);
  await store.importVerses(verses);
  return { storage, store };
}

async function loadTexts(storage) {
  const store = createPersonalVerseStore(storage);
  await store.load();
  return [...store.getState().values()];
}

test("ten years of full Korean verses load, and no row exceeds 2 KB", async () => {
  const verses = listDatesEndingAt("2036-12-31", 3653).map((date) => ({
    date,
    text: "절".repeat(500),
  }));

  const { storage } = await createFilledStore(verses);

  const rowSizes = [...storage.items.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(2000);
  expect(await loadTexts(storage)).toHaveLength(3653);
});

test("a damaged row is quarantined and loses no other verse", async () => {
  const { storage } = await createFilledStore();
  storage.items.set(getPersonalVerseKey("2027-03-09"), '{"date":"2027-03-09","te');

  expect(await loadTexts(storage)).toEqual(["둘째\n줄"]);
  expect(await countQuarantinedTexts(storage)).toBe(1);
});

test("a deleted verse stays deleted after a restart", async () => {
  const { storage, store } = await createFilledStore();

  await store.deleteVerse("2027-03-10");

  expect(await loadTexts(storage)).toEqual(["First"]);
});

test("a failed write keeps the previous text", async () => {
  const { storage, store } = await createFilledStore();
  storage.shouldFailWrites = true;

  await expect(store.saveVerse({ date: "2027-03-09", text: "Changed" })).rejects.toThrow();

  expect(store.getState().get("2027-03-09")).toBe("First");
});

test("refuses one character with thousands of stacked accents", async () => {
  const { store } = await createFilledStore();

  const write = store.saveVerse({ date: "2027-03-09", text: `a${"\u0301".repeat(8000)}` });

  await expect(write).rejects.toThrow("at most 500 characters");
});
