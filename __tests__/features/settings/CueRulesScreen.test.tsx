import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { buildCueRule } from "../../../dev/samples/buildWatchSettings";
import { cueRulesAtom, cueRuleStoreAtom } from "../../../src/atoms/watchSettingsAtoms";
import { openSettings } from "../../support/openSettings";
import { pressButtons, startTestWatch } from "../../support/testWatch";
import { fillField, pressButton, pressRow, selectOption, setSwitch } from "../../support/userSteps";

async function openCueRules(rules = []) {
  const app = await openSettings("Interval cues");
  await act(() => app.store.get(cueRuleStoreAtom).update(() => rules));
  return { ...app, getRules: () => app.store.get(cueRulesAtom) };
}

async function submitCue(intervalText: string, kindLabel = "Vibration") {
  await selectOption(kindLabel);
  await fillField("Bows between cues", intervalText);
  await pressButton("Save");
}

/** Bows on a watch that is linked to `services`, and returns the feedback of each bow. */
async function playBows(services, bowCount: number) {
  const watch = await act(async () => startTestWatch(services));
  const feedback = [];
  await act(async () => {
    pressButtons(watch, "bow", "start");
    watch.playClip("joinPalms");
    watch.onFeedback((kind) => feedback.push(kind));
    range(bowCount).forEach(() => watch.playClip("fullBow"));
  });
  return feedback;
}

test("the watch plays a cue that was added in Settings", async () => {
  const { services } = await openCueRules();

  await pressButton("Add a cue");
  await submitCue("2", "Bell");

  expect(await playBows(services, 4)).toEqual(["tap", "bellCue", "tap", "bellCue"]);
});

test("the watch does not play a cue that was switched off", async () => {
  const { services } = await openCueRules([
    buildCueRule({ bowInterval: 2 }),
    buildCueRule({ bowInterval: 3 }),
  ]);

  await setSwitch("Every 2 bows", false);

  expect(await playBows(services, 3)).toEqual(["tap", "tap", "vibrationCue"]);
});

test("changes an existing cue", async () => {
  const rule = buildCueRule({ bowInterval: 10 });
  const { getRules } = await openCueRules([rule]);

  await pressRow("Every 10 bows");
  await submitCue("54", "Bell");

  expect(getRules()).toEqual([{ ...rule, bowInterval: 54, kind: "bell" }]);
});

test("discards a change on Cancel", async () => {
  const rule = buildCueRule({ bowInterval: 10 });
  const { getRules } = await openCueRules([rule]);
  await pressRow("Every 10 bows");
  await selectOption("Bell");

  await pressButton("Cancel");

  expect(getRules()).toEqual([rule]);
});

test("deletes a cue", async () => {
  const { getRules } = await openCueRules([buildCueRule({ bowInterval: 10 })]);
  await pressRow("Every 10 bows");

  await pressButton("Delete");

  expect(getRules()).toEqual([]);
});

test("restores a deleted cue at its index on Undo", async () => {
  const rules = [buildCueRule({ bowInterval: 7 }), buildCueRule({ bowInterval: 21 })];
  const { getRules } = await openCueRules(rules);
  await pressRow("Every 7 bows");
  await pressButton("Delete");

  await pressButton("Undo");

  expect(getRules()).toEqual(rules);
});

test.each([
  [" 21 ", 21],
  ["1,080", 1080],
  ["１０８", 108],
  ["3000", 3000],
])("reads the interval %j as %d", async (text, bowInterval) => {
  const { getRules } = await openCueRules();
  await pressButton("Add a cue");

  await submitCue(text);

  expect(getRules()).toMatchObject([{ bowInterval }]);
});

test.each(["", "0", "3001", "1.5"])("refuses the interval %j", async (text) => {
  const { getRules } = await openCueRules();
  await pressButton("Add a cue");

  await submitCue(text);

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 1 to 3,000.");
  expect(getRules()).toEqual([]);
});

test("refuses a duplicate cue", async () => {
  await openCueRules([buildCueRule({ bowInterval: 21 })]);
  await pressButton("Add a cue");

  await submitCue("21");

  expect(screen.getByRole("alert")).toHaveTextContent("You already have this cue.");
});

test("keeps the typed interval when saving fails", async () => {
  const { services } = await openCueRules();
  await pressButton("Add a cue");
  services.storage.shouldFailWrites = true;

  await submitCue("21");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Bows between cues")).toHaveDisplayValue("21");
});

test("states the limit in place of the add button at ten cues", async () => {
  await openCueRules(range(1, 11).map((bowInterval) => buildCueRule({ bowInterval })));

  expect(screen.queryByRole("button", { name: "Add a cue" })).toBeNull();
  expect(screen.getByText(/up to 10 cues/)).toBeOnTheScreen();
});

test("previews only the bell where a bell and a vibration coincide", async () => {
  await openCueRules([
    buildCueRule({ bowInterval: 10 }),
    buildCueRule({ bowInterval: 50, kind: "bell" }),
  ]);

  expect(screen.getByText("8 vibrations")).toBeOnTheScreen();
  expect(screen.getByText("2 bells")).toBeOnTheScreen();
});
