package app.hapjang.core

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

private const val IDLE_TIMEOUT_MS = HOUR_MS

@Serializable
enum class BowSessionStatus {
    @SerialName("waitingForPalms")
    WAITING_FOR_PALMS,

    @SerialName("counting")
    COUNTING,

    /** Counting, with the newest unanswered prompt on screen. */
    @SerialName("prompting")
    PROMPTING,

    @SerialName("paused")
    PAUSED,

    /** Paused by a crash or a reboot. */
    @SerialName("recovered")
    RECOVERED,
}

/** A session in progress. Every `ElapsedMs` value is relative to [startMonotonicMs]. */
@Serializable
internal data class BowSessionState(
    val id: String,
    val startEpochMs: Long,
    val startMonotonicMs: Long,
    val utcOffsetMin: Int,
    val target: Int,
    val status: BowSessionStatus = BowSessionStatus.WAITING_FOR_PALMS,
    val count: Int = 0,
    val corrections: Int = 0,
    /** Stays true after a correction, so that the target alert plays once. */
    val hasReachedTarget: Boolean = false,
    val lastBowElapsedMs: Long = 0,
    /** The time of each unanswered prompt, oldest first. */
    val promptsElapsedMs: List<Long> = emptyList(),
    val calibrationId: String? = null,
    val heartRateSeries: List<Int> = emptyList(),
    val bowsPerMinute: List<Int> = emptyList(),
) {
    val isPaused: Boolean get() = status == BowSessionStatus.PAUSED || status == BowSessionStatus.RECOVERED

    val isReviewingPrompts: Boolean get() = isPaused && promptsElapsedMs.isNotEmpty()

    /** The whole seconds from the start to the last bow. */
    val durationSec: Int get() = (lastBowElapsedMs / SECOND_MS).toInt()

    fun getElapsedMs(clock: ClockReading): Long = clock.monotonicMs - startMonotonicMs

    fun isIdle(clock: ClockReading): Boolean = getElapsedMs(clock) - lastBowElapsedMs >= IDLE_TIMEOUT_MS

    /** Adds a bow that happened at [elapsedMs], which precedes the last bow for a late answer. */
    fun addBow(elapsedMs: Long): BowSessionState {
        if (count == MAX_BOW_COUNT) return this
        return copy(
            count = count + 1,
            hasReachedTarget = hasReachedTarget || count + 1 >= target,
            lastBowElapsedMs = maxOf(lastBowElapsedMs, elapsedMs),
            bowsPerMinute = incrementBowsPerMinute(bowsPerMinute, elapsedMs),
        )
    }

    /** Applies +1. During a pause the missed bow predates the pause, so the duration is unchanged. */
    fun incrementCount(clock: ClockReading): BowSessionState =
        addBow(if (isPaused) lastBowElapsedMs else getElapsedMs(clock)).copy(corrections = corrections + 1)

    /** Applies −1. */
    fun decrementCount(): BowSessionState {
        if (count == 0) return this
        return copy(
            count = count - 1,
            corrections = corrections + 1,
            bowsPerMinute = decrementBowsPerMinute(bowsPerMinute),
        )
    }

    /** Counts every unanswered prompt as a bow. */
    fun confirmPrompts(): BowSessionState =
        promptsElapsedMs.fold(copy(promptsElapsedMs = emptyList()), BowSessionState::addBow)

    /** Answers the prompt on screen, or during a pause every unanswered prompt. */
    fun answerPrompts(isBow: Boolean): BowSessionState {
        if (isPaused) return if (isBow) confirmPrompts() else copy(promptsElapsedMs = emptyList())
        val promptElapsedMs = promptsElapsedMs.lastOrNull()
        if (status != BowSessionStatus.PROMPTING || promptElapsedMs == null) return this
        val answered = copy(status = BowSessionStatus.COUNTING, promptsElapsedMs = promptsElapsedMs.dropLast(1))
        return if (isBow) answered.addBow(promptElapsedMs) else answered
    }
}
