package app.hapjang.core.host

import kotlin.test.Test
import kotlin.test.assertEquals

class StepAccumulatorTest {
    private val accumulator = StepAccumulator(stepPx = 10f)

    @Test
    fun `sums short distances to a step`() {
        assertEquals(listOf(0, 0, 1, 0, 1), List(5) { accumulator.addDistance(4f) })
    }

    @Test
    fun `gives several steps for a long distance`() {
        assertEquals(-3, accumulator.addDistance(-35f))
    }

    @Test
    fun `discards the remainder when the direction changes`() {
        accumulator.addDistance(9f)

        assertEquals(-1, accumulator.addDistance(-10f))
    }
}
