import { FULLEST_LAYERS } from "../../../scripts/sound/fullestMix";
import { renderEngine } from "../../../scripts/sound/renderOffline";
import { MUTE_DURATION_SEC, type SoundEngine } from "../../../src/core/audio/soundEngine";
import { ACCENT_LAYER_KEYS } from "../../../src/models/soundMix";
import {
  findStrikeTimesSec,
  getSamples,
  measureBlockLevelsDb,
  measureDiscontinuity,
  measureLevelDb,
  measurePeak,
} from "../../support/audioAnalysis";

const PLAN = { plannedMin: 1, endChime: "bell", endRepeats: 1, bellIntervalMin: null };
/** 1% of the drone's amplitude. */
const MAX_DISCONTINUITY = 0.0005;

/** Renders the engine, and runs each of `actions` at the whole second that is its key. */
function renderActions(
  durationSec: number,
  actions: Record<number, (engine: SoundEngine) => void>,
  sampleRate = 48_000,
) {
  return renderEngine({
    durationSec,
    seed: 1,
    sampleRate,
    setUp: actions[0],
    onStep: (engine, elapsedSec) => actions[Number(elapsedSec.toFixed(1))]?.(engine),
  });
}

function setDrone(volume: number, frequency = "sometimes") {
  return (engine: SoundEngine) => engine.setLayers([{ key: "drone", volume, frequency }]);
}

describe("mixing", () => {
  test("does not clip with everything at 100", async () => {
    const audio = await renderActions(60, {
      0: (engine) => engine.setLayers(FULLEST_LAYERS),
      1: (engine) => engine.scheduleMeditation({ ...PLAN, endChime: "bowl", endRepeats: 3 }, 44),
      45: (engine) => {
        ACCENT_LAYER_KEYS.forEach(engine.auditionLayer);
        engine.playChime("clapper");
      },
    });

    expect(
      Math.max(measurePeak(audio.getChannelData(0)), measurePeak(audio.getChannelData(1))),
    ).toBeLessThan(0.96);
  });

  test.each([
    ["the start", () => {}],
    ["a slider move", setDrone(20)],
    ["a frequency change", setDrone(100, "often")],
    ["turning a layer off", setDrone(0)],
    ["the stop", (engine: SoundEngine) => engine.setVolume(0)],
  ])("has no click at %s", async (_, action) => {
    const audio = await renderActions(6, { 0: setDrone(100), 3: action });

    expect(measureDiscontinuity(getSamples(audio))).toBeLessThan(MAX_DISCONTINUITY);
  });

  test("is silent MUTE_DURATION_SEC after the stop", async () => {
    const audio = await renderActions(4, { 0: setDrone(100), 3: (engine) => engine.setVolume(0) });

    expect(measurePeak(getSamples(audio, 3 + MUTE_DURATION_SEC))).toBeLessThan(0.0001);
  });

  test("applies a slider move within 0.3 s", async () => {
    const unchanged = await renderActions(4, { 0: setDrone(100) });

    const halved = await renderActions(4, { 0: setDrone(100), 3: setDrone(50) });

    expect(measureLevelDb(getSamples(halved, 3.3, 3.4))).toBeCloseTo(
      measureLevelDb(getSamples(unchanged, 3.3, 3.4)) - 10,
      0,
    );
  });

  test.each(ACCENT_LAYER_KEYS)("plays %s at once when it is auditioned", async (key) => {
    const audio = await renderActions(2, {
      0: (engine) => engine.setLayers([{ key, volume: 100, frequency: "rare" }]),
      1: (engine) => engine.auditionLayer(key),
    });

    expect(measurePeak(getSamples(audio, 0, 1))).toBe(0);
    expect(measureLevelDb(getSamples(audio, 1, 1.3))).toBeGreaterThan(-40);
  });

  test("renders the same audio from the same seed", async () => {
    const actions = { 0: (engine: SoundEngine) => engine.setLayers(FULLEST_LAYERS) };

    const [first, second] = [
      getSamples(await renderActions(3, actions)),
      getSamples(await renderActions(3, actions)),
    ];

    expect(measurePeak(first.map((sample, index) => sample - second[index]))).toBeLessThan(1e-6);
  });
});

describe("chimes", () => {
  test.each([
    ["bell", [2, 7, 12]],
    ["clapper", [2, 3, 5]],
    ["tingsha", [2, 6, 10]],
    ["bowl", [2, 9, 16]],
    ["off", []],
  ])("end chime %s with 3 repeats strikes at %j s", async (endChime, expectedTimesSec) => {
    const audio = await renderActions(25, {
      0: (engine) => engine.scheduleMeditation({ ...PLAN, endChime, endRepeats: 3 }, 2),
    });

    expect(findStrikeTimesSec(audio)).toEqual(expectedTimesSec);
  });

  test("the bowl still rings after 15 s", async () => {
    const audio = await renderActions(16, { 0: (engine) => engine.playChime("bowl") });

    expect(measureLevelDb(getSamples(audio, 15))).toBeGreaterThan(-55);
  });

  test("the bowl beats as it decays", async () => {
    const audio = await renderActions(16, { 0: (engine) => engine.playChime("bowl") });

    const levelsDb = measureBlockLevelsDb(audio).slice(10);
    const risingLevelsDb = levelsDb.filter((levelDb, index) => levelDb > levelsDb[index - 1] + 0.5);
    expect(risingLevelsDb.length).toBeGreaterThan(20);
  });

  test("a new schedule replaces the previous one", async () => {
    const audio = await renderActions(20, {
      0: (engine) => engine.scheduleMeditation({ ...PLAN, endRepeats: 3 }, 5),
      2: (engine) => engine.scheduleMeditation(PLAN, 6),
    });

    expect(findStrikeTimesSec(audio)).toEqual([8]);
  });

  test("an end chime that has begun is not struck again", async () => {
    const audio = await renderActions(10, {
      0: (engine) => engine.scheduleMeditation(PLAN, 2),
      6: (engine) => engine.scheduleMeditation(PLAN, 0),
    });

    expect(findStrikeTimesSec(audio)).toEqual([2]);
  });

  test("the interval bell sounds at the remaining multiples of its interval, and not at the end", async () => {
    const plan = { ...PLAN, plannedMin: 20, endChime: "off", bellIntervalMin: 5 };

    const audio = await renderActions(
      620,
      { 0: (engine) => engine.scheduleMeditation(plan, 610) },
      8000,
    );

    expect(findStrikeTimesSec(audio)).toEqual([10, 310]);
  });
});
