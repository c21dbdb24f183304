package app.hapjang.core.host

import kotlin.test.Test
import kotlin.test.assertEquals

class FormattingTest {
    @Test
    fun `groups thousands`() {
        assertEquals("3,000", formatCount(3000))
    }

    @Test
    fun `shows the longest meditation in minutes`() {
        assertEquals("60:00", formatDuration(3600))
    }

    @Test
    fun `shows hours above 60 minutes`() {
        assertEquals("1:02:08", formatDuration(3728))
    }
}
