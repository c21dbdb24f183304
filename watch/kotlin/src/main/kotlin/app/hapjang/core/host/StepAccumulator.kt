package app.hapjang.core.host

/** Converts rotary or drag distances to whole crown steps, and carries the remainder to the next call. */
class StepAccumulator(private val stepPx: Float) {
    private var remainderPx = 0f

    /** Returns the steps that [distancePx] completes. A change of direction discards the remainder. */
    fun addDistance(distancePx: Float): Int {
        if (remainderPx * distancePx < 0) remainderPx = 0f
        remainderPx += distancePx
        val stepCount = (remainderPx / stepPx).toInt()
        remainderPx -= stepCount * stepPx
        return stepCount
    }
}
