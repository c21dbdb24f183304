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

/** Raises the count of a stored session, unless the user has edited or deleted it. */
async function applyAmendment(
  sessionRepository: SessionRepository,
  { session }: MessageOfType<"bowSessionFinished">,
) {
  const storedSession = sessionRepository
    .getState()
    .bowSessions.find(({ id }) => id === session.id);
  if (storedSession?.source === "watch" && storedSession.count < session.count) {
    await sessionRepository.updateBowCount(session.id, session.count);
  }
}

/** Resolves with the session that `message` added, or `null` for a profile or a known session. */
export async function storeQueuedMessage(
  message: QueuedMessage,
  { sessionRepository, calibrationStore, meditationPlayer }: MessageDestinations,
): Promise<PracticeSession | null> {
  async function addSession(session: PracticeSession, metrics?: SessionMetrics) {
    const isNew = await sessionRepository.addSession(session, metrics);
    return isNew ? session : null;
  }

  switch (message.type) {
    case "bowSessionFinished": {
      const newSession = await addSession(
        { ...message.session, kind: "bow", source: "watch" },
        extractMetrics(message),
      );
      if (message.isAmendment) {
        await applyAmendment(sessionRepository, message);
      }
      return newSession;
    }
    case "meditationFinished": {
      const mixId = await meditationPlayer.getSelectedMixId();
      return addSession({ ...message.session, kind: "meditation", mixId });
    }
    case "profileCalibrated":
      await calibrationStore.update((calibrations) => addProfile(calibrations, message.profile));
      return null;
  }
}
