import type { MessageOfType } from "@hapjang/contracts/watchMessages";

import { combineSubscriptions, createEmitter } from "../../../core/emitter";
import type { Clock } from "../../../core/platform/Clock";
import type {
  MeditationCommand,
  MeditationPlayer,
  PlaybackStatus,
} from "../../../models/meditationPlayer";
import type { MixStore } from "./createMixStore";
import { getSelectedMix } from "./mixLibrary";
import { getRemainingSec } from "./playerState";
import type { SoundPlayer } from "./startSoundPlayer";

const DEADLINE_CHECK_INTERVAL_MS = 500;

interface MeditationPlayerOptions {
  soundPlayer: SoundPlayer;
  mixStore: MixStore;
  clock: Clock;
}

/** Drives `soundPlayer` from the watch's commands, and ends a meditation without needing one. */
export function startMeditationPlayer({
  soundPlayer,
  mixStore,
  clock,
}: MeditationPlayerOptions): MeditationPlayer & { stop(): void } {
  const playbackStatuses = createEmitter<PlaybackStatus>();
  const endedSessionIds = new Set<string>();
  let deadlineTimer: ReturnType<typeof setInterval> | undefined;
  let previousStatus = soundPlayer.getState().status;

  function reportPlaybackStatus() {
    const { status, meditation } = soundPlayer.getState();
    if (meditation && status !== "starting") {
      playbackStatuses.emit({ sessionId: meditation.sessionId, isPlaying: status === "playing" });
    }
  }

  function endSession(sessionId: string, { isCompleted }: { isCompleted: boolean }) {
    endedSessionIds.add(sessionId);
    if (soundPlayer.getState().meditation?.sessionId === sessionId) {
      clearInterval(deadlineTimer);
      soundPlayer.endMeditation({ isCompleted });
    }
  }

  function checkDeadline() {
    const { meditation } = soundPlayer.getState();
    soundPlayer.correctDrift();
    if (meditation && getRemainingSec(meditation, clock) === 0) {
      endSession(meditation.sessionId, { isCompleted: true });
    }
  }

  function restartDeadlineTimer() {
    clearInterval(deadlineTimer);
    deadlineTimer = setInterval(checkDeadline, DEADLINE_CHECK_INTERVAL_MS);
  }

  function startSession({
    sessionId,
    plannedMin,
    remainingSec,
    volume,
    isRepeat,
    wasPlaying,
  }: MessageOfType<"meditationStarted">) {
    const meditation = {
      sessionId,
      plannedMin,
      volume,
      deadlineMs: clock.getNowMs() + remainingSec * 1000,
    };
    const currentMeditation = soundPlayer.getState().meditation;
    if (endedSessionIds.has(sessionId)) {
      playbackStatuses.emit({ sessionId, isPlaying: false });
    } else if (currentMeditation?.sessionId === sessionId) {
      // Latency only ever delays a deadline, so the earliest one is the most accurate.
      if (meditation.deadlineMs < currentMeditation.deadlineMs) {
        soundPlayer.updateMeditation(meditation);
      }
      reportPlaybackStatus();
    } else if (isRepeat) {
      restartDeadlineTimer();
      soundPlayer.joinMeditation(meditation, { wasPlaying });
      reportPlaybackStatus();
    } else {
      restartDeadlineTimer();
      soundPlayer.startMeditation(meditation);
    }
  }

  function handleCommand(command: MeditationCommand) {
    const { meditation } = soundPlayer.getState();
    if (command.type === "meditationStarted") {
      startSession(command);
    } else if (command.type === "meditationEndedEarly") {
      endSession(command.sessionId, { isCompleted: false });
    } else if (meditation?.sessionId === command.sessionId) {
      soundPlayer.updateMeditation({ ...meditation, volume: command.volume });
    }
  }

  return {
    handleCommand,
    async getSelectedMixId() {
      await mixStore.load();
      return getSelectedMix(mixStore.getState()).id;
    },
    onPlaybackStatus: playbackStatuses.subscribe,
    stop: combineSubscriptions(
      () => clearInterval(deadlineTimer),
      soundPlayer.subscribe(({ status }) => {
        if (status !== previousStatus) {
          previousStatus = status;
          reportPlaybackStatus();
        }
      }),
    ),
  };
}
