package app.hapjang.core

import app.hapjang.core.motion.DEFAULT_PROFILE
import app.hapjang.core.motion.DetectorEvent
import app.hapjang.core.motion.DetectorState
import app.hapjang.core.motion.MotionSample

/** [promptCount] is the number of unanswered prompts carried over from a session at the limit. */
internal fun WatchState.startBowSession(id: String, clock: ClockReading, promptCount: Int = 0): WatchState {
    val session = BowSessionState(id, clock.epochMs, clock.monotonicMs, clock.utcOffsetMin, target)
    return copy(page = Page.Home).waitForPalms(session.copy(promptsElapsedMs = List(promptCount) { 0L }))
}

/** Starts a new detector, because the watch may have moved since the last palm reference. */
internal fun WatchState.waitForPalms(session: BowSessionState): WatchState = copy(
    bowSession = session.copy(status = BowSessionStatus.WAITING_FOR_PALMS, calibrationId = activeProfile?.id),
    detector = DetectorState(activeProfile?.toParameters() ?: DEFAULT_PROFILE),
)

internal fun WatchState.handleBowButton(
    session: BowSessionState,
    button: WatchButton,
    clock: ClockReading,
): Transition = when (button) {
    WatchButton.PLUS -> updateSession(session, session.incrementCount(clock), clock)
    WatchButton.MINUS -> updateSession(session, session.decrementCount(), clock)
    WatchButton.YES -> updateSession(session, session.answerPrompts(isBow = true), clock)
    WatchButton.NO -> updateSession(session, session.answerPrompts(isBow = false), clock)
    WatchButton.PAUSE -> Transition(pauseSession(session))
    WatchButton.BACK -> Transition(cancelOrPauseSession(session))
    WatchButton.RESUME -> Transition(if (session.isPaused) waitForPalms(session) else this)
    WatchButton.FINISH -> finishSession(session, clock)
    else -> Transition(this)
}

internal fun WatchState.handleBowMotion(samples: List<MotionSample>, clock: ClockReading): Transition {
    val recognizer = detector?.deepCopy() ?: return Transition(this)
    return copy(detector = recognizer).processMotionBatch(samples, recognizer::processSample) { state, event ->
        state.handleDetectorEvent(event, clock)
    }
}

internal fun WatchState.handleHeartRate(bpm: Double, ageMs: Long, clock: ClockReading): WatchState {
    val session = bowSession ?: return this
    val heartRateSeries = recordHeartRate(session.heartRateSeries, session.getElapsedMs(clock) - ageMs, bpm)
    return copy(bowSession = session.copy(heartRateSeries = heartRateSeries))
}

private fun WatchState.handleDetectorEvent(event: DetectorEvent, clock: ClockReading): Transition {
    val session = bowSession ?: return Transition(this)
    val elapsedMs = session.getElapsedMs(clock)
    val counting = session.copy(status = BowSessionStatus.COUNTING)
    return when (event) {
        DetectorEvent.PALMS_JOINED -> copy(bowSession = counting).playFeedback(Feedback.PALMS_CONFIRMED)

        DetectorEvent.BOW -> updateSession(session, counting.addBow(elapsedMs), clock)

        DetectorEvent.AMBIGUOUS_MOTION -> {
            val prompting = session.copy(
                status = BowSessionStatus.PROMPTING,
                promptsElapsedMs = session.promptsElapsedMs + elapsedMs,
            )
            copy(bowSession = prompting).playFeedback(Feedback.PROMPT)
        }
    }
}

/** Stores [next], plays the feedback for any added bows, and ends the session at the limit. */
private fun WatchState.updateSession(
    previous: BowSessionState,
    next: BowSessionState,
    clock: ClockReading,
): Transition {
    val updated = copy(bowSession = next)
    if (next.count <= previous.count) return Transition(updated)
    val counted = updated.playFeedback(selectBowFeedback(previous, next, cueRules))
    if (next.count < MAX_BOW_COUNT) return counted
    return counted.chain { it.endBowSession(next, EndReason.LIMIT, clock) }
}

private fun WatchState.pauseSession(session: BowSessionState): WatchState =
    if (session.isPaused) this else copy(bowSession = session.copy(status = BowSessionStatus.PAUSED), detector = null)

private fun WatchState.cancelOrPauseSession(session: BowSessionState): WatchState {
    val hasStarted = session.count > 0 || session.status != BowSessionStatus.WAITING_FOR_PALMS
    return if (hasStarted) pauseSession(session) else copy(bowSession = null, detector = null, page = Page.BowSetup)
}

private fun WatchState.finishSession(session: BowSessionState, clock: ClockReading): Transition {
    val canFinish = session.isPaused && !session.isReviewingPrompts
    return if (canFinish) endBowSession(session, EndReason.USER, clock) else Transition(this)
}
