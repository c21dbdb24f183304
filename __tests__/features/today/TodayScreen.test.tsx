import { act, screen } from "@testing-library/react-native";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { buildDailyBowSessions } from "../../support/buildRecords";
import { renderApp } from "../../support/renderApp";
import { saveSettings } from "../../support/saveSettings";
import { createTestServices } from "../../support/startTestApp";
import { pressButton } from "../../support/userSteps";

test("shows today's bows against the day's largest target", async () => {
  await renderApp({
    sessions: [
      buildBowSession({ count: 63, target: 108 }),
      buildBowSession({ count: 21, target: 21 }),
    ],
  });

  expect(screen.getByRole("img", { name: "Bows today: 84 of 108" })).toBeOnTheScreen();
});

test("suggests three bows before the first session", async () => {
  await renderApp();

  expect(screen.getByText("Three is a good start")).toBeOnTheScreen();
});

test("names the days with bows for screen readers", async () => {
  await renderApp({ sessions: buildDailyBowSessions("2027-03-09", 2) });

  expect(
    screen.getByRole("img", { name: "Bowed on 2 of the last 7 days, Monday, Tuesday" }),
  ).toBeOnTheScreen();
});

test("ends the streak at midnight without a restart", async () => {
  const services = createTestServices();
  services.clock.setNow("2027-03-11T23:59:00+09:00");
  await renderApp({ services, sessions: buildDailyBowSessions("2027-03-10", 10) });
  expect(screen.getByText("10-day streak")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText("A fresh start")).toBeOnTheScreen();
});

test("restores the streak when yesterday's session arrives late", async () => {
  const services = createTestServices();
  services.clock.setNow("2027-03-12T00:00:00+09:00");
  const app = await renderApp({ services, sessions: buildDailyBowSessions("2027-03-10", 10) });

  await act(() =>
    app.sessionRepository.addSession(buildBowSession({ startedAt: "2027-03-11T07:00:00+09:00" })),
  );

  expect(screen.getByText("11-day streak")).toBeOnTheScreen();
});

test("hides the streak when the user has switched it off", async () => {
  const { store } = await renderApp({ sessions: [buildBowSession()] });

  await saveSettings(store, { isStreakVisible: false });

  expect(screen.queryByText("1-day streak")).toBeNull();
});

test("asks for a watch when none is paired", async () => {
  const services = createTestServices();
  services.watchBridge.setStatus({ isPaired: false });

  await renderApp({ services });

  expect(screen.getByText("Pair a watch to count bows and meditate")).toBeOnTheScreen();
});

test("uses Korean on a Korean phone", async () => {
  await renderApp({ services: createTestServices({ getPreferredLocales: () => ["ko-KR"] }) });

  expect(screen.getByText("오늘의 절")).toBeOnTheScreen();
});

test("reports a damaged record until the user dismisses the notice", async () => {
  const services = createTestServices();
  services.storage.items.set("sessions/2027-02", "{");
  await renderApp({ services });
  expect(screen.getByText(/One saved item was damaged/)).toBeOnTheScreen();

  await pressButton("OK");

  expect(screen.queryByText(/One saved item was damaged/)).toBeNull();
});
