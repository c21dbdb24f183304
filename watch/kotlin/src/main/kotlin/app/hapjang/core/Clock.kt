package app.hapjang.core

import kotlinx.serialization.Serializable
import java.time.Instant
import java.time.OffsetDateTime
import java.time.ZoneOffset
import java.time.format.DateTimeFormatter
import java.util.Locale

internal const val SECOND_MS = 1000L
internal const val MINUTE_MS = 60 * SECOND_MS
internal const val HOUR_MS = 60 * MINUTE_MS
internal const val DAY_MS = 24 * HOUR_MS

private val OFFSET_DATE_TIME_FORMAT = DateTimeFormatter.ofPattern("uuuu-MM-dd'T'HH:mm:ssxxx", Locale.ROOT)

/** The time of one event. */
@Serializable
data class ClockReading(
    /** Wall-clock time. It dates a session and never measures a duration. */
    val epochMs: Long,
    /** Time since boot, including sleep. */
    val monotonicMs: Long,
    val utcOffsetMin: Int,
)

/** Returns the local calendar date: `2027-03-10`. */
internal fun formatLocalDate(epochMs: Long, utcOffsetMin: Int): String =
    toOffsetDateTime(epochMs, utcOffsetMin).toLocalDate().toString()

/** Returns the local time in whole seconds with its UTC offset: `2027-03-10T05:00:00+09:00`. */
internal fun formatOffsetDateTime(epochMs: Long, utcOffsetMin: Int): String =
    toOffsetDateTime(epochMs, utcOffsetMin).format(OFFSET_DATE_TIME_FORMAT)

private fun toOffsetDateTime(epochMs: Long, utcOffsetMin: Int): OffsetDateTime =
    Instant.ofEpochMilli(epochMs).atOffset(ZoneOffset.ofTotalSeconds(utcOffsetMin * 60))
