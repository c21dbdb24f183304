package app.hapjang.core

import kotlin.test.Test
import kotlin.test.assertEquals

class ClockTest {
    @Test
    fun `writes an offset of 0 in digits`() {
        assertEquals("1970-01-01T00:00:00+00:00", formatOffsetDateTime(epochMs = 999, utcOffsetMin = 0))
    }

    @Test
    fun `writes a negative offset with minutes`() {
        assertEquals("1969-12-31T20:30:00-03:30", formatOffsetDateTime(epochMs = 0, utcOffsetMin = -210))
    }
}
