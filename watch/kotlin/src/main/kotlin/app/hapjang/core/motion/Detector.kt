package app.hapjang.core.motion

private const val PALM_HOLD_MS = 1000.0

/** Before the first bow, a hold this much higher replaces the reference. */
private const val MIN_REFERENCE_RISE_DEG = 15.0

/** After each bow the reference adapts to the posture for this long, which tracks fatigue. */
private const val ADAPTATION_WINDOW_MS = 2500.0
private const val ADAPTATION_TIME_CONSTANT_MS = 6000.0

/** The first dip of a bow that dips twice takes less than this share of it. */
private const val FIRST_DIP_SHARE = 0.55

private const val MAX_FOREHEAD_JOIN_MS = 3000.0

/** A forehead join relative to the previous pause, and the push-up after it relative to the bow. */
private const val MAX_FOREHEAD_JOIN_RATIO = 0.65
private const val MAX_PUSH_UP_RATIO = 0.8

internal enum class DetectorEvent { PALMS_JOINED, BOW, AMBIGUOUS_MOTION }

internal data class DetectorState(
    private val profile: ProfileParameters,
    private val posture: Posture = Posture(),
    private val palmHold: PalmHold = PalmHold(),
    /** Null while waiting for palms. */
    private var tracker: Tracker? = null,
    private var hasCountedBow: Boolean = false,
    /** The last excursion and the pause before it, or 0 if it gave no event. */
    private var lastBowDurationMs: Double = 0.0,
    private var lastBowPauseMs: Double = 0.0,
) {
    fun deepCopy(): DetectorState =
        copy(posture = posture.copy(), palmHold = palmHold.copy(), tracker = tracker?.deepCopy())

    /** Updates this state in place with a normalised [sample] and returns the event that it causes. */
    fun processSample(sample: MotionSample): DetectorEvent? {
        if (!posture.update(sample)) return null
        val tracker = tracker ?: return detectPalms()

        val excursion = tracker.update(sample.acceleration, posture)
        if (excursion != null) return finishExcursion(tracker, excursion)
        if (tracker.excursion == null) adaptReference(tracker)
        if (!hasCountedBow) correctReference(tracker)
        return null
    }

    private fun detectPalms(): DetectorEvent? {
        if (!palmHold.update(posture, PALM_HOLD_MS)) return null
        tracker = Tracker(posture.up, profile, PALM_HOLD_MS)
        return DetectorEvent.PALMS_JOINED
    }

    /** Replaces a reference that was taken from resting hands before the palms were raised. */
    private fun correctReference(current: Tracker) {
        if (!palmHold.update(posture, PALM_HOLD_MS)) return
        val riseDeg = posture.up.pitchDeg - current.reference.pitchDeg
        val isMidBow = (current.excursion?.dipCount ?: 0) > 0
        if (riseDeg >= MIN_REFERENCE_RISE_DEG && !isMidBow) tracker = Tracker(posture.up, profile, PALM_HOLD_MS)
    }

    private fun adaptReference(tracker: Tracker) {
        if (lastBowDurationMs > 0 && tracker.pauseMs <= ADAPTATION_WINDOW_MS) {
            tracker.reference = tracker.reference
                .applyLowPass(posture.up, posture.intervalMs, ADAPTATION_TIME_CONSTANT_MS)
                .toUnitVector()
        }
    }

    /**
     * In a set's last bow the palms also join at the forehead, where the bow is counted. The push-up
     * that follows is one short dip after an unusually short pause.
     */
    private fun followsForeheadJoin(excursion: Excursion): Boolean = excursion.dipCount == 1 &&
        excursion.pauseMs < MAX_FOREHEAD_JOIN_MS &&
        excursion.pauseMs < MAX_FOREHEAD_JOIN_RATIO * lastBowPauseMs &&
        excursion.firstReturnMs < MAX_PUSH_UP_RATIO * lastBowDurationMs

    private fun classifyExcursion(excursion: Excursion): DetectorEvent? {
        val factor = if (excursion.isMissingSecondDip(profile.minSingleDipMs)) AMBIGUITY_FACTOR else 1.0
        // Rounding hides last-digit differences between the platforms' trigonometric functions.
        val confidence = roundHalfUp(excursion.computeConfidence() * factor * 100) / 100
        return when {
            confidence > COUNT_CONFIDENCE -> DetectorEvent.BOW
            confidence >= PROMPT_CONFIDENCE -> DetectorEvent.AMBIGUOUS_MOTION
            else -> null
        }
    }

    private fun finishExcursion(tracker: Tracker, excursion: Excursion): DetectorEvent? {
        val event = if (followsForeheadJoin(excursion)) null else classifyExcursion(excursion)
        if (event == DetectorEvent.BOW) hasCountedBow = true
        lastBowDurationMs = if (event == null) 0.0 else excursion.durationMs
        lastBowPauseMs = if (event == null) 0.0 else excursion.pauseMs
        val twoDipDurationMs = if (excursion.dipCount >= 2) lastBowDurationMs else 0.0
        tracker.minSingleDipMs = maxOf(profile.minSingleDipMs, FIRST_DIP_SHARE * twoDipDurationMs)
        return event
    }
}
