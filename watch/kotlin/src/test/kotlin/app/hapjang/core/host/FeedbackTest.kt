package app.hapjang.core.host

import app.hapjang.core.Feedback
import kotlin.math.abs
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

class FeedbackTest {
    private val bellLevels = synthesizeBell().map { abs(it.toDouble()) / Short.MAX_VALUE }

    @Test
    fun `each feedback has a vibration of its own`() {
        val patterns = Feedback.entries.map { getVibrationTimingsMs(it).toList() }

        assertEquals(patterns, patterns.distinct())
    }

    @Test
    fun `the bell is loud without clipping`() {
        assertContains(0.7..0.95, bellLevels.max())
    }

    @Test
    fun `the bell fades to silence`() {
        assertEquals(0.0, bellLevels.takeLast(20).max(), absoluteTolerance = 0.001)
    }
}
