import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { FakeClock } from "../../../dev/fakes/FakeClock";
import { FakeWatchLink } from "../../../dev/fakes/FakeWatchLink";
import { DevWatch } from "../../../dev/watch/DevWatch";
import { createMemorySnapshotStorage } from "../../../dev/watch/snapshotStorage";

/** Returns the messages that reach the phone. */
function renderWatch({ language = "en-US", link = new FakeWatchLink() } = {}) {
  globalThis.localStorage = createMemorySnapshotStorage();
  Object.defineProperty(globalThis, "navigator", { configurable: true, value: { language } });
  const messages = [];
  link.scheduleDelivery = (deliver) => deliver();
  link.onMessage((text) => messages.push(JSON.parse(text)));
  render(<DevWatch link={link} clock={new FakeClock({ now: "2027-03-10T05:00:00+09:00" })} />);
  return messages;
}

function pressButtons(...names) {
  names.forEach((name) => fireEvent.press(screen.getByRole("button", { name })));
}

beforeEach(() => jest.useFakeTimers());

test("counts each of several quick presses of Full bow", () => {
  renderWatch();

  pressButtons("Bow", "Start", "Join palms", "Full bow", "Full bow", "Full bow");

  expect(screen.getByRole("heading")).toHaveTextContent("3");
});

test("prompts for an unclear motion that directly follows a bow", () => {
  renderWatch();

  pressButtons("Bow", "Start", "Join palms", "Full bow", "Unclear motion");

  expect(screen.getByText("Are you bowing?")).toBeOnTheScreen();
});

test("names the haptic that played", () => {
  renderWatch();

  pressButtons("Bow", "Start", "Join palms");

  expect(screen.getByText("Palms confirmed")).toBeOnTheScreen();
});

test("gives a simulated session the duration of real bows", async () => {
  const messages = renderWatch();
  pressButtons("Bow", "Lower target", "Lower target", "Start", "Bow to the target");
  await act(() => jest.advanceTimersByTimeAsync(2000));

  pressButtons("Pause", "Finish");

  expect(messages.at(-1).session.durationSec).toBeGreaterThan(21 * 3);
});

test("bows exactly to the target", async () => {
  renderWatch();

  pressButtons("Bow", "Lower target", "Lower target", "Start", "Bow to the target");
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByRole("heading")).toHaveTextContent("21");
});

test("stops bowing to the target at a pause", async () => {
  renderWatch();

  pressButtons("Bow", "Lower target", "Start", "Bow to the target", "Pause");
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByRole("heading")).toHaveTextContent("1");
});

test("skips to the last seconds of a meditation", () => {
  renderWatch();

  pressButtons("Meditate", "Start", "Skip to the end");

  expect(screen.getByRole("heading", { name: "0:03 remaining" })).toBeOnTheScreen();
});

test("shows today's count in the complication", () => {
  renderWatch();

  pressButtons("Bow", "Start", "Join palms", "Full bow", "Pause", "Finish", "Watch face");

  expect(screen.getByRole("button", { name: "Open Hapjang. Bows today: 1" })).toBeOnTheScreen();
});

test("opens the home screen from the complication", () => {
  renderWatch();
  pressButtons("Bow", "Watch face");

  pressButtons("Open Hapjang. Bows today: 0");

  expect(screen.getByRole("button", { name: "Meditate" })).toBeOnTheScreen();
});

test("treats an unknown link status as an unreachable phone", () => {
  const link = new FakeWatchLink();
  link.status.setState(null);
  renderWatch({ link });

  pressButtons("Meditate", "Start");

  expect(screen.getByText("No sound")).toBeOnTheScreen();
});

test("starts in Korean in a Korean browser", () => {
  renderWatch({ language: "ko-KR" });

  expect(screen.getByRole("button", { name: "절하기" })).toBeOnTheScreen();
});
