import { mixStoreAtom, soundPlayerAtom } from "../../../src/features/sound/atoms";
import { editSelectedMix } from "../../../src/features/sound/services/mixLibrary";
import { sendMeditationCommand, sendMeditationStart } from "../../support/meditationCommands";
import { createTestServices, startTestApp } from "../../support/startTestApp";

const OTHER_SESSION_ID = "0b7e4c1a-5d92-4f38-8a60-c3d1e9f27b45";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceSeconds = (durationSec: number) => jest.advanceTimersByTimeAsync(durationSec * 1000);

async function startPhone(services = createTestServices()) {
  const { store } = await startTestApp(services);
  /** The `isPlaying` of each status that the watch received. */
  const reports: boolean[] = [];
  services.watchBridge.onWatchMessage((text) => {
    const { type, isPlaying } = JSON.parse(text);
    if (type === "playbackStatusChanged") {
      reports.push(isPlaying);
    }
  });
  return {
    services,
    reports,
    audioOutput: services.audioOutput,
    player: store.get(soundPlayerAtom),
    mixStore: store.get(mixStoreAtom),
  };
}

async function startMeditatingPhone(fields = {}) {
  const phone = await startPhone();
  await sendMeditationStart(phone.services, fields);
  return phone;
}

describe("commands from the watch", () => {
  test("a start is confirmed once sound plays", async () => {
    const { reports } = await startMeditatingPhone();

    expect(reports).toEqual([true]);
  });

  test("a repeated start is confirmed again and keeps the deadline", async () => {
    const { services, reports, player } = await startMeditatingPhone();
    const expectedState = player.getState();
    await advanceSeconds(5);

    await sendMeditationStart(services);

    expect(reports).toEqual([true, true]);
    expect(player.getState()).toBe(expectedState);
  });

  test("a repeated start with less time remaining moves the deadline", async () => {
    const { services, player } = await startMeditatingPhone();

    await sendMeditationStart(services, { remainingSec: 5 });

    expect(player.getState().meditation.deadlineMs).toBe(services.clock.getNowMs() + 5000);
  });

  test("a start that arrives after its session ended plays nothing", async () => {
    const { services, reports, audioOutput } = await startPhone();
    await sendMeditationCommand(services, "meditationEndedEarly");

    await sendMeditationStart(services);

    expect(reports).toEqual([false]);
    expect(audioOutput.isSessionActive).toBe(false);
  });

  test.each(["meditationEndedEarly", "meditationVolumeChanged"])(
    "%s of another session is ignored",
    async (type) => {
      const { services, player } = await startMeditatingPhone();
      const expectedState = player.getState();

      await sendMeditationCommand(services, type, { sessionId: OTHER_SESSION_ID, volume: 5 });

      expect(player.getState()).toBe(expectedState);
    },
  );

  test("a new session replaces one whose end was lost", async () => {
    const { services, player } = await startMeditatingPhone({ remainingSec: 3 });

    await sendMeditationStart(services, { sessionId: OTHER_SESSION_ID });
    await advanceSeconds(40);

    expect(player.getState()).toMatchObject({
      status: "playing",
      meditation: { sessionId: OTHER_SESSION_ID },
    });
  });

  test("a session that starts while the last end chime rings is not stopped with it", async () => {
    const { services, audioOutput } = await startMeditatingPhone({ remainingSec: 1 });
    await advanceSeconds(3);

    await sendMeditationStart(services, { sessionId: OTHER_SESSION_ID });
    await advanceSeconds(40);

    expect(audioOutput.isSessionActive).toBe(true);
  });

  test("an end that arrives while the output is starting leaves it released", async () => {
    const { services, reports, audioOutput } = await startPhone();

    await Promise.all([
      sendMeditationStart(services),
      sendMeditationCommand(services, "meditationEndedEarly"),
    ]);
    await advanceSeconds(1);

    expect(reports).toEqual([]);
    expect(audioOutput.isSessionActive).toBe(false);
  });

  test("the output is released after the end chime has rung out", async () => {
    const { audioOutput } = await startMeditatingPhone({ remainingSec: 5 });

    await advanceSeconds(25);
    expect(audioOutput.isSessionActive).toBe(true);
    await advanceSeconds(10);
    expect(audioOutput.isSessionActive).toBe(false);
  });

  test("a meditation has sound even when storage cannot be read", async () => {
    const services = createTestServices();
    jest.spyOn(services.storage, "getMany").mockRejectedValue(new Error("read failed"));
    const { reports } = await startPhone(services);

    await sendMeditationStart(services);

    expect(reports).toEqual([true]);
  });
});

