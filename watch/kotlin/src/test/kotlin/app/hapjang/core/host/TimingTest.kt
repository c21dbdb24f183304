package app.hapjang.core.host

import java.time.Instant
import java.time.ZoneId
import kotlin.test.Test
import kotlin.test.assertEquals

class TimingTest {
    @Test
    fun `ticks once a second without a deadline`() {
        assertEquals(1000, computeTickDelayMs(deadlineMonotonicMs = null, monotonicMs = 123))
    }

    @Test
    fun `ticks exactly at the deadline`() {
        assertEquals(250, computeTickDelayMs(deadlineMonotonicMs = 60_000, monotonicMs = 59_750))
    }

    @Test
    fun `waits a whole second after an aligned tick`() {
        assertEquals(1000, computeTickDelayMs(deadlineMonotonicMs = 60_000, monotonicMs = 30_000))
    }

    @Test
    fun `ends a 23-hour day at local midnight`() {
        val endOfDay = computeEndOfDay("2027-03-14", ZoneId.of("America/New_York"))

        assertEquals(Instant.parse("2027-03-15T04:00:00Z"), endOfDay)
    }
}
