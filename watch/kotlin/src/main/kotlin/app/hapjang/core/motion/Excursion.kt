package app.hapjang.core.motion

import kotlin.math.abs

/** A forearm on the floor is level or points down. */
private const val MAX_FLOOR_PITCH_DEG = 5.0

/** A lowered forearm is below this pitch and within [LOWERED_MARGIN_DEG] of the threshold. */
private const val MAX_LOWERED_PITCH_DEG = -10.0
private const val LOWERED_MARGIN_DEG = 20.0
private const val MAX_STEEP_PITCH_DEG = -65.0

/** A level forearm that is rolled further than this shows the watch face to the eyes. */
private const val MIN_LEVEL_ROLL_DEG = -4.0
private const val MIN_LOWERED_ROLL_DEG = -60.0

/** This much pronation is palm down at any roll, because a strap can sit rotated. */
private const val FULL_PRONATION_DEG = 35.0

/** A near-vertical forearm is hanging unless the watch face tilts clearly upward. */
private const val MIN_STEEP_UP_Z = 0.12
private const val MAX_STEEP_ROLL_DEG = 48.0

/** The pitch must reverse by this much to start or end a dip. */
private const val DIP_HYSTERESIS_DEG = 25.0
private const val SHAKE_NOISE_FLOOR_G = 0.1

/** Measurements of one movement away from the palm reference. */
internal data class Excursion(
    val palmPitchDeg: Double,
    val palmRollDeg: Double,
    /** The profile's limits, resolved against the reference. */
    val thresholdPitchDeg: Double,
    val loweredPitchDeg: Double,
    val maxPalmDownRollDeg: Double,
    /** Time since the previous excursion with the palms down. */
    val pauseMs: Double,
    /** Time for which the unfiltered samples were off the reference, so free of filter lag. */
    var apartMs: Double,
    /** Time from leaving the palm reference to the latest frame away from it. */
    var durationMs: Double = 0.0,
    var hasGap: Boolean = false,
    /** The lowest pitch with the palm down. */
    var lowestPitchDeg: Double = palmPitchDeg,
    var palmDownMs: Double = 0.0,
    /** The part of [palmDownMs] with the forearm lowered, as when the hands carry weight. */
    var supportMs: Double = 0.0,
    /** [durationMs] at the first and last frame of [supportMs]. */
    var supportStartMs: Double = 0.0,
    var supportEndMs: Double = 0.0,
    /** Integral of roll over [palmDownMs]. */
    var palmDownRollDegMs: Double = 0.0,
    /** Time with the forearm lowered and the palm not down, as in a standing half bow. */
    var offFloorMs: Double = 0.0,
    /** Time with the arm hanging at the side. */
    var hangingMs: Double = 0.0,
    /** Integral of [Posture.shakeG] above the noise floor. */
    var shakeGMs: Double = 0.0,
    var dipCount: Int = 0,
    var isDipping: Boolean = false,
    /** The lowest pitch of the current dip, or the highest pitch since the last one. */
    var extremePitchDeg: Double = palmPitchDeg,
    /** [durationMs] when the palms first stayed at the reference, or 0 until then. */
    var firstReturnMs: Double = 0.0,
    /** Time back at the reference, within the three tolerances of [Tracker]. */
    var returnNearMs: Double = 0.0,
    var returnCloseMs: Double = 0.0,
    var returnExactMs: Double = 0.0,
    /** Integral of [Posture.shakeG] over [returnNearMs]. */
    var returnShakeGMs: Double = 0.0,
) {
    /** Adds a frame that is away from the reference, which cancels a return that had not settled. */
    fun recordAwayFrame(posture: Posture) {
        val intervalMs = posture.intervalMs
        durationMs += returnNearMs + intervalMs
        returnNearMs = 0.0
        returnCloseMs = 0.0
        returnExactMs = 0.0
        returnShakeGMs = 0.0
        shakeGMs += maxOf(0.0, posture.shakeG - SHAKE_NOISE_FLOOR_G) * intervalMs

        val pitchDeg = posture.up.pitchDeg
        val rollDeg = posture.up.rollDeg
        val isLowered = pitchDeg < loweredPitchDeg
        val isHanging =
            pitchDeg < MAX_STEEP_PITCH_DEG && (posture.up.z < MIN_STEEP_UP_Z || abs(rollDeg) > MAX_STEEP_ROLL_DEG)
        val minRollDeg = if (isLowered) MIN_LOWERED_ROLL_DEG else MIN_LEVEL_ROLL_DEG
        val isPronated = rollDeg > minRollDeg && rollDeg < maxPalmDownRollDeg
        val isPalmDown = isPronated && pitchDeg < MAX_FLOOR_PITCH_DEG && !isHanging
        val isSupporting = isPalmDown && isLowered

        if (isPalmDown) {
            lowestPitchDeg = minOf(lowestPitchDeg, pitchDeg)
            palmDownMs += intervalMs
            palmDownRollDegMs += rollDeg * intervalMs
        }
        if (isSupporting) {
            if (supportMs == 0.0) supportStartMs = durationMs
            supportMs += intervalMs
            supportEndMs = durationMs
        }
        if (isLowered && !isPronated) offFloorMs += intervalMs
        if (isHanging) hangingMs += intervalMs
        updateDips(pitchDeg, isSupporting)
    }

    /** Adds a frame that is near the reference. */
    fun recordReturnFrame(posture: Posture, isClose: Boolean, isExact: Boolean) {
        returnNearMs += posture.intervalMs
        if (isClose) returnCloseMs += posture.intervalMs
        if (isExact) returnExactMs += posture.intervalMs
        returnShakeGMs += posture.shakeG * posture.intervalMs
        updateDips(posture.up.pitchDeg, isSupporting = false)
    }

    /** Returns whether this looks like only one half of a bow that dips twice. */
    fun isMissingSecondDip(minSingleDipMs: Double): Boolean = dipCount == 1 && durationMs < minSingleDipMs

    private fun updateDips(pitchDeg: Double, isSupporting: Boolean) {
        if (isDipping) {
            extremePitchDeg = minOf(extremePitchDeg, pitchDeg)
            isDipping = pitchDeg < extremePitchDeg + DIP_HYSTERESIS_DEG
            return
        }
        extremePitchDeg = maxOf(extremePitchDeg, pitchDeg)
        if (isSupporting && pitchDeg < extremePitchDeg - DIP_HYSTERESIS_DEG) {
            isDipping = true
            dipCount += 1
        }
    }
}

internal fun createExcursion(
    reference: Vector,
    profile: ProfileParameters,
    pauseMs: Double,
    apartMs: Double,
): Excursion {
    val thresholdPitchDeg = profile.palmPitch - profile.peakThreshold
    val maxRollDeg = minOf(profile.maxFloorRoll, reference.rollDeg - profile.minPronation)
    return Excursion(
        palmPitchDeg = reference.pitchDeg,
        palmRollDeg = reference.rollDeg,
        thresholdPitchDeg = thresholdPitchDeg,
        loweredPitchDeg = minOf(MAX_LOWERED_PITCH_DEG, thresholdPitchDeg + LOWERED_MARGIN_DEG),
        maxPalmDownRollDeg = maxOf(maxRollDeg, reference.rollDeg - FULL_PRONATION_DEG),
        pauseMs = pauseMs,
        apartMs = apartMs,
    )
}
