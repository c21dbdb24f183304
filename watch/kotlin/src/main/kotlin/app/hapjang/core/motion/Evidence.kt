package app.hapjang.core.motion

/** A confidence above this counts a bow. */
internal const val COUNT_CONFIDENCE = 0.7

/** A confidence from this up to [COUNT_CONFIDENCE] asks "Are you bowing?". */
internal const val PROMPT_CONFIDENCE = 0.4

/** Turns a confidence that would count into one that prompts, and drops the weaker ones. */
internal const val AMBIGUITY_FACTOR = 0.57

private const val MIN_BOW_DURATION_MS = 1500.0
internal const val MAX_BOW_DURATION_MS = 15_000.0

/** The first and last degrees of a movement are below the tolerance that [Excursion.apartMs] uses. */
private const val UNMEASURED_DURATION_MS = 40.0

/** The most that leaving and reaching the reference add to [Excursion.durationMs]. */
internal const val MAX_TRANSIT_MS = 400.0

/** The measurements that score [PROMPT_CONFIDENCE] and [COUNT_CONFIDENCE]. */
private class Scale(val prompt: Double, val count: Double) {
    fun computeScore(measurement: Double): Double {
        val position = (measurement - prompt) / (count - prompt)
        return (PROMPT_CONFIDENCE + position * (COUNT_CONFIDENCE - PROMPT_CONFIDENCE)).coerceIn(0.0, 1.0)
    }
}

private val DEPTH_PAST_THRESHOLD_DEG = Scale(prompt = -20.0, count = 0.0)

/** Two dips are rarer in everyday motion than one, so they may be shallower. */
private val TWO_DIP_DEPTH_PAST_THRESHOLD_DEG = Scale(prompt = -20.0, count = -5.0)
private val SUPPORT_MS = Scale(prompt = 150.0, count = 250.0)
private val CLEAN_DROP_DEG = Scale(prompt = 20.0, count = 26.0)
private val CLEAN_PALM_DOWN_SHARE = Scale(prompt = 0.4, count = 0.5)
private val CLEAN_RETURN_MS = Scale(prompt = 50.0, count = 300.0)
private val PAUSE_MS = Scale(prompt = 400.0, count = 700.0)
private val DESCENT_MS = Scale(prompt = 3700.0, count = 2200.0)
private val PALM_DOWN_MS = Scale(prompt = 300.0, count = 450.0)
private val PALM_DOWN_SHARE = Scale(prompt = 0.4, count = 0.55)
private val HANGING_MS = Scale(prompt = 2200.0, count = 1600.0)
private val DIP_COUNT = Scale(prompt = 4.5, count = 3.5)
private val PUSH_UP_DELAY_MS = Scale(prompt = 4000.0, count = 2000.0)
private val SHAKE_G_MS = Scale(prompt = 2200.0, count = 1500.0)

private fun Excursion.scoreDeepDrop(): Double {
    val depthScale = if (dipCount < 2) DEPTH_PAST_THRESHOLD_DEG else TWO_DIP_DEPTH_PAST_THRESHOLD_DEG
    return minOf(depthScale.computeScore(thresholdPitchDeg - lowestPitchDeg), SUPPORT_MS.computeScore(supportMs))
}

/** Hands often rest palm down, so a shallow drop also needs an exact, still return. */
private fun Excursion.scoreCleanDrop(): Double = minOf(
    CLEAN_DROP_DEG.computeScore(palmPitchDeg - lowestPitchDeg),
    CLEAN_PALM_DOWN_SHARE.computeScore(palmDownMs / durationMs),
    CLEAN_RETURN_MS.computeScore(returnExactMs),
)

/** Returns scores from 0 to 1, each for one property of a full bow. */
private fun Excursion.computeEvidence(): List<Double> = listOf(
    // The palms were joined before the movement, and not merely passing the reference.
    PAUSE_MS.computeScore(pauseMs),
    // Of several dips, the first came soon after the palms parted.
    DESCENT_MS.computeScore(if (dipCount < 2) 0.0 else supportStartMs),
    // The pitch passed the profile's threshold, or the movement was one clean drop and return.
    maxOf(scoreDeepDrop(), scoreCleanDrop()),
    // The palms stayed down long enough to carry weight.
    PALM_DOWN_MS.computeScore(palmDownMs),
    // The palms faced down while the forearm was lowered. In a half bow they stay joined.
    PALM_DOWN_SHARE.computeScore(palmDownMs / (palmDownMs + offFloorMs)),
    // The arm did not hang at the side.
    HANGING_MS.computeScore(hangingMs),
    // The forearm dipped on the way down and up, and not with every step.
    DIP_COUNT.computeScore(dipCount.toDouble()),
    // Of several dips, the last led straight to joined palms.
    PUSH_UP_DELAY_MS.computeScore(if (dipCount < 2) 0.0 else durationMs - supportEndMs),
    // The wrist did not shake as it does in jumping or clapping.
    SHAKE_G_MS.computeScore(shakeGMs),
)

/** Returns the confidence, from 0 to 1, that this excursion was a bow: its weakest evidence. */
internal fun Excursion.computeConfidence(): Double {
    val measuredMs = minOf(apartMs, durationMs + MAX_TRANSIT_MS)
    if (measuredMs + UNMEASURED_DURATION_MS < MIN_BOW_DURATION_MS) return 0.0
    val confidence = computeEvidence().min()
    val isAmbiguous = measuredMs > MAX_BOW_DURATION_MS || hasGap
    return if (isAmbiguous) confidence * AMBIGUITY_FACTOR else confidence
}
