import { createEmitter, type Unsubscribe } from "../../src/core/emitter";
import { createObservable } from "../../src/core/observable";
import type {
  AudioOutput,
  AudioOutputEvent,
  PlaybackContext,
} from "../../src/core/platform/AudioOutput";
import { FakeAudioContext } from "./FakeAudioContext";

/** Its clock runs with `Date.now()`, and so with Jest's fake timers. */
function createSilentContext(): PlaybackContext {
  const startMs = Date.now();
  return new FakeAudioContext(() => (Date.now() - startMs) / 1000);
}

export class FakeAudioOutput implements AudioOutput {
  readonly createContext: () => PlaybackContext;
  readonly isInCall = createObservable(false);
  isSessionActive = false;
  /** Refuses activation, as a phone may when the app is in the background. */
  shouldRefuseActivation = false;

  private readonly events = createEmitter<AudioOutputEvent>();

  constructor(createContext = createSilentContext) {
    this.createContext = createContext;
  }

  async activateSession(): Promise<void> {
    if (this.shouldRefuseActivation || this.isInCall.getState()) {
      throw new Error("The system refused to activate the audio session");
    }
    this.isSessionActive = true;
  }

  async deactivateSession(): Promise<void> {
    this.isSessionActive = false;
  }

  onEvent(listener: (event: AudioOutputEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  startCall(): void {
    this.isInCall.setState(true);
    this.emitEvent("interruptionBegan");
  }

  endCall(): void {
    this.isInCall.setState(false);
    this.emitEvent("interruptionEnded");
  }

  /** As on both platforms, only an active session receives events. */
  emitEvent(event: AudioOutputEvent): void {
    if (this.isSessionActive) {
      this.events.emit(event);
    }
  }
}
