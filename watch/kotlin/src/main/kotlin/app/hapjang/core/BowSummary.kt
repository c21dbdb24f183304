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
)

/** Queues [session] for the phone and shows its summary. A session at 0 is discarded. */
internal fun WatchState.endBowSession(session: BowSessionState, endReason: EndReason, clock: ClockReading): Transition {
    val ended = copy(bowSession = null, detector = null)
    if (session.count == 0) return Transition(ended)
    val heartRateSeries = truncateHeartRate(session.heartRateSeries, session.lastBowElapsedMs)
    val summary =
        BowSummary(session.count, session.target, session.durationSec, computeMeanHeartRate(heartRateSeries), endReason)
    return ended
        .copy(page = Page.BowSessionSummary(summary), dayShares = addDayShares(dayShares, session))
        .enqueueMessage(createFinishedMessage(session.copy(heartRateSeries = heartRateSeries)), clock)
}

internal fun WatchState.endBowSessionIfIdle(clock: ClockReading): Transition {
    if (bowSession == null || !bowSession.isIdle(clock)) return Transition(this)
    return endBowSession(bowSession, EndReason.IDLE, clock)
}

private fun createFinishedMessage(session: BowSessionState): QueuedMessage {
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
    return QueuedMessage.BowSessionFinished(session.id, record, session.heartRateSeries, session.bowsPerMinute)
}
