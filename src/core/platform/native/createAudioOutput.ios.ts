import { AudioContext, AudioManager } from "react-native-audio-api";

import { SAMPLE_RATE } from "../../audio/webAudio";
import { createEmitter } from "../../emitter";
import type { AudioOutput, AudioOutputEvent } from "../AudioOutput";

/** The raw values of `AVAudioSession.Port.builtInSpeaker` and `.builtInReceiver`. */
const BUILT_IN_PORT_TYPES = ["Speaker", "Receiver"];

async function hasExternalOutput(): Promise<boolean> {
  const { currentOutputs } = await AudioManager.getDevicesInfo();
  return currentOutputs.some(({ category }) => !BUILT_IN_PORT_TYPES.includes(category));
}

export function createAudioOutput(): AudioOutput {
  const events = createEmitter<AudioOutputEvent>();
  let hadExternalOutput = false;

  // iOS refuses to activate a session in the background unless it mixes with others.
  AudioManager.setAudioSessionOptions({
    iosCategory: "playback",
    iosMode: "default",
    iosOptions: ["mixWithOthers"],
  });
  AudioManager.observeAudioInterruptions(true);

  AudioManager.addSystemEventListener("interruption", async ({ type }) => {
    if (type === "began") {
      events.emit("interruptionBegan");
      return;
    }
    // The app is suspended during a long call, so it may have missed a route change.
    const wasOutputRemoved = hadExternalOutput && !(await hasExternalOutput());
    events.emit(wasOutputRemoved ? "headphonesRemoved" : "interruptionEnded");
  });

  AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
    if (reason === "OldDeviceUnavailable") {
      events.emit("headphonesRemoved");
    } else if (reason === "NewDeviceAvailable") {
      hadExternalOutput = true;
    }
  });

  return {
    async activateSession() {
      await AudioManager.setAudioSessionActivity(true);
      hadExternalOutput = await hasExternalOutput();
    },
    deactivateSession: () => AudioManager.setAudioSessionActivity(false),
    createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    onEvent: events.subscribe,
  };
}
