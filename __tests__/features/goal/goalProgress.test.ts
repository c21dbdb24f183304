import { buildPracticeGoal } from "../../../dev/samples/buildPracticeGoal";
import { buildBowSession } from "../../../dev/samples/buildSessions";
import { computeDayStats } from "../../../src/core/records/dayStats";
import { computeGoalProgress } from "../../../src/features/goal/services/goalProgress";
import { buildDailyBowSessions, buildRecords } from "../../support/buildRecords";

/** The default goal is 108 bows a day from 4 to 10 March. */
function computeProgress(sessions, today, fields = {}) {
  return computeGoalProgress(
    buildPracticeGoal(fields),
    computeDayStats(buildRecords(sessions)),
    today,
  );
}

test("numbers today from the start date", () => {
  const progress = computeProgress([], "2027-03-10", { startDate: "2027-02-02", dayCount: 100 });

  expect(progress).toMatchObject({ dayNumber: 37, endDate: "2027-05-12" });
});

test("counts 29 February as a day", () => {
  expect(computeProgress([], "2028-02-25", { startDate: "2028-02-25" }).endDate).toBe("2028-03-02");
});

test.each([
  [[54, 54], "2027-03-04", "met"],
  [[107], "2027-03-04", "current"],
  [[107], "2027-03-05", "missed"],
  [[], "2027-03-03", "unreached"],
])("a first day with counts %j, seen on %s, is %s", (counts, today, expectedStatus) => {
  const sessions = counts.flatMap((count) => buildDailyBowSessions("2027-03-04", 1, { count }));

  expect(computeProgress(sessions, today).days[0].status).toBe(expectedStatus);
});

test("an overnight session meets both of its days", () => {
  const session = buildBowSession({ startedAt: "2027-03-04T21:00:00+09:00", count: 3000 });

  expect(computeProgress([session], "2027-03-05").metDayCount).toBe(2);
});

test("totals the bows of the goal's own days, met or not", () => {
  const sessions = buildDailyBowSessions("2027-03-20", 30, { count: 100 });

  expect(computeProgress(sessions, "2027-03-20").totalBowCount).toBe(700);
});

test("is upcoming before the start date", () => {
  expect(computeProgress([], "2027-03-03").status).toBe("upcoming");
});

test("stays active through missed days", () => {
  expect(computeProgress([], "2027-03-10").status).toBe("active");
});

test("stays active until the last day is met", () => {
  expect(computeProgress(buildDailyBowSessions("2027-03-09", 6), "2027-03-10").status).toBe(
    "active",
  );
});

test("is completed as soon as the last day is met", () => {
  expect(computeProgress(buildDailyBowSessions("2027-03-10", 7), "2027-03-10").status).toBe(
    "completed",
  );
});

test.each([
  [4, "completed"],
  [3, "ended"],
])("with %i of 7 days met, is %s after the last day", (metDayCount, expectedStatus) => {
  const sessions = buildDailyBowSessions("2027-03-08", metDayCount);

  expect(computeProgress(sessions, "2027-03-11").status).toBe(expectedStatus);
});

describe("a stopped goal", () => {
  test("ignores later bows", () => {
    const progress = computeProgress(buildDailyBowSessions("2027-03-10", 7), "2027-03-20", {
      stopDate: "2027-03-05",
    });

    expect(progress).toMatchObject({ status: "ended", metDayCount: 2, totalBowCount: 216 });
  });

  test("has no missed day from its stop date on", () => {
    const { days } = computeProgress([], "2027-03-20", { stopDate: "2027-03-05" });

    expect(days.filter(({ status }) => status === "missed")).toMatchObject([
      { date: "2027-03-04" },
    ]);
  });
});
