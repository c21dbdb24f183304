package app.hapjang.core

import app.hapjang.core.motion.CalibrationEvent
import app.hapjang.core.motion.CalibrationState
import app.hapjang.core.motion.MotionSample

internal fun WatchState.startCalibration(profileId: String): WatchState =
    copy(page = Page.CalibrationHold, calibration = ActiveCalibration(profileId, CalibrationState()))

internal fun WatchState.handleCalibrationMotion(samples: List<MotionSample>, clock: ClockReading): Transition {
    if (calibration == null) return Transition(this)
    val recognizer = calibration.recognizer.deepCopy()
    return copy(calibration = calibration.copy(recognizer = recognizer))
        .processMotionBatch(samples, recognizer::processSample) { state, event ->
            state.handleCalibrationEvent(calibration.profileId, event, clock)
        }
}

private fun WatchState.handleCalibrationEvent(
    profileId: String,
    event: CalibrationEvent,
    clock: ClockReading,
): Transition = when (event) {
    CalibrationEvent.HoldCompleted -> copy(page = Page.CalibrationBows(0)).playFeedback(Feedback.PALMS_CONFIRMED)

    is CalibrationEvent.BowRecorded -> copy(page = Page.CalibrationBows(event.bowCount)).playFeedback(Feedback.TAP)

    CalibrationEvent.NotRecognized -> showPage(Page.CalibrationFailed).playFeedback(Feedback.CALIBRATION_FAILED)

    is CalibrationEvent.Calibrated -> {
        val createdAt = formatOffsetDateTime(clock.epochMs, clock.utcOffsetMin)
        val profile = CalibrationProfile(profileId, createdAt, orientation.wrist, event.parameters)
        showPage(Page.CalibrationSaved)
            .copy(profiles = replaceProfile(profiles, profile))
            .playFeedback(Feedback.CALIBRATION_SAVED)
            .chain { it.enqueueProfile(profile, clock) }
    }
}
