import { act, screen } from "@testing-library/react-native";

import { buildMeditationSession } from "../../../dev/samples/buildSessions";
import { sendMeditationStart } from "../../support/meditationCommands";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userSteps";

test.each([
  ["no meditation", [], 0, "0 of 15 min"],
  ["two sessions of 3 minutes", [{ plannedMin: 3 }, { plannedMin: 3 }], 40, "6 of 15 min"],
  ["a second short of 15 minutes", [{ plannedMin: 15, actualSec: 899 }], 99, "14 of 15 min"],
  ["15 minutes", [{ plannedMin: 15 }], 100, "15 of 15 min"],
  ["30 minutes ended at 23:00", [{ plannedMin: 30, actualSec: 1380 }], 100, "23 min today"],
])("the ring shows %s", async (_, sessions, expectedPercent, expectedText) => {
  await renderApp({ sessions: sessions.map(buildMeditationSession) });

  expect(screen.getByRole("progressbar", { name: "Meditation today" })).toHaveAccessibilityValue({
    now: expectedPercent,
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the dots mark the meditation days among the last seven", async () => {
  const dates = ["2027-03-03", "2027-03-04", "2027-03-09"];

  await renderApp({
    sessions: dates.map((date) => buildMeditationSession({ startedAt: `${date}T07:00:00+09:00` })),
  });

  expect(
    screen.getByRole("img", { name: "Meditated on 2 of the last 7 days, Thursday, Tuesday" }),
  ).toBeOnTheScreen();
});

test("a running meditation leads to the Sounds tab", async () => {
  const { services } = await renderApp();
  await act(() => sendMeditationStart(services));

  await pressButton(/20:00 left/);

  expect(screen.getByRole("timer")).toHaveTextContent("20:00");
});
