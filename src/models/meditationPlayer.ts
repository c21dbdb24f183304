import type { MessageOfType } from "@hapjang/contracts/watchMessages";

export type MeditationCommand = MessageOfType<
  "meditationStarted" | "meditationVolumeChanged" | "meditationEndedEarly"
>;

export interface PlaybackStatus {
  sessionId: string;
  isPlaying: boolean;
}

/** Plays the sound of the meditation that the watch is timing. */
export interface MeditationPlayer {
  /** A command can be repeated or lost, or name a session that has already ended. */
  handleCommand(command: MeditationCommand): void;
  /** Resolves with the id of the selected mix, once the stored mixes have loaded. */
  getSelectedMixId(): Promise<string>;
  /** Reports after each start command and whenever sound starts or stops. Returns the unsubscribe function. */
  onPlaybackStatus(listener: (status: PlaybackStatus) => void): () => void;
}
