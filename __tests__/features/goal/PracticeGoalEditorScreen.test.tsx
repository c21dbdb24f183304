import { screen } from "@testing-library/react-native";

import { practiceGoalsAtom } from "../../../src/atoms/practiceGoalAtoms";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { renderAppWithGoals } from "../../support/renderAppWithGoals";
import { fillField, pressButton, selectOption } from "../../support/userSteps";

const INTENTION_LABEL = "Intention (optional)";

async function openEditor(sessions = []) {
  const app = await renderAppWithGoals([], sessions);
  await pressButton(/Make a vow/);
  await pressButton("Make a vow");
  return app;
}

test("stores a new goal that starts today", async () => {
  const app = await openEditor();
  await fillField(INTENTION_LABEL, "어머니의 건강");
  await fillField("Bows a day", "1,080");
  await selectOption("49 days");

  await pressButton("Make this vow");

  expect(app.store.get(practiceGoalsAtom)).toMatchObject([
    { intention: "어머니의 건강", dailyBowCount: 1080, dayCount: 49, startDate: "2027-03-10" },
  ]);
});

test("opens the saved goal without asking to discard", async () => {
  await openEditor();
  await fillField(INTENTION_LABEL, "For my mother");

  await pressButton("Make this vow");

  expect(screen.getByText("For my mother")).toBeOnTheScreen();
  expect(screen.queryByText("Discard your changes?")).toBeNull();
});

test("counts earlier bows when the start date is past", async () => {
  await openEditor(buildDailyBowSessions("2027-03-09", 9));
  await pressButton(/From Mar 10, 2027/);
  await fillField("First day", "2027-03-01");
  await pressButton("OK");

  await pressButton("Make this vow");

  expect(screen.getByRole("img", { name: "Day 10 of 21, 9 of 21 days kept" })).toBeOnTheScreen();
});

test("previews the total and the last day", async () => {
  await openEditor();

  await selectOption("100 days");

  expect(screen.getByText("10,800 bows in all")).toBeOnTheScreen();
  expect(screen.getByText("Until Thursday, June 17, 2027")).toBeOnTheScreen();
});

test.each([
  ["Bows a day", "Enter a whole number from 1 to 3,000.", "3001"],
  [INTENTION_LABEL, "Keep it to 200 characters. It has 201 now.", "a".repeat(201)],
])("refuses too large a value in '%s' with '%s'", async (label, expectedMessage, text) => {
  const app = await openEditor();
  await fillField(label, text);

  await pressButton("Make this vow");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.store.get(practiceGoalsAtom)).toEqual([]);
});

test("keeps the typed text when the write fails", async () => {
  const app = await openEditor();
  await fillField(INTENTION_LABEL, "For my mother");
  app.services.storage.shouldFailWrites = true;

  await pressButton("Make this vow");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(INTENTION_LABEL)).toHaveDisplayValue("For my mother");
});

test.each([
  ["7 days", { dayCount: 7, isCelebrated: true }],
  ["21 days", { dayCount: 21, isCelebrated: false }],
])("saving a celebrated 7-day goal with %s stores %j", async (option, expectedFields) => {
  const app = await renderAppWithGoals(
    [{ isCelebrated: true }],
    buildDailyBowSessions("2027-03-10", 7),
  );
  await pressButton(/Vow fulfilled/);
  await pressButton("Edit vow");
  await selectOption(option);

  await pressButton("Save");

  expect(app.store.get(practiceGoalsAtom)).toMatchObject([expectedFields]);
});

describe("going back", () => {
  test("closes an unchanged form at once", async () => {
    await openEditor();

    await pressButton("Back");

    expect(screen.queryByLabelText(INTENTION_LABEL)).toBeNull();
  });

  test("keeps typed text when the user chooses to keep editing", async () => {
    await openEditor();
    await fillField(INTENTION_LABEL, "For my mother");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText(INTENTION_LABEL)).toHaveDisplayValue("For my mother");
  });

  test("closes the form when the user chooses to discard", async () => {
    await openEditor();
    await fillField(INTENTION_LABEL, "For my mother");

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.queryByLabelText(INTENTION_LABEL)).toBeNull();
  });
});
