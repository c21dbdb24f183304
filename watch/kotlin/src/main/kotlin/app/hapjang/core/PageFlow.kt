package app.hapjang.core

/** Shows [page], and cancels any calibration in progress. */
internal fun WatchState.showPage(page: Page): WatchState = copy(page = page, calibration = null)

internal fun WatchState.handlePageButton(button: WatchButton, newId: String, clock: ClockReading): Transition {
    if (button == WatchButton.BACK || button == WatchButton.DONE) return Transition(showPage(getParentPage(page)))
    return when (page) {
        Page.Home -> Transition(handleHomeButton(button))

        Page.BowSetup -> Transition(handleBowSetupButton(button, newId, clock))

        is Page.BowSessionSummary -> {
            val isContinuing = button == WatchButton.START && page.summary.endReason == EndReason.LIMIT
            Transition(if (isContinuing) startBowSession(newId, clock, page.summary.unansweredPromptCount) else this)
        }

        Page.CalibrationFailed -> Transition(if (button == WatchButton.CALIBRATE) startCalibration(newId) else this)

        Page.MeditationSetup -> if (button == WatchButton.START) startMeditation(newId, clock) else Transition(this)

        else -> Transition(this)
    }
}

internal fun WatchState.handlePageCrown(stepCount: Int): WatchState = when (page) {
    Page.BowSetup -> copy(target = adjustTarget(target, stepCount))
    Page.MeditationSetup -> copy(plannedMin = (plannedMin + stepCount).coerceIn(MIN_MEDITATION_MIN, MAX_MEDITATION_MIN))
    else -> this
}

private fun WatchState.handleHomeButton(button: WatchButton): WatchState = when (button) {
    WatchButton.BOW -> showPage(Page.BowSetup)
    WatchButton.MEDITATE -> showPage(Page.MeditationSetup)
    else -> this
}

private fun WatchState.handleBowSetupButton(button: WatchButton, newId: String, clock: ClockReading): WatchState =
    when (button) {
        WatchButton.MINUS -> copy(target = getPreviousPreset(target))
        WatchButton.PLUS -> copy(target = getNextPreset(target))
        WatchButton.START -> startBowSession(newId, clock)
        WatchButton.CALIBRATE -> startCalibration(newId)
        else -> this
    }

private fun getParentPage(page: Page): Page = when (page) {
    Page.CalibrationHold, is Page.CalibrationBows, Page.CalibrationSaved, Page.CalibrationFailed -> Page.BowSetup
    else -> Page.Home
}
