import { FakeAudioOutput } from "../../dev/fakes/FakeAudioOutput";
import type { WatchHost } from "../../dev/watch/WatchHost";
import { createOfflineContext, renderInSteps } from "../../scripts/sound/renderOffline";
import { mixStoreAtom } from "../../src/features/sound/atoms";
import { editSelectedMix, type MixChanges } from "../../src/features/sound/services/mixLibrary";
import { createTestServices, startTestApp } from "./startTestApp";
import { startTestWatch } from "./testWatch";

const SAMPLE_RATE = 8000;
const STEP_SEC = 0.25;
const DEFAULT_PLANNED_MIN = 15;

/** Returns a closable view of `recording`, so that successive contexts share one timeline. */
function createRecordedContext(recording: OfflineAudioContext) {
  const destination = recording.createGain();
  destination.connect(recording.destination);
  const overrides = {
    destination,
    resume: async () => {},
    close: async () => destination.disconnect(),
  };
  return new Proxy(overrides, {
    get: (_, name) => overrides[name] ?? recording[name]?.bind?.(recording) ?? recording[name],
  });
}

type Devices = Awaited<ReturnType<typeof startTestApp>> & { watch: WatchHost };

interface MeditationScenario {
  plannedMin: number;
  mix: MixChanges;
  /** Each runs at the whole second of the recording that is its key. */
  actions?: Record<number, (devices: Devices) => unknown>;
}

/** Starts a meditation on the watch core, and records the phone's output. Needs fake timers. */
export async function renderMeditation({ plannedMin, mix, actions = {} }: MeditationScenario) {
  const recording = createOfflineContext(plannedMin * 60 + 30, SAMPLE_RATE);
  const services = createTestServices({
    audioOutput: new FakeAudioOutput(() => createRecordedContext(recording)),
  });
  services.isForeground.setState(false);
  const app = await startTestApp(services);
  await app.store.get(mixStoreAtom).update((library) => editSelectedMix(library, mix));

  const watch = startTestWatch(services);
  const vibrationTimesSec: number[] = [];
  watch.onFeedback((feedback) => {
    if (feedback === "meditationEnded") {
      vibrationTimesSec.push(Math.floor(recording.currentTime));
    }
  });
  watch.pressButton("meditate");
  watch.turnCrown(plannedMin - DEFAULT_PLANNED_MIN);
  watch.pressButton("start");

  const audio = await renderInSteps(recording, STEP_SEC, async (elapsedSec) => {
    jest.advanceTimersByTime(STEP_SEC * 1000);
    await actions[elapsedSec]?.({ ...app, watch });
  });
  return { ...app, audio, vibrationTimesSec };
}
