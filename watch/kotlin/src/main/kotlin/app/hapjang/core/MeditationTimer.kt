package app.hapjang.core

import kotlinx.serialization.Serializable
import kotlin.math.ceil

@Serializable
internal data class MeditationTimer(
    val id: String,
    val startEpochMs: Long,
    val startMonotonicMs: Long,
    val utcOffsetMin: Int,
    val plannedMin: Int,
    /** Whether the phone's latest report confirmed playback. */
    val isPlaying: Boolean = false,
) {
    /** The one deadline that the display, the vibration and the phone's chime share. */
    val deadlineMonotonicMs: Long get() = startMonotonicMs + plannedMin * MINUTE_MS

    /** Rounds up, so that the result is 0 only from the deadline on. */
    fun getRemainingSec(clock: ClockReading): Int {
        val remainingMs = maxOf(deadlineMonotonicMs - clock.monotonicMs, 0)
        return ceil(remainingMs.toDouble() / SECOND_MS).toInt()
    }

    fun getActualSec(clock: ClockReading): Int = plannedMin * 60 - getRemainingSec(clock)
}
