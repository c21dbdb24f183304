import { BADGE_KEYS } from "@hapjang/contracts/badgeKeys";
import { act, screen } from "@testing-library/react-native";

import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { sharedBadgeStoreAtom } from "../../../src/atoms/badgeAtoms";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { renderApp } from "../../support/renderApp";
import { saveSettings } from "../../support/saveSettings";
import { createTestServices } from "../../support/startTestApp";
import { pressButton } from "../../support/userSteps";

async function openBadges(sessions = [], today = "2027-03-10") {
  const services = createTestServices();
  services.clock.setNow(`${today}T09:00:00+09:00`);
  const app = await renderApp({ services, sessions });
  await pressButton(/Next badge/);
  return app;
}

function getTile(name) {
  return screen.getAllByRole("button", { name }).at(-1);
}

function shareBadges(app, keys) {
  const sharedBadges = keys.map((key) => ({ key, earnedAt: "2027-03-10T07:00:00+09:00" }));
  return act(() => app.store.get(sharedBadgeStoreAtom).update(() => sharedBadges));
}

test("Today shows the next badge with the days to go", async () => {
  await renderApp({ sessions: buildDailyBowSessions("2027-03-10", 18) });

  expect(screen.getByRole("button", { name: /Next badge/ })).toHaveTextContent(
    /21-day practice.*3 days to go/,
  );
});

test("Today suggests no streak badge while the streak is hidden", async () => {
  const app = await renderApp({ sessions: buildDailyBowSessions("2027-03-10", 18) });

  await saveSettings(app.store, { isStreakVisible: false });

  expect(screen.getByRole("button", { name: /Next badge/ })).toHaveTextContent(/Renunciation Day/);
});

test.each([
  ["2027-03-10", 18, "18 of 21 days · likely on Saturday"],
  ["2027-03-10", 20, "20 of 21 days · likely tomorrow"],
  ["2027-03-09", 20, "20 of 21 days · likely today"],
])("describes a streak through %s of %i days as '%s'", async (endDate, dayCount, expectedText) => {
  await openBadges(buildDailyBowSessions(endDate, dayCount));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["First bow", "Mar 10, 2027"],
  ["First 108", "Best: 84"],
  ["1,080 bows", "996 to go"],
  ["1,080 minutes", "1,070 min to go"],
  ["Buddha’s Birthday", "On May 13"],
  ["Dawn practice", "Not yet"],
])("captions the tile '%s' with '%s'", async (name, expectedCaption) => {
  await openBadges([buildBowSession({ count: 84 }), buildMeditationSession({ actualSec: 630 })]);

  expect(getTile(name)).toHaveTextContent(expectedCaption, { exact: false });
});

test("shows a holiday without a date beyond the lunar table", async () => {
  await openBadges([], "2060-03-10");

  expect(getTile("Chuseok")).toHaveTextContent(/Not yet/);
});

test("revokes First 108 when its session is edited to 50", async () => {
  const session = buildBowSession({ count: 108 });
  const app = await openBadges([session]);

  await act(() => app.sessionRepository.updateBowCount(session.id, 50));

  expect(getTile("First 108")).toHaveTextContent(/Best: 50/);
});

test("says so when every badge is earned", async () => {
  const app = await openBadges();

  await shareBadges(app, BADGE_KEYS);

  expect(screen.getByText("Every badge is yours")).toBeOnTheScreen();
});

describe("the detail sheet", () => {
  test("says how a badge is earned", async () => {
    await openBadges();

    await pressButton("3,000 bows");

    expect(screen.getByText("Make 3,000 bows in all.")).toBeOnTheScreen();
  });

  test("shows the progress of a locked badge", async () => {
    await openBadges([buildBowSession()]);

    await pressButton("3,000 bows");

    expect(screen.getByText("108 of 3,000 bows · likely on Apr 6")).toBeOnTheScreen();
  });

  test("opens the session that earned the badge", async () => {
    await openBadges([buildBowSession()]);
    await pressButton("First 108");

    await pressButton("View session");

    expect(await screen.findByText("Bow session")).toBeOnTheScreen();
  });

  test("explains that a shared badge stays", async () => {
    await shareBadges(await openBadges([buildBowSession()]), ["first-108"]);

    await pressButton("First 108");

    expect(screen.getByText(/it stays yours/)).toBeOnTheScreen();
  });

  test("closes with its button", async () => {
    await openBadges();
    await pressButton(/Next up/);

    await pressButton("Close");

    expect(screen.queryByText("How it is earned")).toBeNull();
  });
});
