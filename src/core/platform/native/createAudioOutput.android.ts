import { AppRegistry } from "react-native";
import { AudioContext } from "react-native-audio-api";

import { SAMPLE_RATE } from "../../audio/webAudio";
import { createEmitter } from "../../emitter";
import type { AudioOutput, AudioOutputEvent } from "../AudioOutput";
import NativeMeditationPlayback from "./NativeMeditationPlayback";

const HEADLESS_TASK_KEY = "MeditationPlayback";

export function createAudioOutput(): AudioOutput {
  const events = createEmitter<AudioOutputEvent>();
  let headlessTask: Promise<void> | undefined;
  let finishHeadlessTask: (() => void) | undefined;

  // React Native runs JavaScript timers in the background only while a headless task is pending.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => async () => headlessTask);

  NativeMeditationPlayback.onFocusLostTransiently(() => events.emit("interruptionBegan"));
  NativeMeditationPlayback.onFocusRegained(() => events.emit("interruptionEnded"));
  NativeMeditationPlayback.onFocusLost(() => events.emit("focusLost"));
  NativeMeditationPlayback.onBecomingNoisy(() => events.emit("headphonesRemoved"));

  return {
    activateSession({ channelName, title }) {
      headlessTask ??= new Promise((resolve) => {
        finishHeadlessTask = resolve;
      });
      return NativeMeditationPlayback.startService(channelName, title);
    },
    deactivateSession() {
      finishHeadlessTask?.();
      headlessTask = undefined;
      return NativeMeditationPlayback.stopService();
    },
    createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    onEvent: events.subscribe,
  };
}
