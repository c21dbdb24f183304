import { range } from "es-toolkit/math";
import { omit } from "es-toolkit/object";

import { buildCueRule } from "../../../dev/samples/buildWatchSettings";
import { personalVersesAtom, personalVerseStoreAtom } from "../../../src/atoms/personalVerseAtoms";
import { practiceGoalsAtom, practiceGoalStoreAtom } from "../../../src/atoms/practiceGoalAtoms";
import { settingsStoreAtom, userSettingsAtom } from "../../../src/atoms/preferenceAtoms";
import { cueRulesAtom, cueRuleStoreAtom } from "../../../src/atoms/watchSettingsAtoms";
import { mixStoreAtom } from "../../../src/features/sound/atoms";
import { CUSTOM_MIX_ID, PRESET_MIXES } from "../../../src/models/soundMix";
import { startTestApp } from "../../support/startTestApp";
import {
  buildExportText,
  exportFile,
  importFile,
  VERSION_1_EXPORT,
  VERSION_1_TEXT,
} from "../../support/transferFiles";

const SESSION_ID = VERSION_1_EXPORT.bowSessions[0].id;

let app;

beforeEach(async () => {
  app = await startTestApp();
});

test.each([
  ["as it was exported", VERSION_1_TEXT],
  ["with a byte-order mark", `\uFEFF${VERSION_1_TEXT}`],
  ["with CRLF", VERSION_1_TEXT.replaceAll("\n", "\r\n")],
  ["indented with tabs", JSON.stringify(VERSION_1_EXPORT, null, "\t")],
  ["on one line", JSON.stringify(VERSION_1_EXPORT)],
])("imports everything in a version 1 file %s", async (_description, text) => {
  await importFile(app, text);

  const storedData = JSON.parse((await exportFile(app)).text);
  expect(storedData).toMatchObject(omit(VERSION_1_EXPORT, ["version", "exportedAt"]));
});

test("counts what it added", async () => {
  const { summary } = await importFile(app, VERSION_1_TEXT);

  expect(summary).toMatchObject({
    sessions: { addedCount: 3, keptCount: 0 },
    personalVerses: { addedCount: 2, keptCount: 0 },
    practiceGoals: { addedCount: 1, keptCount: 0 },
    cueRules: { addedCount: 1, keptCount: 0 },
    soundMixes: { addedCount: 1, keptCount: 0 },
    settings: { addedCount: 2, keptCount: 0 },
  });
});

test("adds nothing the second time", async () => {
  await importFile(app, VERSION_1_TEXT);

  const { summary } = await importFile(app, VERSION_1_TEXT);

  expect(Object.values(summary).map(({ addedCount }) => addedCount)).toEqual([0, 0, 0, 0, 0, 0]);
});

test("adds an item that the file repeats only once", async () => {
  const [goal] = VERSION_1_EXPORT.practiceGoals;

  await importFile(app, buildExportText({ practiceGoals: [goal, goal] }));

  expect(app.store.get(practiceGoalsAtom)).toEqual([goal]);
});

test("keeps a count that was edited on this phone", async () => {
  await importFile(app, VERSION_1_TEXT);
  await app.sessionRepository.updateBowCount(SESSION_ID, 100);

  await importFile(app, VERSION_1_TEXT);

  expect(app.sessionRepository.getState().bowSessions[0].count).toBe(100);
});

test("skips a session that was deleted on this phone", async () => {
  await importFile(app, VERSION_1_TEXT);
  await app.sessionRepository.deleteSession(SESSION_ID);

  const { summary } = await importFile(app, VERSION_1_TEXT);

  expect(app.sessionRepository.getState().bowSessions).toHaveLength(1);
  expect(summary.sessions).toEqual({ addedCount: 0, keptCount: 2, deletedCount: 1 });
});

test("keeps this phone's verse on a date that both have", async () => {
  await app.store.get(personalVerseStoreAtom).saveVerse({ date: "2027-03-10", text: "Local" });

  const { summary } = await importFile(app, VERSION_1_TEXT);

  expect(app.store.get(personalVersesAtom).get("2027-03-10")).toBe("Local");
  expect(summary.personalVerses).toEqual({ addedCount: 1, keptCount: 1 });
});

test("keeps this phone's version of a goal", async () => {
  const endedGoal = { ...VERSION_1_EXPORT.practiceGoals[0], stopDate: "2027-03-08" };
  await app.store.get(practiceGoalStoreAtom).update(() => [endedGoal]);

  await importFile(app, VERSION_1_TEXT);

  expect(app.store.get(practiceGoalsAtom)).toEqual([endedGoal]);
});

test.each([
  ["a theme", { theme: "dark" }],
  ["a reminder at the default time", { isReminderEnabled: true, reminderTime: "06:00" }],
])("keeps %s that was chosen on this phone", async (_description, changes) => {
  await app.store.get(settingsStoreAtom).update((settings) => ({ ...settings, ...changes }));
  const settings = { ...VERSION_1_EXPORT.settings, theme: "light" };

  await importFile(app, buildExportText({ settings }));

  expect(app.store.get(userSettingsAtom)).toMatchObject(changes);
});

test("requests the notification permission for an imported reminder", async () => {
  await importFile(app, VERSION_1_TEXT);

  expect(app.services.notifications.permission.getState()).toBe("granted");
});

test("keeps this phone's custom mix and selection", async () => {
  const { nightShore } = PRESET_MIXES;
  const library = {
    selectedId: nightShore.id,
    editedMixes: [{ ...nightShore, id: CUSTOM_MIX_ID }],
  };
  await app.store.get(mixStoreAtom).update(() => library);

  await importFile(app, VERSION_1_TEXT);

  expect(app.store.get(mixStoreAtom).getState()).toEqual(library);
});

test("skips a cue rule that this phone has under another id", async () => {
  const rules = [buildCueRule({ bowInterval: 27, kind: "bell" })];
  await app.store.get(cueRuleStoreAtom).update(() => rules);

  await importFile(app, VERSION_1_TEXT);

  expect(app.store.get(cueRulesAtom)).toEqual(rules);
});

test("reports the cue rules that exceed the limit of ten", async () => {
  const rules = range(1, 11).map((bowInterval) => buildCueRule({ bowInterval }));
  await app.store.get(cueRuleStoreAtom).update(() => rules);

  const { summary } = await importFile(app, VERSION_1_TEXT);

  expect(summary.cueRules).toEqual({ addedCount: 0, keptCount: 0, overLimitCount: 1 });
});

test("completes on a second attempt after a failed write", async () => {
  app.services.storage.shouldFailWrites = true;
  const firstResult = await importFile(app, VERSION_1_TEXT);
  app.services.storage.shouldFailWrites = false;

  const secondResult = await importFile(app, VERSION_1_TEXT);

  expect(firstResult).toEqual({ problem: { code: "writeFailed" } });
  expect(secondResult.summary.sessions.addedCount).toBe(3);
});
