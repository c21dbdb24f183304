import { combineSubscriptions } from "../../../core/emitter";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import { createMixStore } from "./createMixStore";
import { type FailureNotifierOptions, startFailureNotifier } from "./startFailureNotifier";
import { startMeditationPlayer } from "./startMeditationPlayer";
import { type SoundPlayerOptions, startSoundPlayer } from "./startSoundPlayer";

type SoundOptions = Omit<SoundPlayerOptions, "mixStore"> &
  FailureNotifierOptions & { database: LocalDatabase };

export function startSound(options: SoundOptions) {
  const mixStore = createMixStore(options.database);
  const soundPlayer = startSoundPlayer({ ...options, mixStore });
  const meditationPlayer = startMeditationPlayer({ ...options, mixStore, soundPlayer });
  const failureNotifier = startFailureNotifier(soundPlayer, options);
  return {
    mixStore,
    soundPlayer,
    meditationPlayer,
    stop: combineSubscriptions(failureNotifier.stop, meditationPlayer.stop, soundPlayer.stop),
  };
}
