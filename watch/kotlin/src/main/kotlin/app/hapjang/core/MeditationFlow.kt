package app.hapjang.core

internal fun WatchState.startMeditation(id: String, clock: ClockReading): Transition {
    val timer = MeditationTimer(id, clock.epochMs, clock.monotonicMs, clock.utcOffsetMin, plannedMin)
    return copy(meditation = timer, isConfirmingEnd = false, page = Page.Home)
        .sendStart(timer, isRepeat = false, clock)
}

internal fun WatchState.handleMeditationButton(
    timer: MeditationTimer,
    button: WatchButton,
    clock: ClockReading,
): Transition = when (button) {
    WatchButton.FINISH -> Transition(copy(isConfirmingEnd = true))
    WatchButton.BACK -> Transition(copy(isConfirmingEnd = !isConfirmingEnd))
    WatchButton.NO -> Transition(copy(isConfirmingEnd = false))
    WatchButton.YES -> if (isConfirmingEnd) endEarly(timer, clock) else Transition(this)
    else -> Transition(this)
}

internal fun WatchState.completeMeditationIfDue(clock: ClockReading): Transition {
    if (meditation == null || meditation.getRemainingSec(clock) > 0) return Transition(this)
    return playFeedback(Feedback.MEDITATION_ENDED).chain { it.saveMeditation(meditation, clock) }
}

private fun WatchState.endEarly(timer: MeditationTimer, clock: ClockReading): Transition =
    sendLiveMessage(LiveMessage.MeditationEndedEarly(timer.id)).chain { it.saveMeditation(timer, clock) }

/** Queues the session and shows its summary. A session under one second is discarded. */
private fun WatchState.saveMeditation(timer: MeditationTimer, clock: ClockReading): Transition {
    val actualSec = timer.getActualSec(clock)
    if (actualSec == 0) return Transition(copy(meditation = null))
    val completed = timer.getRemainingSec(clock) == 0
    val startedAt = formatOffsetDateTime(timer.startEpochMs, timer.utcOffsetMin)
    val record = MeditationRecord(timer.id, startedAt, timer.plannedMin, actualSec, completed)
    return copy(meditation = null, page = Page.MeditationSummary(actualSec, completed))
        .enqueueMessage(QueuedMessage.MeditationFinished(timer.id, record), clock)
}
