import { mixStoreAtom } from "../../../src/features/sound/atoms";
import { editLayer, editSelectedMix } from "../../../src/features/sound/services/mixLibrary";
import {
  findStrikeTimesSec,
  getSamples,
  measureLevelDb,
  measurePeak,
} from "../../support/audioAnalysis";
import { renderMeditation } from "../../support/renderMeditation";
import { startTestApp } from "../../support/startTestApp";
import { pressButtons } from "../../support/testWatch";

const SILENT_MIX = { layers: [], endRepeats: 1 };
const RAIN_MIX = { layers: [{ key: "rain", volume: 40, frequency: "rare" }], endRepeats: 1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a 1-minute meditation ends with a vibration and 2 chimes, with the phone locked and its timers stopped", async () => {
  const stopPhoneTimers = ({ watch }) => {
    jest.clearAllTimers();
    // Clearing also rewinds the fake clock and removes the timer of the watch.
    jest.advanceTimersByTime(1000);
    watch.start();
  };

  const { audio, vibrationTimesSec } = await renderMeditation({
    plannedMin: 1,
    mix: { ...RAIN_MIX, endRepeats: 2 },
    actions: { 1: stopPhoneTimers },
  });

  expect(findStrikeTimesSec(audio)).toEqual([0, 60, 65]);
  expect(vibrationTimesSec).toEqual([60]);
});

test("a silent 20-minute meditation ends on time after the link is lost at minute 5", async () => {
  const { audio, vibrationTimesSec } = await renderMeditation({
    plannedMin: 20,
    mix: SILENT_MIX,
    actions: { 300: ({ services }) => services.watchBridge.setStatus({ isReachable: false }) },
  });

  expect(findStrikeTimesSec(audio)).toEqual([0, 1200]);
  expect(vibrationTimesSec).toEqual([1200]);
});

describe("a call from minute 5 to minute 7 of 8", () => {
  const callActions = {
    300: ({ services }) => services.audioOutput.startCall(),
    420: ({ services }) => services.audioOutput.endCall(),
  };

  describe("with the headphones left in", () => {
    let audio: AudioBuffer;

    beforeAll(async () => {
      jest.useFakeTimers();
      ({ audio } = await renderMeditation({ plannedMin: 8, mix: RAIN_MIX, actions: callActions }));
    });

    test("pauses the sound", () => {
      expect(measurePeak(getSamples(audio, 301, 420))).toBe(0);
    });

    test("is followed by a fade back to the previous level", () => {
      const levelBeforeCallDb = measureLevelDb(getSamples(audio, 240, 300));

      expect(measureLevelDb(getSamples(audio, 420, 420.2))).toBeLessThan(levelBeforeCallDb - 10);
      expect(measureLevelDb(getSamples(audio, 423, 480))).toBeGreaterThan(levelBeforeCallDb - 3);
    });

    test("leaves one start chime, and the end chime on time", () => {
      expect(findStrikeTimesSec(audio)).toEqual([0, 480]);
    });
  });

  test("leaves the phone silent if the headphones are removed, and the watch vibrates on time", async () => {
    const { audio, vibrationTimesSec } = await renderMeditation({
      plannedMin: 8,
      mix: RAIN_MIX,
      actions: {
        ...callActions,
        360: ({ services }) => services.audioOutput.emitEvent("headphonesRemoved"),
      },
    });

    expect(measurePeak(getSamples(audio, 301))).toBe(0);
    expect(vibrationTimesSec).toEqual([480]);
  });
});

test("reopening a killed app returns the end chime on time, with no second start chime", async () => {
  function reopenApp({ services }) {
    services.isForeground.setState(true);
    return startTestApp(services);
  }

  const { audio } = await renderMeditation({
    plannedMin: 1,
    mix: SILENT_MIX,
    actions: { 3: ({ stop }) => stop(), 6: reopenApp },
  });

  expect(findStrikeTimesSec(audio)).toEqual([0, 60]);
});

test("keeps the end chime at the deadline when the audio clock stalls for 5 s", async () => {
  const { audio } = await renderMeditation({
    plannedMin: 1,
    mix: SILENT_MIX,
    actions: { 20: () => jest.advanceTimersByTime(5000) },
  });

  expect(findStrikeTimesSec(audio)).toEqual([0, 55]);
});

test("the crown sets the volume", async () => {
  const { audio } = await renderMeditation({
    plannedMin: 1,
    mix: RAIN_MIX,
    actions: { 40: ({ watch }) => watch.turnCrown(-12) },
  });

  expect(measureLevelDb(getSamples(audio, 41, 50))).toBeLessThan(
    measureLevelDb(getSamples(audio, 30, 40)) - 15,
  );
});

test("ending early stops the sound with no end chime", async () => {
  const endEarly = ({ watch }) => pressButtons(watch, "finish", "yes");

  const { audio } = await renderMeditation({
    plannedMin: 1,
    mix: RAIN_MIX,
    actions: { 30: endEarly },
  });

  expect(measurePeak(getSamples(audio, 31))).toBe(0);
});

test("a layer that is turned on during a meditation is heard within a second", async () => {
  const turnOnWind = ({ store }) =>
    store.get(mixStoreAtom).update((library) => editLayer(library, "wind", { volume: 100 }));

  const { audio } = await renderMeditation({
    plannedMin: 1,
    mix: SILENT_MIX,
    actions: { 30: turnOnWind },
  });

  expect(measurePeak(getSamples(audio, 29, 30))).toBe(0);
  expect(measureLevelDb(getSamples(audio, 30, 31))).toBeGreaterThan(-45);
});

test("an end chime that is changed during a meditation applies to it", async () => {
  const changeChime = ({ store }) =>
    store
      .get(mixStoreAtom)
      .update((library) => editSelectedMix(library, { endChime: "tingsha", endRepeats: 3 }));

  const { audio } = await renderMeditation({
    plannedMin: 1,
    mix: SILENT_MIX,
    actions: { 30: changeChime },
  });

  expect(findStrikeTimesSec(audio)).toEqual([0, 60, 64, 68]);
});

test("with both chimes off, the layers fade out at the end", async () => {
  const { audio } = await renderMeditation({
    plannedMin: 1,
    mix: { ...RAIN_MIX, startChime: "off", endChime: "off" },
  });

  expect(findStrikeTimesSec(audio)).toEqual([]);
  expect(measureLevelDb(getSamples(audio, 65, 66))).toBeLessThan(
    measureLevelDb(getSamples(audio, 59, 60)) - 10,
  );
});
