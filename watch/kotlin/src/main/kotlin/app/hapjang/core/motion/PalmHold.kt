package app.hapjang.core.motion

private val STILL_COSINE = computeCosine(10.0)
private const val MIN_PALM_PITCH_DEG = 2.0

/** Reading the watch tilts its face toward the eyes, which is a roll of 0 or less. */
private val PALM_ROLL_RANGE_DEG = 7.0..115.0

/** How long the forearm has stayed in one orientation. */
internal data class PalmHold(var anchor: Vector = Vector(0.0, 0.0, 0.0), var durationMs: Double = 0.0) {
    /** Returns true each time the palms have been joined and still for another [requiredMs]. */
    fun update(posture: Posture, requiredMs: Double): Boolean {
        if (posture.followsGap || (posture.up dot anchor) < STILL_COSINE) {
            anchor = posture.up
            durationMs = 0.0
            return false
        }
        durationMs += posture.intervalMs
        if (durationMs < requiredMs) return false
        durationMs = 0.0
        return posture.up.pitchDeg >= MIN_PALM_PITCH_DEG && posture.up.rollDeg in PALM_ROLL_RANGE_DEG
    }
}
