import { mean, range } from "es-toolkit";

import { FakeAudioContext } from "../../../dev/fakes/FakeAudioContext";
import { FULLEST_LAYERS } from "../../../scripts/sound/fullestMix";
import { createSoundEngine, UPDATE_INTERVAL_SEC } from "../../../src/core/audio/soundEngine";

const NATIVE_QUEUE_CAPACITY = 64;
const FRAME_SEC = 1 / 60;

function createTestEngine() {
  let currentTime = 0;
  const context = new FakeAudioContext(() => currentTime);
  const engine = createSoundEngine(context, { seed: 1, volume: 100 });

  function advanceOnce(durationSec: number) {
    currentTime += durationSec;
    engine.update();
    return context.statistics.liveNodeCount;
  }

  return {
    engine,
    statistics: context.statistics,
    advanceOnce,
    /** Returns the live node count after each update. */
    playFor: (durationSec: number) =>
      range(durationSec / UPDATE_INTERVAL_SEC).map(() => advanceOnce(UPDATE_INTERVAL_SEC)),
  };
}

describe("ten minutes of the fullest mix", () => {
  const { engine, statistics, playFor } = createTestEngine();
  let liveNodeCounts: number[];

  beforeAll(() => {
    engine.setLayers(FULLEST_LAYERS);
    engine.scheduleMeditation(
      { plannedMin: 60, endChime: "bell", endRepeats: 3, bellIntervalMin: 5 },
      3600,
    );
    liveNodeCounts = playFor(600);
  });

  test("queue at most 64 events on a parameter", () => {
    expect(statistics.maxQueuedEventCount).toBeLessThanOrEqual(NATIVE_QUEUE_CAPACITY);
  });

  test("connect each node to one destination", () => {
    expect(statistics.maxOutputCount).toBe(1);
  });

  test("do not accumulate nodes", () => {
    const middleIndex = liveNodeCounts.length / 2;

    expect(mean(liveNodeCounts.slice(middleIndex))).toBeLessThan(
      1.1 * mean(liveNodeCounts.slice(0, middleIndex)),
    );
  });
});

test.each([
  [
    "a silent accent",
    (engine, volume) => engine.setLayers([{ key: "bowl", volume, frequency: "rare" }]),
  ],
  ["an empty mix", (engine, volume) => engine.setVolume(volume)],
])("dragging the volume of %s does not overflow its queue", (_, setVolume) => {
  const { engine, statistics, advanceOnce } = createTestEngine();

  for (const volume of range(1, 101)) {
    setVolume(engine, volume);
    advanceOnce(FRAME_SEC);
  }

  expect(statistics.maxQueuedEventCount).toBeLessThanOrEqual(NATIVE_QUEUE_CAPACITY);
});

test("skips the events that a stalled timer missed", () => {
  const { engine, advanceOnce, playFor } = createTestEngine();
  engine.setLayers(FULLEST_LAYERS);
  const maxNodeCount = Math.max(...playFor(30));

  const nodeCountAfterStall = advanceOnce(600);

  expect(nodeCountAfterStall).toBeLessThan(2 * maxNodeCount);
});

test("releases every node of a layer that is turned off", () => {
  const { engine, statistics, playFor } = createTestEngine();
  const idleNodeCount = statistics.liveNodeCount;
  engine.setLayers(FULLEST_LAYERS);
  playFor(30);

  engine.setLayers([]);
  playFor(5);

  expect(statistics.liveNodeCount).toBe(idleNodeCount);
});

test("auditions an accent once during one slider drag", () => {
  const { engine, statistics, advanceOnce } = createTestEngine();
  engine.setLayers([{ key: "bowl", volume: 50, frequency: "rare" }]);
  engine.auditionLayer("bowl");
  const nodeCount = advanceOnce(FRAME_SEC);

  engine.auditionLayer("bowl");

  expect(statistics.liveNodeCount).toBe(nodeCount);
});
