package app.hapjang.core

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

@Serializable
enum class EndReason {
    @SerialName("user")
    USER,

    @SerialName("idle")
    IDLE,

    @SerialName("limit")
    LIMIT,
}

@Serializable
data class BowSummary(
    val count: Int,
    val target: Int,
    val durationSec: Int,
    val meanHeartRateBpm: Int?,
    val endReason: EndReason,
    val unansweredPromptCount: Int,
)

/**
 * Queues [session] for the phone and shows its summary. A session at 0 is discarded.
 * [amendmentId] is the `messageId` for a session that had already ended once.
 */
internal fun WatchState.endBowSession(
    session: BowSessionState,
    endReason: EndReason,
    clock: ClockReading,
    amendmentId: String? = null,
): Transition {
    val ended = copy(bowSession = null, detector = null)
    if (session.count == 0) return Transition(ended)
    val heartRateSeries = truncateHeartRate(session.heartRateSeries, session.lastBowElapsedMs)
    val summary = BowSummary(
        count = session.count,
        target = session.target,
        durationSec = session.durationSec,
        meanHeartRateBpm = computeMeanHeartRate(heartRateSeries),
        endReason = endReason,
        unansweredPromptCount = session.promptsElapsedMs.size,
    )
    return ended
        .copy(page = Page.BowSessionSummary(summary), dayShares = setDayShares(dayShares, session))
        .enqueueMessage(createFinishedMessage(session.copy(heartRateSeries = heartRateSeries), amendmentId), clock)
}

private fun createFinishedMessage(session: BowSessionState, amendmentId: String?): QueuedMessage {
    val record = BowRecord(
        id = session.id,
        startedAt = formatOffsetDateTime(session.startEpochMs, session.utcOffsetMin),
        endedAt = formatOffsetDateTime(session.startEpochMs + session.durationSec * SECOND_MS, session.utcOffsetMin),
        durationSec = session.durationSec,
        target = session.target,
        count = session.count,
        corrections = session.corrections,
        calibrationId = session.calibrationId,
    )
    return QueuedMessage.BowSessionFinished(
        messageId = amendmentId ?: session.id,
        session = record,
        heartRateSeries = session.heartRateSeries,
        bowsPerMinute = session.bowsPerMinute,
        isAmendment = amendmentId != null,
    )
}
