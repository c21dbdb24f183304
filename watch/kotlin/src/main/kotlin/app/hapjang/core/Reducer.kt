package app.hapjang.core

import app.hapjang.core.motion.MotionSample
import app.hapjang.core.motion.WatchOrientation

/** Holds all of the watch's behaviour. The host keeps the state and runs the effects in order. */
internal fun reduceWatch(state: WatchState, event: WatchEvent, clock: ClockReading): Transition {
    // Deadlines apply before the event as well, so that a late tick cannot revive an expired session.
    val transition = state.applyDeadlines(clock)
        .chain { it.handleEvent(event, clock) }
        .chain { it.applyDeadlines(clock) }
        .chain { if (it.isBowing == state.isBowing) Transition(it) else it.sendBowingStatus() }

    val storedState = transition.state.toStoredState()
    val today = transition.state.computeTodayTotal(clock)
    val effects = buildList {
        if (storedState != state.toStoredState()) add(WatchEffect.SaveSnapshot(encodeSnapshot(storedState, clock)))
        addAll(transition.effects)
        if (today != state.computeTodayTotal(clock)) add(WatchEffect.UpdateComplication(today))
    }
    return Transition(transition.state, effects)
}

private fun WatchState.applyDeadlines(clock: ClockReading): Transition =
    endBowSessionIfIdle(clock).chain { it.completeMeditationIfDue(clock) }

private fun WatchState.handleEvent(event: WatchEvent, clock: ClockReading): Transition = when (event) {
    is WatchEvent.Launched -> restoreSnapshot(event.snapshotText, clock)
    is WatchEvent.ButtonPressed -> handleButton(event.button, event.newId, clock)
    is WatchEvent.CrownTurned -> handleCrown(event.stepCount, clock)
    WatchEvent.ComplicationTapped -> Transition(showPage(Page.Home))
    is WatchEvent.MotionSampled -> handleMotion(event.samples, clock)
    is WatchEvent.HeartRateSampled -> Transition(handleHeartRate(event.bpm, event.ageMs, clock))
    is WatchEvent.OrientationChanged -> Transition(changeOrientation(event.orientation))
    is WatchEvent.LinkChanged -> handleLinkChange(event.isPhoneReachable, clock)
    is WatchEvent.MessageReceived -> handlePhoneMessage(event.text, clock)
    WatchEvent.Ticked -> resendOutboxIfDue(clock).chain { it.repeatStartIfDue(clock) }
}

private fun WatchState.handleButton(button: WatchButton, newId: String, clock: ClockReading): Transition = when {
    bowSession != null -> handleBowButton(bowSession, button, clock)
    unreviewedSession != null -> handleReviewButton(unreviewedSession, button, newId, clock)
    meditation != null -> handleMeditationButton(meditation, button, clock)
    else -> handlePageButton(button, newId, clock)
}

private fun WatchState.handleCrown(stepCount: Int, clock: ClockReading): Transition =
    if (meditation != null) adjustVolume(meditation, stepCount, clock) else Transition(handlePageCrown(stepCount))

private fun WatchState.handleMotion(samples: List<MotionSample>, clock: ClockReading): Transition =
    if (calibration != null) handleCalibrationMotion(samples, clock) else handleBowMotion(samples, clock)

/** Restarts the detector or the calibration, whose palm reference depends on the orientation. */
private fun WatchState.changeOrientation(nextOrientation: WatchOrientation): WatchState {
    if (nextOrientation == orientation) return this
    val changed = copy(orientation = nextOrientation)
    return when {
        bowSession != null && !bowSession.isPaused -> changed.waitForPalms(bowSession)
        calibration != null -> changed.startCalibration(calibration.profileId)
        else -> changed
    }
}
