import { soundPlayerAtom } from "../../../src/features/sound/atoms";
import { createTestServices, startTestApp } from "../../support/startTestApp";
import { pressButtons, startTestWatch } from "../../support/testWatch";

const REPEAT_INTERVAL_SEC = 10;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceSeconds = (durationSec: number) => jest.advanceTimersByTimeAsync(durationSec * 1000);

async function launchPhone(services, { isForeground }) {
  services.isForeground.setState(isForeground);
  const app = await startTestApp(services);
  return { killApp: app.stop, player: app.store.get(soundPlayerAtom) };
}

/** Returns the devices one minute into a 15-minute meditation, with the phone locked. */
async function startMeditation({ isReachable = true } = {}) {
  const services = createTestServices();
  services.watchBridge.setStatus({ isReachable });
  const phone = await launchPhone(services, { isForeground: false });
  const watch = startTestWatch(services);
  pressButtons(watch, "meditate", "start");
  await advanceSeconds(60);
  return { ...phone, services, watch };
}

describe("after the phone app is killed", () => {
  let services, watch, deadlineMs;

  beforeEach(async () => {
    const devices = await startMeditation();
    ({ services, watch } = devices);
    deadlineMs = devices.player.getState().meditation.deadlineMs;
    devices.killApp();
    await advanceSeconds(2 * REPEAT_INTERVAL_SEC);
  });

  async function relaunchPhone(options) {
    const { player } = await launchPhone(services, options);
    await advanceSeconds(REPEAT_INTERVAL_SEC);
    return player;
  }

  test("the watch shows No sound within 20 seconds", () => {
    expect(watch.getView().screen.isSoundMissing).toBe(true);
  });

  test("reopening it plays the sound to the same deadline", async () => {
    const player = await relaunchPhone({ isForeground: true });

    expect(player.getState()).toMatchObject({ status: "playing", meditation: { deadlineMs } });
  });

  test("reopening it clears No sound", async () => {
    await relaunchPhone({ isForeground: true });

    expect(watch.getView().screen.isSoundMissing).toBe(false);
  });

  test("a launch in the background plays nothing", async () => {
    await relaunchPhone({ isForeground: false });

    expect(services.audioOutput.isSessionActive).toBe(false);
  });

  test("a launch in the background offers the sound in a notification", async () => {
    services.notifications.permission.setState("granted");

    await relaunchPhone({ isForeground: false });

    expect(services.notifications.shown.getState()).toMatchObject([
      { title: "Your meditation has no sound" },
    ]);
  });

  test("opening it after a launch in the background plays the sound", async () => {
    const player = await relaunchPhone({ isForeground: false });

    services.isForeground.setState(true);
    await advanceSeconds(1);

    expect(player.getState().status).toBe("playing");
  });

  test("opening it after it was suspended past the deadline plays nothing", async () => {
    await relaunchPhone({ isForeground: false });
    services.clock.advanceBy(60 * 60_000);

    services.isForeground.setState(true);
    await advanceSeconds(0);

    expect(services.audioOutput.isSessionActive).toBe(false);
  });
});

test("sound that removed headphones stopped stays stopped when a killed app is reopened", async () => {
  const { services, killApp } = await startMeditation();
  services.audioOutput.emitEvent("headphonesRemoved");
  killApp();

  await launchPhone(services, { isForeground: true });
  await advanceSeconds(REPEAT_INTERVAL_SEC);

  expect(services.audioOutput.isSessionActive).toBe(false);
});

describe("a phone that was unreachable at the start", () => {
  async function restoreLink({ watchBridge }) {
    watchBridge.setStatus({ isReachable: true });
    await advanceSeconds(REPEAT_INTERVAL_SEC);
  }

  test("shows the meditation with its sound paused", async () => {
    const { services, player } = await startMeditation({ isReachable: false });

    await restoreLink(services);

    expect(player.getState()).toMatchObject({ status: "stopped", meditation: { plannedMin: 15 } });
  });

  test("clears No sound when Play is pressed", async () => {
    const { services, player, watch } = await startMeditation({ isReachable: false });
    await restoreLink(services);

    player.play();
    await advanceSeconds(1);

    expect(watch.getView().screen.isSoundMissing).toBe(false);
  });

  test("continues a playing preview as the meditation's sound", async () => {
    const { services, player } = await startMeditation({ isReachable: false });
    services.isForeground.setState(true);
    player.play();

    await restoreLink(services);

    expect(player.getState()).toMatchObject({ status: "playing", meditation: { plannedMin: 15 } });
  });
});
