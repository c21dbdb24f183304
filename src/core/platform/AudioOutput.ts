import type { SoundContext } from "../audio/webAudio";
import type { Unsubscribe } from "../emitter";

export interface PlaybackContext extends SoundContext {
  /** Resolves once the audio clock runs. */
  resume(): Promise<void>;
  close(): Promise<void>;
}

/** The text of the notification that Android shows while the session is active. */
export interface PlaybackNotice {
  channelName: string;
  title: string;
}

export type AudioOutputEvent =
  /** A call, an alarm or a voice assistant has the output for a while. */
  | "interruptionBegan"
  | "interruptionEnded"
  /** Another app has the output, and no `interruptionEnded` will follow. */
  | "focusLost"
  | "headphonesRemoved";

export interface AudioOutput {
  /**
   * Claims the output, for playback that continues while the phone is locked. Rejects when the
   * system refuses, as it may in the background. It can be called on an active session.
   */
  activateSession(notice: PlaybackNotice): Promise<void>;
  /** It can be called on an inactive session. */
  deactivateSession(): Promise<void>;
  createContext(): PlaybackContext;
  onEvent(listener: (event: AudioOutputEvent) => void): Unsubscribe;
}
