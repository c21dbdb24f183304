import { HEART_RATE_INTERVAL_SEC } from "@hapjang/contracts/limits";
import type { PracticeSession } from "@hapjang/contracts/sessions";
import type { MessageOfType } from "@hapjang/contracts/watchMessages";

import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { StoredValue } from "../../../core/storage/storedValue";
import type { MeditationPlayer } from "../../../models/meditationPlayer";
import type { SessionMetrics } from "../../../models/records";
import type { Calibrations } from "../../../models/watchSettings";
import { addProfile } from "./addProfile";

export type QueuedMessage = MessageOfType<
  "bowSessionFinished" | "meditationFinished" | "profileCalibrated"
>;

export interface MessageDestinations {
  sessionRepository: SessionRepository;
  calibrationStore: StoredValue<Calibrations>;
  meditationPlayer: MeditationPlayer;
}

function extractMetrics(message: MessageOfType<"bowSessionFinished">): SessionMetrics {
  const hrSamples = message.heartRateSeries
    .map((bpm, index) => ({ elapsedSec: index * HEART_RATE_INTERVAL_SEC, bpm }))
    .filter(({ bpm }) => bpm > 0);
  return { hrSamples, bowsPerMinute: message.bowsPerMinute };
}

/** Resolves with the session that `message` added, or `null` for a profile or a redelivery. */
export async function storeQueuedMessage(
  message: QueuedMessage,
  { sessionRepository, calibrationStore, meditationPlayer }: MessageDestinations,
): Promise<PracticeSession | null> {
  async function addSession(session: PracticeSession, metrics?: SessionMetrics) {
    const isNew = await sessionRepository.addSession(session, metrics);
    return isNew ? session : null;
  }

  switch (message.type) {
    case "bowSessionFinished":
      return addSession(
        { ...message.session, kind: "bow", source: "watch" },
        extractMetrics(message),
      );
    case "meditationFinished": {
      const mixId = await meditationPlayer.getSelectedMixId();
      return addSession({ ...message.session, kind: "meditation", mixId });
    }
    case "profileCalibrated":
      await calibrationStore.update((calibrations) => addProfile(calibrations, message.profile));
      return null;
  }
}
