package app.hapjang.core.host

import app.hapjang.core.SECOND_MS
import java.time.Instant
import java.time.LocalDate
import java.time.ZoneId

/** Aligns ticks to whole seconds before [deadlineMonotonicMs], so that the last one falls on the deadline. */
fun computeTickDelayMs(deadlineMonotonicMs: Long?, monotonicMs: Long): Long {
    if (deadlineMonotonicMs == null) return SECOND_MS
    val remainderMs = (deadlineMonotonicMs - monotonicMs).mod(SECOND_MS)
    return if (remainderMs == 0L) SECOND_MS else remainderMs
}

/** Returns the midnight in [zone] that ends [localDate], at which the complication resets. */
fun computeEndOfDay(localDate: String, zone: ZoneId): Instant =
    LocalDate.parse(localDate).plusDays(1).atStartOfDay(zone).toInstant()
