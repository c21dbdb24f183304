package app.hapjang.core

import kotlin.math.roundToInt

private val PLAUSIBLE_HEART_RATE_BPM = 25.0..250.0
private const val HEART_RATE_INTERVAL_MS = HEART_RATE_INTERVAL_SEC * SECOND_MS
private val METRICS_RANGE_MS = 0..<MAX_METRICS_DURATION_SEC * SECOND_MS

/** Keeps the first plausible [bpm] of each interval. An interval without one stays 0. */
internal fun recordHeartRate(series: List<Int>, elapsedMs: Long, bpm: Double): List<Int> {
    if (bpm !in PLAUSIBLE_HEART_RATE_BPM || elapsedMs !in METRICS_RANGE_MS) return series
    val index = (elapsedMs / HEART_RATE_INTERVAL_MS).toInt()
    return if (series.getOrElse(index) { 0 } > 0) series else addAtIndex(series, index, bpm.roundToInt())
}

/** Drops the intervals that start after [elapsedMs]. */
internal fun truncateHeartRate(series: List<Int>, elapsedMs: Long): List<Int> =
    series.take((elapsedMs / HEART_RATE_INTERVAL_MS).toInt() + 1)

/** Returns the rounded mean in bpm, or null when [series] holds only gaps. */
internal fun computeMeanHeartRate(series: List<Int>): Int? {
    val samples = series.filter { it > 0 }
    return if (samples.isEmpty()) null else samples.average().roundToInt()
}

internal fun incrementBowsPerMinute(bowsPerMinute: List<Int>, elapsedMs: Long): List<Int> =
    if (elapsedMs in METRICS_RANGE_MS) addAtIndex(bowsPerMinute, (elapsedMs / MINUTE_MS).toInt(), 1) else bowsPerMinute

/** Removes one bow from the last minute that has any. */
internal fun decrementBowsPerMinute(bowsPerMinute: List<Int>): List<Int> {
    val index = bowsPerMinute.indexOfLast { it > 0 }
    return if (index < 0) bowsPerMinute else addAtIndex(bowsPerMinute, index, -1)
}

/** Adds [amount] to the element at [index], padding [series] with zeros up to [index]. */
private fun addAtIndex(series: List<Int>, index: Int, amount: Int): List<Int> {
    val result = series.toMutableList()
    while (result.size <= index) result.add(0)
    result[index] += amount
    return result
}
