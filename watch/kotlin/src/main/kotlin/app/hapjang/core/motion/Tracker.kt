package app.hapjang.core.motion

/** Tolerances around the palm reference. The exact one applies to unfiltered samples. */
private val NEAR_COSINE = computeCosine(28.0)
private val CLOSE_COSINE = computeCosine(18.0)
private val EXACT_COSINE = computeCosine(7.0)

/** Lifted palms can be near the reference, with the watch face this much further down. */
private const val LIFTED_PALM_UP_Z_MARGIN = 0.3

private const val SETTLE_MS = 400.0

/** After one dip the palms may only be passing the reference as they turn up. */
private const val SINGLE_DIP_SETTLE_MS = 600.0

/** An expected second dip is awaited until at least this long after the palms parted. */
private const val SECOND_DIP_DEADLINE_MS = 4600.0

/** Clapping or jogging hands can stay near the reference, but they shake more than this. */
private const val MAX_RETURN_SHAKE_G = 0.35

/** Splits the sample stream into excursions that leave the palm reference and settle back on it. */
internal data class Tracker(
    /** [Posture.up] with the palms joined. */
    var reference: Vector,
    val profile: ProfileParameters,
    /** Time since the last excursion with the palms down. */
    var pauseMs: Double,
    /** A single dip shorter than this waits for a second one. At least the profile's value. */
    var minSingleDipMs: Double = profile.minSingleDipMs,
    var excursion: Excursion? = null,
    /** Time since an unfiltered sample was last within the exact tolerance. */
    var apartMs: Double = 0.0,
) {
    fun deepCopy(): Tracker = copy(excursion = excursion?.copy())

    /** Returns the excursion that settled in this frame, if the palms were down during it. */
    fun update(acceleration: Vector, posture: Posture): Excursion? {
        val cosine = posture.up dot reference
        val isExact = (acceleration dot reference) >= EXACT_COSINE * acceleration.length
        if (excursion == null && cosine >= NEAR_COSINE) {
            pauseMs += posture.intervalMs
            apartMs = if (isExact) 0.0 else apartMs + posture.intervalMs
            return null
        }

        val current = excursion ?: createExcursion(reference, profile, pauseMs, minOf(apartMs, MAX_TRANSIT_MS))
        excursion = current
        if (!isExact) current.apartMs += posture.intervalMs
        if (posture.followsGap) current.hasGap = true
        if (cosine < NEAR_COSINE || isPalmLifted(current, posture)) {
            current.recordAwayFrame(posture)
            return null
        }
        current.recordReturnFrame(posture, isClose = cosine >= CLOSE_COSINE, isExact)
        if (current.firstReturnMs == 0.0 && current.returnNearMs >= SETTLE_MS) {
            current.firstReturnMs = current.durationMs
        }
        return if (hasSettled(current)) endExcursion(current) else null
    }

    private fun getSingleDipSettleMs(current: Excursion): Double = if (current.isMissingSecondDip(minSingleDipMs)) {
        maxOf(profile.secondDipTimeoutMs, SECOND_DIP_DEADLINE_MS - current.durationMs)
    } else {
        SINGLE_DIP_SETTLE_MS
    }

    private fun hasSettled(current: Excursion): Boolean {
        if (current.returnShakeGMs > MAX_RETURN_SHAKE_G * current.returnNearMs) return false
        val mayBeMidBow = current.dipCount < 2 && current.palmDownMs > current.offFloorMs
        if (!mayBeMidBow) return current.returnNearMs >= SETTLE_MS
        // Time that is near the reference but not close to it has a third of the weight.
        val weightedMs = (current.returnNearMs + 2 * current.returnCloseMs) / 3
        return weightedMs >= getSingleDipSettleMs(current)
    }

    private fun isPalmLifted(current: Excursion, posture: Posture): Boolean =
        current.dipCount == 1 && posture.up.z < minOf(0.0, reference.z - LIFTED_PALM_UP_Z_MARGIN)

    /** An excursion in which the palms were never down is dropped and becomes part of the pause. */
    private fun endExcursion(current: Excursion): Excursion? {
        excursion = null
        apartMs = 0.0
        if (current.palmDownMs == 0.0) {
            pauseMs += current.durationMs + current.returnNearMs
            return null
        }
        pauseMs = current.returnNearMs
        return current
    }
}
