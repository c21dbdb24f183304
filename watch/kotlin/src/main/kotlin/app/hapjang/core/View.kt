package app.hapjang.core

import kotlinx.serialization.Serializable

enum class WatchActivity { NONE, BOWING, CALIBRATING, MEDITATING }

/** Everything that a host reads from the state. */
@Serializable
data class WatchView(
    val screen: WatchScreen,
    /** Selects the background session to hold. Heart rate is read while it is [WatchActivity.BOWING]. */
    val activity: WatchActivity,
    val isMotionNeeded: Boolean,
    /** The end of the running meditation, at which the host sends an additional tick. */
    val deadlineMonotonicMs: Long?,
)

internal fun getWatchView(state: WatchState, clock: ClockReading): WatchView = WatchView(
    screen = state.getScreen(clock),
    activity = state.getActivity(),
    isMotionNeeded = state.detector != null || state.calibration != null,
    deadlineMonotonicMs = state.meditation?.deadlineMonotonicMs,
)

private fun WatchState.getActivity(): WatchActivity = when {
    bowSession != null -> WatchActivity.BOWING
    meditation != null -> WatchActivity.MEDITATING
    calibration != null -> WatchActivity.CALIBRATING
    else -> WatchActivity.NONE
}

private fun WatchState.getScreen(clock: ClockReading): WatchScreen {
    if (bowSession != null) return getBowScreen(bowSession)
    if (unreviewedSession != null) return getReviewScreen(unreviewedSession)
    if (meditation != null) return getMeditationScreen(meditation, clock)
    return when (page) {
        Page.Home -> WatchScreen.Home(computeTodayTotal(clock).bowCount)
        Page.BowSetup -> WatchScreen.BowSetup(target, isCalibrated = activeProfile != null)
        is Page.BowSessionSummary -> WatchScreen.BowSessionSummary(page.summary)
        Page.CalibrationHold -> WatchScreen.CalibrationHold
        is Page.CalibrationBows -> WatchScreen.CalibrationBows(page.bowCount)
        Page.CalibrationSaved -> WatchScreen.CalibrationSaved
        Page.CalibrationFailed -> WatchScreen.CalibrationFailed
        Page.MeditationSetup -> WatchScreen.MeditationSetup(plannedMin)
        is Page.MeditationSummary -> WatchScreen.MeditationSummary(page.actualSec, page.completed)
    }
}

private fun getBowScreen(session: BowSessionState): WatchScreen = if (session.isReviewingPrompts) {
    getReviewScreen(session)
} else {
    WatchScreen.BowSession(session.status, session.count, session.target)
}

private fun getReviewScreen(session: BowSessionState): WatchScreen =
    WatchScreen.PromptReview(session.promptsElapsedMs.size, session.count, session.target)

private fun WatchState.getMeditationScreen(timer: MeditationTimer, clock: ClockReading): WatchScreen {
    val remainingSec = timer.getRemainingSec(clock)
    if (isConfirmingEnd) return WatchScreen.MeditationEndConfirmation(remainingSec)
    val isVolumeVisible = volume == 0 || clock.monotonicMs < volumeVisibleUntilMonotonicMs
    return WatchScreen.Meditation(
        remainingSec = remainingSec,
        isSoundMissing = isSoundMissing(timer, clock),
        volume = volume.takeIf { isVolumeVisible },
    )
}
