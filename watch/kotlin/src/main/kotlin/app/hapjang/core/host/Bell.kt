package app.hapjang.core.host

import kotlin.math.PI
import kotlin.math.exp
import kotlin.math.sin

const val BELL_SAMPLE_RATE_HZ = 22_050

/** Shorter than the fastest bow, so that consecutive cues do not overlap. */
private const val DURATION_SEC = 1.4
private const val ATTACK_SEC = 0.004
private const val RELEASE_SEC = 0.3

/** A watch speaker reproduces little below this. */
private const val FUNDAMENTAL_HZ = 880.0

private class Partial(val frequencyRatio: Double, val amplitude: Double, val decaySec: Double) {
    fun computeLevel(timeSec: Double): Double =
        amplitude * exp(-timeSec / decaySec) * sin(2 * PI * FUNDAMENTAL_HZ * frequencyRatio * timeSec)
}

/** The inharmonic modes of a small bowl. The amplitudes sum to less than 1. */
private val PARTIALS = listOf(
    Partial(frequencyRatio = 1.0, amplitude = 0.55, decaySec = 0.7),
    Partial(frequencyRatio = 2.76, amplitude = 0.25, decaySec = 0.35),
    Partial(frequencyRatio = 5.4, amplitude = 0.1, decaySec = 0.15),
)

/** Returns one strike of the cue bell as 16-bit mono PCM. */
fun synthesizeBell(): ShortArray = ShortArray((DURATION_SEC * BELL_SAMPLE_RATE_HZ).toInt()) { index ->
    val timeSec = index.toDouble() / BELL_SAMPLE_RATE_HZ
    val envelope = minOf(1.0, timeSec / ATTACK_SEC, (DURATION_SEC - timeSec) / RELEASE_SEC)
    (envelope * PARTIALS.sumOf { it.computeLevel(timeSec) } * Short.MAX_VALUE).toInt().toShort()
}
