package app.hapjang.core.host

import app.hapjang.core.BowSessionStatus
import app.hapjang.core.WatchScreen
import kotlin.test.Test
import kotlin.test.assertEquals

class HeartRateFlushTest {
    @Test
    fun `flushes only at the bow before the limit`() {
        val flushedCounts = (0..2999).filter { count ->
            isHeartRateFlushDue(WatchScreen.BowSession(BowSessionStatus.COUNTING, count, target = 108))
        }

        assertEquals(listOf(2999), flushedCounts)
    }
}
