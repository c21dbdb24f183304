package app.hapjang.core.motion

import kotlin.math.floor

/** What calibration measures and the detector reads. contracts/src/calibration.ts describes the fields. */
internal data class ProfileParameters(
    val pitchRange: Double,
    val peakThreshold: Double,
    val palmPitch: Double,
    val maxFloorRoll: Double,
    val minPronation: Double,
    val minSingleDipMs: Double,
    val secondDipTimeoutMs: Double,
)

internal val DEFAULT_PROFILE = ProfileParameters(
    pitchRange = 100.0,
    peakThreshold = 77.0,
    palmPitch = 35.0,
    maxFloorRoll = 55.0,
    minPronation = 3.0,
    minSingleDipMs = 0.0,
    secondDipTimeoutMs = 1500.0,
)

/** How far calibration bows may differ and still be the same motion. */
private const val MAX_PITCH_SPREAD_DEG = 25.0
private const val MAX_ROLL_SPREAD_DEG = 30.0
private const val MAX_DURATION_RATIO = 1.8

/** The margins by which a profile is more lenient than the bows that it was learned from. */
private const val PEAK_THRESHOLD_SHARE = 0.7
private const val SINGLE_DIP_DURATION_SHARE = 0.7
private const val FLOOR_ROLL_MARGIN_DEG = 35.0

/** Bending from the waist rolls joined palms upward, which is a negative pronation. */
private const val HALF_BOW_PRONATION_DEG = -24.0

private fun computeSpread(values: List<Double>): Double = values.max() - values.min()

/** Rounds a tie upward. The standard functions of Swift, Kotlin and JavaScript disagree on ties. */
internal fun roundHalfUp(value: Double): Double = floor(value + 0.5)

/** Returns null for dissimilar [bows]. The angles are never stricter than the default's. */
internal fun deriveProfile(bows: List<Excursion>): ProfileParameters? {
    val pitchRanges = bows.map { it.palmPitchDeg - it.lowestPitchDeg }
    val floorRolls = bows.map { it.palmDownRollDegMs / it.palmDownMs }
    val durationsMs = bows.map { it.durationMs }
    val areUnlike = computeSpread(pitchRanges) > MAX_PITCH_SPREAD_DEG ||
        computeSpread(floorRolls) > MAX_ROLL_SPREAD_DEG ||
        durationsMs.max() > MAX_DURATION_RATIO * durationsMs.min()
    if (areUnlike) return null

    val pitchRange = pitchRanges.average()
    val floorRoll = floorRolls.average()
    val palmPitch = roundHalfUp(bows.map { it.palmPitchDeg }.average())
    val pronation = bows.map { it.palmRollDeg }.average() - floorRoll
    val defaultThreshold = DEFAULT_PROFILE.peakThreshold + palmPitch - DEFAULT_PROFILE.palmPitch
    val dipsTwice = bows.all { it.dipCount >= 2 }
    val minSingleDipMs = if (dipsTwice) roundHalfUp(SINGLE_DIP_DURATION_SHARE * durationsMs.average()) else 0.0
    return ProfileParameters(
        pitchRange = roundHalfUp(pitchRange),
        peakThreshold = minOf(defaultThreshold, roundHalfUp(PEAK_THRESHOLD_SHARE * pitchRange)),
        palmPitch = palmPitch,
        maxFloorRoll = maxOf(DEFAULT_PROFILE.maxFloorRoll, roundHalfUp(floorRoll + FLOOR_ROLL_MARGIN_DEG)),
        minPronation = minOf(DEFAULT_PROFILE.minPronation, roundHalfUp((pronation + HALF_BOW_PRONATION_DEG) / 2)),
        minSingleDipMs = minSingleDipMs,
        secondDipTimeoutMs = maxOf(DEFAULT_PROFILE.secondDipTimeoutMs, minSingleDipMs),
    )
}
