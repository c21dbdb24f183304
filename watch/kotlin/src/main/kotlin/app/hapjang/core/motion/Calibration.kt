package app.hapjang.core.motion

const val CALIBRATION_BOW_COUNT = 3
private const val CALIBRATION_HOLD_MS = 3000.0

/** The time allowed for the hold and for each bow. */
private const val STEP_TIMEOUT_MS = 30_000.0

/** Accepts a shallow bow with no wrist rotation, and always waits for a possible second dip. */
private val LENIENT_PROFILE = DEFAULT_PROFILE.copy(
    peakThreshold = 50.0,
    maxFloorRoll = 100.0,
    minPronation = -8.0,
    minSingleDipMs = MAX_BOW_DURATION_MS,
)

internal sealed interface CalibrationEvent {
    data object HoldCompleted : CalibrationEvent

    data class BowRecorded(val bowCount: Int) : CalibrationEvent

    data class Calibrated(val parameters: ProfileParameters) : CalibrationEvent

    data object NotRecognized : CalibrationEvent
}

internal data class CalibrationState(
    private val posture: Posture = Posture(),
    private val palmHold: PalmHold = PalmHold(),
    /** Null until the hold completes. */
    private var tracker: Tracker? = null,
    private var bows: List<Excursion> = emptyList(),
    private var stepElapsedMs: Double = 0.0,
    private var isFinished: Boolean = false,
) {
    fun deepCopy(): CalibrationState =
        copy(posture = posture.copy(), palmHold = palmHold.copy(), tracker = tracker?.deepCopy())

    /** Updates this state in place with a normalised [sample] and returns the event that it causes. */
    fun processSample(sample: MotionSample): CalibrationEvent? {
        if (isFinished || !posture.update(sample)) return null
        stepElapsedMs += posture.intervalMs
        if (stepElapsedMs > STEP_TIMEOUT_MS) {
            isFinished = true
            return CalibrationEvent.NotRecognized
        }
        val tracker = tracker ?: return detectHold()
        val excursion = tracker.update(sample.acceleration, posture) ?: return null
        val isBow = excursion.dipCount > 0 && excursion.computeConfidence() > COUNT_CONFIDENCE
        return if (isBow) recordBow(excursion) else null
    }

    private fun detectHold(): CalibrationEvent? {
        if (!palmHold.update(posture, CALIBRATION_HOLD_MS)) return null
        tracker = Tracker(posture.up, LENIENT_PROFILE, CALIBRATION_HOLD_MS)
        stepElapsedMs = 0.0
        return CalibrationEvent.HoldCompleted
    }

    private fun recordBow(bow: Excursion): CalibrationEvent {
        bows = bows + bow
        stepElapsedMs = 0.0
        if (bows.size < CALIBRATION_BOW_COUNT) return CalibrationEvent.BowRecorded(bows.size)
        isFinished = true
        return deriveProfile(bows)?.let(CalibrationEvent::Calibrated) ?: CalibrationEvent.NotRecognized
    }
}
