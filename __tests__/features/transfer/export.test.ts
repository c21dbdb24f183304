import { FakeClock } from "../../../dev/fakes/FakeClock";
import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { buildCalibrationProfile } from "../../../dev/samples/buildWatchSettings";
import { personalVersesAtom, personalVerseStoreAtom } from "../../../src/atoms/personalVerseAtoms";
import { calibrationStoreAtom } from "../../../src/atoms/watchSettingsAtoms";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { createTestServices, startTestApp } from "../../support/startTestApp";
import { exportFile, importFile } from "../../support/transferFiles";

describe("JSON", () => {
  test("400 sessions and a Korean verse survive export, reinstall and two imports", async () => {
    const sessions = buildDailyBowSessions("2027-03-10", 400);
    const verse = { date: "2027-03-10", text: "오늘도 한 배,\n\n또 한 배." };
    const oldApp = await startTestApp();
    await oldApp.sessionRepository.importSessions(sessions);
    await oldApp.store.get(personalVerseStoreAtom).saveVerse(verse);
    const { text } = await exportFile(oldApp);
    const services = createTestServices({
      clock: new FakeClock({ now: "2027-03-10T09:00:00-08:00", timeZone: "America/Los_Angeles" }),
    });
    const newApp = await startTestApp(services);

    await importFile(newApp, text);
    await importFile(newApp, text);

    const restartedApp = await startTestApp(services);
    expect(restartedApp.sessionRepository.getState().bowSessions).toEqual(sessions);
    expect([...restartedApp.store.get(personalVersesAtom)]).toEqual([[verse.date, verse.text]]);
  });

  test("is named after the local date", async () => {
    const file = await exportFile(await startTestApp());

    expect(file).toMatchObject({ name: "hapjang-2027-03-10.json", mimeType: "application/json" });
  });

  test("states its format version", async () => {
    const { text } = await exportFile(await startTestApp());

    expect(JSON.parse(text)).toMatchObject({ format: "hapjang-export", version: 1 });
  });

  test("a verse that contains U+FFFD can be imported again", async () => {
    const oldApp = await startTestApp();
    await oldApp.store
      .get(personalVerseStoreAtom)
      .saveVerse({ date: "2027-03-10", text: "\uFFFD" });
    const newApp = await startTestApp();

    await importFile(newApp, (await exportFile(oldApp)).text);

    expect(newApp.store.get(personalVersesAtom).get("2027-03-10")).toBe("\uFFFD");
  });
});

test.each(["exportJson", "exportCsv"])("%s omits heart rate and calibration", async (task) => {
  const session = buildBowSession();
  const profile = buildCalibrationProfile();
  const plainApp = await startTestApp();
  await plainApp.sessionRepository.addSession(session);
  const measuredApp = await startTestApp();
  await measuredApp.store
    .get(calibrationStoreAtom)
    .update(() => ({ profiles: [profile], receivedIds: [profile.id] }));
  await measuredApp.sessionRepository.addSession(
    { ...session, calibrationId: profile.id },
    { hrSamples: [{ elapsedSec: 10, bpm: 131 }], bowsPerMinute: [7] },
  );

  const files = [await exportFile(plainApp, task), await exportFile(measuredApp, task)];

  const [plainText, measuredText] = files.map(({ text }) => text.replace(/"exportedAt".*/, ""));
  expect(measuredText).toContain(session.id);
  expect(measuredText).toBe(plainText);
});

describe("CSV", () => {
  test("has a byte-order mark, CRLF and one row for each session in local time", async () => {
    const bows = buildBowSession({ startedAt: "2027-03-09T23:40:00-08:00", source: "edited" });
    const meditation = buildMeditationSession({
      startedAt: "2027-03-08T06:00:00Z",
      actualSec: 610,
    });
    const app = await startTestApp();
    await app.sessionRepository.importSessions([bows, meditation]);

    const { text } = await exportFile(app, "exportCsv");

    expect(text.split("\r\n")).toEqual([
      "\uFEFFDate,Start time,Time zone,Practice,Bows,Target,Duration (seconds),Planned (minutes),Edited,Session ID",
      `2027-03-08,06:00,UTC+00:00,Meditation,,,610,15,,${meditation.id}`,
      `2027-03-09,23:40,UTC-08:00,Bowing,108,108,972,,Yes,${bows.id}`,
    ]);
  });

  test("has its header in the app's language", async () => {
    const app = await startTestApp(createTestServices({ getPreferredLocales: () => ["ko-KR"] }));

    const { text } = await exportFile(app, "exportCsv");

    expect(text).toMatch(/^\uFEFF날짜,시작 시각,/);
  });
});
