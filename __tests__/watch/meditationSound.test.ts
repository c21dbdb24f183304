import { createSequentialId } from "../../dev/watch/CoreDriver";
import { startMeditating } from "../../dev/watch/driverActions";
import { receivePlaybackStatus } from "../../dev/watch/phoneMessages";
import { MINUTE_MS } from "../../watch/typescript/clock";
import { createWatch, getScreen, listFeedback, listMessages } from "../support/watchCore";

function createMeditatingWatch(plannedMin, { isPhoneReachable = true } = {}) {
  const watch = createWatch();
  watch.setPhoneReachable(isPhoneReachable);
  startMeditating(watch, plannedMin);
  return watch;
}

describe("sound", () => {
  test("sends the session id and the remaining time at the start", () => {
    const watch = createMeditatingWatch(20);

    expect(listMessages(watch, "meditationStarted")).toMatchObject([
      { sessionId: watch.state.meditation.id, plannedMin: 20, remainingSec: 1200 },
    ]);
  });

  test("shows No sound at once when the phone is unreachable", () => {
    const watch = createMeditatingWatch(20, { isPhoneReachable: false });

    expect(getScreen(watch).isSoundMissing).toBe(true);
  });

  test.each([
    { elapsedMs: 2999, isSoundMissing: false },
    { elapsedMs: 3000, isSoundMissing: true },
  ])("has isSoundMissing $isSoundMissing after $elapsedMs ms without confirmation", (row) => {
    const watch = createMeditatingWatch(20);

    watch.tickAfter(row.elapsedMs);

    expect(getScreen(watch).isSoundMissing).toBe(row.isSoundMissing);
  });

  test("keeps confirmed playback after the link is lost", () => {
    const watch = createMeditatingWatch(20);

    receivePlaybackStatus(watch, true);
    watch.setPhoneReachable(false);

    expect(getScreen(watch).isSoundMissing).toBe(false);
  });

  test("ignores the confirmation of another session", () => {
    const watch = createMeditatingWatch(20);

    receivePlaybackStatus(watch, true, createSequentialId(999));
    watch.tickAfter(MINUTE_MS);

    expect(getScreen(watch).isSoundMissing).toBe(true);
  });

  test("vibrates on time after a call stops the sound at minute 5", () => {
    const watch = createMeditatingWatch(20);
    receivePlaybackStatus(watch, true);
    watch.tickAfter(5 * MINUTE_MS);

    receivePlaybackStatus(watch, false);
    watch.tickAfter(15 * MINUTE_MS);

    expect(listFeedback(watch)).toEqual(["meditationEnded"]);
  });

  test("sends the crown's volume within 0 to 100", () => {
    const watch = createMeditatingWatch(20);

    [-1, 50, -50].forEach((stepCount) => watch.turnCrown(stepCount));

    const volumes = listMessages(watch, "meditationVolumeChanged").map(({ volume }) => volume);
    expect(volumes).toEqual([75, 100, 0]);
  });

  test("shows the volume for two seconds after a change", () => {
    const watch = createMeditatingWatch(20);

    watch.turnCrown(1);
    watch.tickAfter(2000);

    expect(watch.steps.slice(-2).map((step) => step.view.screen.volume)).toEqual([85, null]);
  });
});

describe("repeats of the start", () => {
  const REPEAT_INTERVAL_MS = 10_000;

  function listRepeats(watch) {
    return listMessages(watch, "meditationStarted").filter(({ isRepeat }) => isRepeat);
  }

  function createPlayingWatch({ repeatCount }) {
    const watch = createMeditatingWatch(20);
    receivePlaybackStatus(watch, true);
    for (let index = 0; index < repeatCount; index += 1) {
      watch.tickAfter(REPEAT_INTERVAL_MS - 1);
      watch.tickAfter(1);
    }
    return watch;
  }

  test("carry the remaining time every 10 seconds while the sound plays", () => {
    const watch = createPlayingWatch({ repeatCount: 2 });

    expect(listRepeats(watch)).toMatchObject([
      { remainingSec: 1190, wasPlaying: true },
      { remainingSec: 1180, wasPlaying: true },
    ]);
  });

  test.each([
    { repeatCount: 1, isSoundMissing: false },
    { repeatCount: 2, isSoundMissing: true },
  ])("give isSoundMissing $isSoundMissing with $repeatCount unanswered", (row) => {
    const watch = createPlayingWatch(row);

    expect(getScreen(watch).isSoundMissing).toBe(row.isSoundMissing);
  });

  test("clear No sound when one is answered", () => {
    const watch = createPlayingWatch({ repeatCount: 3 });

    receivePlaybackStatus(watch, true);

    expect(getScreen(watch).isSoundMissing).toBe(false);
  });

  test("stop when the phone reports that it is silent", () => {
    const watch = createMeditatingWatch(20);

    receivePlaybackStatus(watch, false);
    watch.tickAfter(MINUTE_MS);

    expect(listRepeats(watch)).toEqual([]);
  });

  test("tell a phone that was unreachable at the start that nothing has played", () => {
    const watch = createMeditatingWatch(20, { isPhoneReachable: false });
    watch.tickAfter(5 * MINUTE_MS);

    watch.setPhoneReachable(true);
    watch.tickAfter(1000);

    expect(listMessages(watch, "meditationStarted")).toMatchObject([
      { isRepeat: true, wasPlaying: false, remainingSec: 899 },
    ]);
  });
});
