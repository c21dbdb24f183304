package app.hapjang.core

/** Restores the stored state. A bow session waits for the user's choice; a meditation runs on. */
internal fun WatchState.restoreSnapshot(snapshotText: String?, clock: ClockReading): Transition {
    if (snapshotText == null) return Transition(this)
    val snapshot = decodeSnapshot(snapshotText)
        ?: return Transition(this, listOf(WatchEffect.QuarantineSnapshot(snapshotText)))
    val stored = snapshot.state
    val shiftMs = computeMonotonicShiftMs(snapshot.savedAt, clock)
    return copy(
        target = stored.target,
        plannedMin = stored.plannedMin,
        volume = stored.volume,
        cueRules = stored.cueRules,
        profiles = stored.profiles,
        phoneToday = stored.phoneToday,
        dayShares = stored.dayShares,
        outbox = stored.outbox,
        bowSession = stored.bowSession?.let {
            it.copy(status = BowSessionStatus.RECOVERED, startMonotonicMs = it.startMonotonicMs + shiftMs)
        },
        unreviewedSession = stored.unreviewedSession,
        meditation = stored.meditation?.let { it.copy(startMonotonicMs = it.startMonotonicMs + shiftMs) },
    ).resendOutbox(clock)
}

/**
 * Returns the offset that converts a stored monotonic time to the current monotonic clock.
 * A reboot makes the monotonic clock underestimate the downtime, and setting the time back makes
 * the wall clock underestimate it, so the downtime is the larger of the two.
 */
private fun computeMonotonicShiftMs(savedAt: ClockReading, clock: ClockReading): Long {
    val monotonicDeltaMs = clock.monotonicMs - savedAt.monotonicMs
    val downtimeMs = maxOf(monotonicDeltaMs, clock.epochMs - savedAt.epochMs, 0)
    return monotonicDeltaMs - downtimeMs
}
