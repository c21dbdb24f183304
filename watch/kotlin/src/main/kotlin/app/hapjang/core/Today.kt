package app.hapjang.core

import kotlinx.serialization.Serializable
import kotlin.math.roundToInt

private const val MIN_OVERNIGHT_MS = HOUR_MS

/** The bows that one finished session adds to one local date. */
@Serializable
internal data class DayShare(val sessionId: String, val date: String, val bowCount: Int, val target: Int)

@Serializable
internal data class PhoneToday(val date: String, val bowCount: Int, val target: Int, val sessionIds: List<String>)

@Serializable
data class TodayTotal(val date: String, val bowCount: Int, val target: Int)

/** Returns the phone's total for today plus the finished sessions that it does not list. */
internal fun WatchState.computeTodayTotal(clock: ClockReading): TodayTotal {
    val date = formatLocalDate(clock.epochMs, clock.utcOffsetMin)
    val phoneTotal = phoneToday?.takeIf { it.date == date }
    val listedIds = phoneTotal?.sessionIds.orEmpty()
    val unlistedShares = dayShares.filter { it.date == date && it.sessionId !in listedIds }
    val phoneTarget = phoneTotal?.takeIf { it.bowCount > 0 }?.target
    return TodayTotal(
        date = date,
        bowCount = (phoneTotal?.bowCount ?: 0) + unlistedShares.sumOf { it.bowCount },
        target = (unlistedShares.map { it.target } + listOfNotNull(phoneTarget)).maxOrNull() ?: DEFAULT_BOW_TARGET,
    )
}

/** Sets the shares of [session] and drops those dated before the day preceding its start. */
internal fun setDayShares(dayShares: List<DayShare>, session: BowSessionState): List<DayShare> {
    val oldestDate = formatLocalDate(session.startEpochMs - DAY_MS, session.utcOffsetMin)
    return dayShares.filter { it.sessionId != session.id && it.date >= oldestDate } + splitByDay(session)
}

/**
 * Drops the shares that [phoneToday] accounts for. A reinstalled phone app no longer lists a deleted
 * session, whose share would otherwise count again.
 */
internal fun dropListedShares(dayShares: List<DayShare>, phoneToday: PhoneToday): List<DayShare> =
    dayShares.filterNot { it.date == phoneToday.date && it.sessionId in phoneToday.sessionIds }

/** Splits a session that ends [MIN_OVERNIGHT_MS] or more after midnight in proportion to time. */
private fun splitByDay(session: BowSessionState): List<DayShare> {
    fun createShare(epochMs: Long, bowCount: Int) =
        DayShare(session.id, formatLocalDate(epochMs, session.utcOffsetMin), bowCount, session.target)

    val startMs = session.startEpochMs / SECOND_MS * SECOND_MS
    val durationMs = session.durationSec * SECOND_MS
    val startTimeOfDayMs = (startMs + session.utcOffsetMin * MINUTE_MS) % DAY_MS
    val afterMidnightMs = startTimeOfDayMs + durationMs - DAY_MS
    if (afterMidnightMs < MIN_OVERNIGHT_MS) return listOf(createShare(startMs, session.count))
    val nextDayCount = (session.count.toDouble() * afterMidnightMs / durationMs).roundToInt()
    return listOf(createShare(startMs, session.count - nextDayCount), createShare(startMs + DAY_MS, nextDayCount))
}