describe("a start that the system refuses in the background", () => {
  async function startRefusedMeditation() {
    const phone = await startPhone();
    phone.services.notifications.permission.setState("granted");
    phone.services.isForeground.setState(false);
    phone.audioOutput.shouldRefuseActivation = true;
    await sendMeditationStart(phone.services);
    return phone;
  }

  test("is reported to the watch and in a notification", async () => {
    const { services, reports } = await startRefusedMeditation();

    expect(reports).toEqual([false]);
    expect(services.notifications.shown.getState()).toMatchObject([
      { title: "Your meditation has no sound" },
    ]);
  });

  test("is retried when the app is opened", async () => {
    const { services, reports, audioOutput } = await startRefusedMeditation();

    audioOutput.shouldRefuseActivation = false;
    services.isForeground.setState(true);
    await advanceSeconds(1);

    expect(reports).toEqual([false, true]);
    expect(services.notifications.shown.getState()).toEqual([]);
  });
});

describe("interruptions", () => {
  test("the watch is told when a call stops and returns the sound", async () => {
    const { reports, audioOutput } = await startMeditatingPhone();

    audioOutput.startCall();
    audioOutput.endCall();
    await advanceSeconds(1);

    expect(reports).toEqual([true, false, true]);
  });

  test.each([
    ["pressing play", (player) => player.play()],
    ["tapping a chime", (player) => player.auditionChime("bell")],
  ])("%s during a call does not prevent the return of the sound", async (_, action) => {
    const { player, audioOutput } = await startMeditatingPhone();
    audioOutput.startCall();

    action(player);
    await advanceSeconds(1);
    audioOutput.endCall();
    await advanceSeconds(1);

    expect(player.getState().status).toBe("playing");
  });

  test("sound that the user paused stays paused after a call", async () => {
    const { player, audioOutput } = await startMeditatingPhone();
    player.pause();

    audioOutput.startCall();
    audioOutput.endCall();
    await advanceSeconds(1);

    expect(player.getState().status).toBe("stopped");
  });

  test("losing the output to another app stops the sound and keeps the timer", async () => {
    const { player, audioOutput } = await startMeditatingPhone();

    audioOutput.emitEvent("focusLost");

    expect(player.getState()).toMatchObject({ status: "stopped", meditation: { plannedMin: 20 } });
  });
});

describe("the preview", () => {
  test.each([
    ["the app is left", (services) => services.isForeground.setState(false)],
    ["a call begins", (services) => services.audioOutput.startCall()],
    [
      "the headphones are removed",
      (services) => services.audioOutput.emitEvent("headphonesRemoved"),
    ],
  ])("stops when %s", async (_, action) => {
    const { services, player, audioOutput } = await startPhone();
    player.play();
    await advanceSeconds(1);

    action(services);
    await advanceSeconds(1);

    expect(player.getState().status).toBe("stopped");
    expect(audioOutput.isSessionActive).toBe(false);
  });

  test("plays after a quick play, pause and play", async () => {
    const { player, audioOutput } = await startPhone();

    player.play();
    player.pause();
    player.play();
    await advanceSeconds(1);

    expect(player.getState().status).toBe("playing");
    expect(audioOutput.isSessionActive).toBe(true);
  });

  test("is not started by a change to the mix", async () => {
    const { mixStore, audioOutput } = await startPhone();

    await mixStore.update((library) => editSelectedMix(library, { endRepeats: 1 }));

    expect(audioOutput.isSessionActive).toBe(false);
  });

  test("a tapped chime holds the output only while it rings", async () => {
    const { player, audioOutput } = await startPhone();

    player.auditionChime("tingsha");

    await advanceSeconds(7);
    expect(audioOutput.isSessionActive).toBe(true);
    await advanceSeconds(2);
    expect(audioOutput.isSessionActive).toBe(false);
  });
});
