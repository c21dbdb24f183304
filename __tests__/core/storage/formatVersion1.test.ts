// The fixture is frozen. If a test here fails, add a migration (docs/records.md).
import { FakeStorage } from "../../../dev/fakes/FakeStorage";
import { databaseStateAtom } from "../../../src/atoms/deviceAtoms";
import { personalVerseStoreAtom } from "../../../src/atoms/personalVerseAtoms";
import { userSettingsAtom } from "../../../src/atoms/preferenceAtoms";
import { createTestServices, startTestApp } from "../../support/startTestApp";
import textByKey from "./fixtures/storage-v1.json";

jest.useFakeTimers();

/** Only the native notification adapter reads it. */
const NATIVE_ADAPTER_KEY = "notificationPromptShown";
const FIRST_SESSION_ID = "5b0e7c52-3f0b-4d0c-9a51-000000000001";

let app, getMany;

beforeEach(async () => {
  const storage = new FakeStorage(new Map(Object.entries(textByKey)));
  getMany = jest.spyOn(storage, "getMany");
  const services = createTestServices({ storage });
  // Offline and in the background, no sync changes what has been loaded.
  services.isOnline.setState(false);
  services.isForeground.setState(false);
  await services.tokenStorage.writeToken("token");
  app = await startTestApp(services);
});

test("opens with nothing quarantined", () => {
  expect(app.store.get(databaseStateAtom)).toEqual({ status: "ready", quarantinedCount: 0 });
});

test("leaves no key unread", async () => {
  await app.sessionRepository.readMetrics(FIRST_SESSION_ID);

  const readKeys = [NATIVE_ADAPTER_KEY, ...getMany.mock.calls.flat(2)];
  expect(readKeys).toEqual(expect.arrayContaining(Object.keys(textByKey)));
});

test("keeps every session and tombstone with its sync state", () => {
  const lines = `${textByKey["sessions/2027-02"]}\n${textByKey["sessions/2027-03"]}`.split("\n");

  expect(app.sessionRepository.listEntries()).toMatchObject(lines.map((line) => JSON.parse(line)));
});

test("keeps the heart rate", async () => {
  const { hrSamples } = await app.sessionRepository.readMetrics(FIRST_SESSION_ID);

  expect(hrSamples.map(({ bpm }) => bpm)).toEqual([80, 86, 91]);
});

test("keeps every setting, although each has a default", () => {
  expect(app.store.get(userSettingsAtom)).toMatchObject(JSON.parse(textByKey.settings));
});

test("keeps the Korean text and line break of a personal verse", () => {
  const textByDate = app.store.get(personalVerseStoreAtom).getState();

  expect(textByDate.get("2027-03-01")).toBe("오늘도 한 배.\nOne bow at a time.");
});
