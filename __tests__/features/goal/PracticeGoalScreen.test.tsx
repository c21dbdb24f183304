import { act, screen } from "@testing-library/react-native";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { practiceGoalsAtom } from "../../../src/atoms/practiceGoalAtoms";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { renderAppWithGoals } from "../../support/renderAppWithGoals";
import { closeCelebration, pressButton } from "../../support/userSteps";

const HUNDRED_DAY_GOAL = { dayCount: 100, startDate: "2027-02-02", intention: "For my mother" };

describe("Today's card", () => {
  test("shows the day and the bows that remain", async () => {
    await renderAppWithGoals([HUNDRED_DAY_GOAL], [buildBowSession({ count: 84 })]);

    expect(screen.getByRole("button", { name: /Your vow/ })).toHaveTextContent(
      /Day 37 of 100.*24 bows to go today/,
    );
  });

  test("does not show the intention", async () => {
    await renderAppWithGoals([HUNDRED_DAY_GOAL]);

    expect(screen.queryByText("For my mother")).toBeNull();
  });

  test("moves to the next day at midnight", async () => {
    const app = await renderAppWithGoals([HUNDRED_DAY_GOAL]);
    app.services.clock.setNow("2027-03-10T23:59:30+09:00");

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText("Day 38 of 100")).toBeOnTheScreen();
  });

  test("shows each open goal when an import has left several", async () => {
    await renderAppWithGoals([HUNDRED_DAY_GOAL, { startDate: "2027-03-15" }]);

    expect(screen.getAllByRole("button", { name: /Your vow/ })).toHaveLength(2);
  });
});

test("describes the beads for screen readers", async () => {
  await renderAppWithGoals([HUNDRED_DAY_GOAL], buildDailyBowSessions("2027-03-10", 35));

  await pressButton(/Your vow/);

  expect(screen.getByRole("img", { name: "Day 37 of 100, 35 of 100 days kept" })).toBeOnTheScreen();
});

test("lists every missed day on request", async () => {
  await renderAppWithGoals([{}]);
  await pressButton(/Your vow/);

  await pressButton("Show all");

  expect(screen.getAllByText(/day, March \d$/)).toHaveLength(6);
});

test("ends a goal after confirmation", async () => {
  const app = await renderAppWithGoals([HUNDRED_DAY_GOAL]);
  await pressButton(/Your vow/);

  await pressButton("End this vow");
  await pressButton("End vow");

  expect(app.store.get(practiceGoalsAtom)).toMatchObject([
    { ...HUNDRED_DAY_GOAL, stopDate: "2027-03-10" },
  ]);
});

test("keeps a goal running when ending it is cancelled", async () => {
  const app = await renderAppWithGoals([HUNDRED_DAY_GOAL]);
  await pressButton(/Your vow/);

  await pressButton("End this vow");
  await pressButton("Cancel");

  expect(app.store.get(practiceGoalsAtom)).toMatchObject([{ stopDate: null }]);
});

test("deletes only the past goal that was opened", async () => {
  const app = await renderAppWithGoals([HUNDRED_DAY_GOAL, { startDate: "2027-01-01" }]);
  await pressButton(/Your vow/);
  await pressButton(/Vow ended/);

  await pressButton("Delete this vow");
  await pressButton("Delete");

  expect(app.store.get(practiceGoalsAtom)).toMatchObject([HUNDRED_DAY_GOAL]);
});

describe("the celebration", () => {
  const weekSessions = buildDailyBowSessions("2027-03-10", 7);

  test("follows the reveal of a badge that the last session earned", async () => {
    const app = await renderAppWithGoals([{}], weekSessions.slice(0, 6));
    await act(() => app.sessionRepository.addSession(weekSessions[6]));
    expect(screen.queryByRole("heading", { name: "Vow fulfilled" })).toBeNull();

    await closeCelebration();

    expect(screen.getByRole("heading", { name: "Vow fulfilled" })).toBeOnTheScreen();
  });

  test("counts the kept days of a goal with a missed day", async () => {
    await renderAppWithGoals([{}], weekSessions.slice(1));

    expect(screen.getByText(/^6 of 7 days kept, 648 bows offered/)).toBeOnTheScreen();
  });

  test("is stored as seen when closed", async () => {
    const app = await renderAppWithGoals([{}], weekSessions);

    await closeCelebration();

    expect(app.store.get(practiceGoalsAtom)).toMatchObject([{ isCelebrated: true }]);
  });

  test("closes even when storage is full", async () => {
    const app = await renderAppWithGoals([{}], weekSessions);
    app.services.storage.shouldFailWrites = true;

    await closeCelebration();

    expect(screen.queryByRole("heading", { name: "Vow fulfilled" })).toBeNull();
  });
});
