import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { renderHistory } from "../../support/renderHistory";
import { createTestServices } from "../../support/startTestApp";
import { fireLayout, pressButton, selectOption } from "../../support/userSteps";

async function swipeCalendar(translationX: number) {
  await fireLayout(screen.getByTestId("monthPager"), 350, 288);
  await act(async () => {
    fireGestureHandler(getByGestureTestId("monthSwipe"), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
    await jest.advanceTimersByTimeAsync(500);
  });
}

function listDayHeadings() {
  return screen.getAllByRole("heading", { name: /day, / }).map((heading) => heading.props.children);
}

test("explains where sessions come from before the first one", async () => {
  await renderHistory();

  expect(screen.getByRole("heading", { name: "No sessions yet" })).toBeOnTheScreen();
});

describe("the calendar", () => {
  test("opens on today, and labels the day with its practice", async () => {
    await renderHistory({ sessions: [buildBowSession(), buildMeditationSession()] });

    expect(
      screen.getByRole("button", {
        name: "Today, Wednesday, March 10, 108 bows, target reached, 15 min meditation",
      }),
    ).toBeSelected();
  });

  test("lists the sessions of the day that is pressed", async () => {
    await renderHistory({
      sessions: [buildBowSession({ startedAt: "2027-03-02T05:12:00+09:00" })],
    });

    await pressButton(/March 2,/);

    expect(screen.getByText("5:12 AM · 16 min · target reached")).toBeOnTheScreen();
  });

  test("totals only the month on screen", async () => {
    await renderHistory({ sessions: buildDailyBowSessions("2027-03-10", 13) });

    await pressButton("Previous month");

    expect(screen.getByLabelText("324 bows")).toBeOnTheScreen();
    expect(screen.getByLabelText("3 days")).toBeOnTheScreen();
  });

  test("selects the last day with a session when the month changes", async () => {
    await renderHistory({ sessions: buildDailyBowSessions("2027-02-12", 3) });

    await pressButton("Previous month");

    expect(listDayHeadings()).toEqual(["Friday, February 12"]);
  });

  test.each(["Thursday, March 11", "Next month"])(
    "disables %s, which is in the future",
    async (name) => {
      await renderHistory({ sessions: [buildBowSession()] });

      expect(screen.getByRole("button", { name })).toBeDisabled();
    },
  );

  test("reaches a session that is dated tomorrow after a flight west", async () => {
    const services = createTestServices();
    services.clock.timeZone = "America/Los_Angeles";
    await renderHistory({
      services,
      sessions: [buildBowSession({ startedAt: "2027-03-10T05:00:00+09:00" })],
    });

    await pressButton(/^Wednesday, March 10/);

    expect(screen.getByText(/^5:00 AM/)).toBeOnTheScreen();
  });

  test("moves to the new month at midnight", async () => {
    const services = createTestServices();
    services.clock.setNow("2027-03-31T23:59:00+09:00");
    await renderHistory({ services, sessions: [buildBowSession()] });

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByRole("button", { name: "Today, Thursday, April 1" })).toBeSelected();
  });

  test.each([
    [[150], "February 2027"],
    [[150, 150, -150], "February 2027"],
    [[30], "March 2027"],
    [[-150], "March 2027"],
  ])("after swipes of %j points shows %s", async (distances, expectedTitle) => {
    await renderHistory({ sessions: [buildBowSession()] });

    for (const distance of distances) {
      await swipeCalendar(distance);
    }

    expect(screen.getByRole("button", { name: expectedTitle })).toBeOnTheScreen();
  });

  test("jumps to a month of another year", async () => {
    await renderHistory({ sessions: buildDailyBowSessions("2026-07-04", 1) });

    await pressButton("March 2027");
    await pressButton("Previous year");
    await pressButton("Jul");

    expect(listDayHeadings()).toEqual(["Saturday, July 4, 2026"]);
  });

  test("returns to today from the month picker", async () => {
    await renderHistory({ sessions: buildDailyBowSessions("2027-03-02", 1) });
    await pressButton("Previous month");

    await pressButton("February 2027");
    await pressButton("This month");

    expect(screen.getByText("No practice yet today")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  test("groups sessions by day, newest first", async () => {
    await renderHistory({
      sessions: [
        ...buildDailyBowSessions("2027-03-02", 1),
        buildBowSession(),
        buildMeditationSession(),
      ],
    });

    await selectOption("List");

    expect(listDayHeadings()).toEqual(["Wednesday, March 10", "Tuesday, March 2"]);
  });

  test("shows each day's share of an overnight session", async () => {
    await renderHistory({
      sessions: [
        buildBowSession({
          startedAt: "2027-03-06T21:00:00+09:00",
          count: 3000,
          durationSec: 23_400,
        }),
      ],
    });

    await selectOption("List");

    expect(screen.getByText("1,385 of 3,000 bows")).toBeOnTheScreen();
    expect(screen.getByText("1,615 of 3,000 bows")).toBeOnTheScreen();
  });

  test("mounts only the first days of ten years", async () => {
    await renderHistory({ sessions: buildDailyBowSessions("2027-03-10", 3650) });

    await selectOption("List");

    expect(listDayHeadings().length).toBeLessThan(30);
  });
});
