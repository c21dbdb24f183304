package app.hapjang.core

/** Saves the counted bows of an idle session, and keeps its unanswered prompts for a review. */
internal fun WatchState.endBowSessionIfIdle(clock: ClockReading): Transition {
    if (bowSession == null || !bowSession.isIdle(clock)) return Transition(this)
    return copy(unreviewedSession = bowSession.takeIf { it.promptsElapsedMs.isNotEmpty() })
        .endBowSession(bowSession, EndReason.IDLE, clock)
}

internal fun WatchState.handleReviewButton(
    session: BowSessionState,
    button: WatchButton,
    newId: String,
    clock: ClockReading,
): Transition {
    val reviewed = copy(unreviewedSession = null)
    return when (button) {
        WatchButton.YES -> reviewed.endBowSession(session.confirmPrompts(), EndReason.IDLE, clock, amendmentId = newId)
        WatchButton.NO -> Transition(reviewed)
        else -> Transition(this)
    }
}
