import { renderEngine } from "../../../scripts/sound/renderOffline";
import { ACCENT_LAYER_KEYS } from "../../../src/models/soundMix";
import {
  getSamples,
  measureBestMatch,
  measureBlockLevelsDb,
  measureLevelDb,
  measureOctaveBandsDb,
  measurePeak,
  measureSpreadDb,
  measureStereoCorrelation,
} from "../../support/audioAnalysis";

const BAND_CENTERS_HZ = [125, 250, 500, 1000, 2000, 4000, 8000];
const MAX_MATCH = 0.3;

/** Measurements of the recordings that docs/sound.md names. */
const RECORDINGS = [
  { key: "rain", bandsDb: [-13, -7, -3, 0, -1, -3, -4], spreadDb: [1.8, 6] },
  { key: "water", bandsDb: [-30, -18, -6, 0, 0, -3, -5], spreadDb: [2.5, 5.5] },
  { key: "wind", bandsDb: [-4, 0, -3, -11, -18, -28, -30], spreadDb: [10.2, 11.2] },
  { key: "waves", bandsDb: [-11, -5, -1, 0, -2, -3, -7], spreadDb: [13.6, 15.4] },
  { key: "insects", bandsDb: [-17, -22, -25, -24, -20, 0, -23], spreadDb: [10.7, 35.8] },
  { key: "campfire", bandsDb: [-16, -7, -6, -9, -5, -2, 0], spreadDb: [4, 36] },
];

function renderLayer(
  key,
  { frequency = "sometimes", durationSec = 120, seed = 1, sampleRate = 48_000 } = {},
) {
  return renderEngine({
    durationSec,
    seed,
    sampleRate,
    stepSec: 0.5,
    setUp: (engine) => engine.setLayers([{ key, volume: 100, frequency }]),
  });
}

describe.each(RECORDINGS)("$key", ({ key, bandsDb, spreadDb: [minSpreadDb, maxSpreadDb] }) => {
  let audio: AudioBuffer;

  beforeAll(async () => {
    audio = await renderLayer(key);
  });

  test("is within 6 dB of its recording in each octave band above −25 dB", () => {
    const errorsDb = measureOctaveBandsDb(audio, BAND_CENTERS_HZ)
      .map((levelDb, index) => Math.abs(levelDb - bandsDb[index]))
      .filter((_, index) => bandsDb[index] > -25);

    expect(Math.max(...errorsDb)).toBeLessThanOrEqual(6);
  });

  test("has a 100 ms spread within 2 dB of the recorded range", () => {
    const spreadDb = measureSpreadDb(audio);

    expect(spreadDb).toBeGreaterThanOrEqual(minSpreadDb - 2);
    expect(spreadDb).toBeLessThanOrEqual(maxSpreadDb + 2);
  });

  test("is in stereo", () => {
    expect(measureStereoCorrelation(audio)).toBeLessThan(0.9);
  });

  test("does not repeat a passage", () => {
    expect(measureBestMatch(getSamples(audio, 10, 15), getSamples(audio, 30))).toBeLessThan(
      MAX_MATCH,
    );
  });
});

test("a cricket does not repeat a phrase within its song", async () => {
  const audio = await renderLayer("insects", { durationSec: 20 });

  expect(measureBestMatch(getSamples(audio, 2, 5), getSamples(audio, 5))).toBeLessThan(MAX_MATCH);
});

test.each(["rain", "water", "campfire"])(
  "%s has transients far above the 14 dB crest of noise",
  async (key) => {
    const samples = getSamples(await renderLayer(key, { durationSec: 30 }));

    expect(20 * Math.log10(measurePeak(samples)) - measureLevelDb(samples)).toBeGreaterThan(19);
  },
);

test.each([
  ...["rain", "water", "insects", "campfire"].map((key) => ({ key, durationSec: 60 })),
  // One minute holds only four rare waves, whose heights differ by up to 6 dB.
  { key: "waves", durationSec: 300, sampleRate: 16_000 },
  ...ACCENT_LAYER_KEYS.map((key) => ({ key, durationSec: 150, sampleRate: 12_000 })),
])("$key is denser at often than at rare", async ({ key, ...options }) => {
  const [rare, often] = await Promise.all(
    ["rare", "often"].map((frequency) => renderLayer(key, { ...options, frequency })),
  );

  expect(measureLevelDb(getSamples(often))).toBeGreaterThan(measureLevelDb(getSamples(rare)) + 1);
});

describe("20 minutes of rain with two seeds", () => {
  let renders: AudioBuffer[];

  beforeAll(async () => {
    renders = await Promise.all(
      [1, 2].map((seed) => renderLayer("rain", { durationSec: 1200, seed, sampleRate: 8000 })),
    );
  });

  test("have no gap", () => {
    const levelsAfterFadeInDb = renders.flatMap((audio) => measureBlockLevelsDb(audio).slice(20));

    expect(Math.min(...levelsAfterFadeInDb)).toBeGreaterThan(
      measureLevelDb(getSamples(renders[0])) - 6,
    );
  });

  test("do not repeat a passage", () => {
    const [audio] = renders;

    expect(measureBestMatch(getSamples(audio, 5, 7), getSamples(audio, 7))).toBeLessThan(MAX_MATCH);
  });

  test("differ from each other", () => {
    expect(measureBestMatch(getSamples(renders[0], 5, 7), getSamples(renders[1]))).toBeLessThan(
      MAX_MATCH,
    );
  });

  test("match where a passage is compared with itself", () => {
    expect(
      measureBestMatch(getSamples(renders[0], 5, 7), getSamples(renders[0], 0, 20)),
    ).toBeCloseTo(1);
  });
});
