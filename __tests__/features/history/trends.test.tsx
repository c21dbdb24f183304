import { screen } from "@testing-library/react-native";

import { buildMeditationSession } from "../../../dev/samples/buildSessions";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { renderHistory } from "../../support/renderHistory";
import { saveSettings } from "../../support/saveSettings";
import { pressButton, selectOption } from "../../support/userSteps";

/** 100 bows on each of 5 days in June 2020, and on each day from 27 February to 10 March 2027. */
async function renderTrends() {
  const app = await renderHistory({
    sessions: [
      ...buildDailyBowSessions("2020-06-05", 5, { count: 100 }),
      ...buildDailyBowSessions("2027-03-10", 12, { count: 100 }),
      buildMeditationSession({ startedAt: "2020-06-01T08:00:00+09:00", plannedMin: 20 }),
    ],
  });
  await selectOption("Trends");
  return app;
}

test("shows lifetime bows, minutes and the longest streak", async () => {
  await renderTrends();

  expect(screen.getByText("1,700")).toBeOnTheScreen();
  expect(screen.getByLabelText("20 minutes sat")).toBeOnTheScreen();
  expect(screen.getByLabelText("12 longest streak")).toBeOnTheScreen();
});

test("hides the longest streak when the user has switched streaks off", async () => {
  const { store } = await renderTrends();

  await saveSettings(store, { isStreakVisible: false });

  expect(screen.queryByText("longest streak")).toBeNull();
});

test.each([
  ["Week", /Feb 28 – Mar 6: 700\. Mar 7 – Mar 13: 400$/],
  ["Month", /February 2027: 200\. March 2027: 1,000$/],
  ["Year", /2026: 0\. 2027: 1,200$/],
])("describes the bars by %s for screen readers", async (unit, expectedName) => {
  await renderTrends();

  await selectOption(unit);

  expect(screen.getByRole("img", { name: expectedName })).toBeOnTheScreen();
});

test("shows the totals of the previous period", async () => {
  await renderTrends();

  await pressButton("Previous week");

  expect(screen.getByLabelText("700 bows")).toBeOnTheScreen();
});

test("pages back as far as the first session", async () => {
  await renderTrends();
  await selectOption("Year");

  for (let year = 2027; year > 2020; year -= 1) {
    await pressButton("Previous year");
  }

  expect(screen.getByRole("img", { name: /2020: 500\. 2021: 0$/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous year" })).toBeDisabled();
});

test("pages forward as far as the current period", async () => {
  await renderTrends();
  await pressButton("Previous week");

  await pressButton("Next week");

  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
});
