package app.hapjang.core

/** The time that a reachable phone has to confirm playback before "No sound" shows. */
private const val PLAYBACK_TIMEOUT_MS = 3 * SECOND_MS
private const val START_REPEAT_INTERVAL_MS = 10 * SECOND_MS
private const val VOLUME_PER_CROWN_STEP = 5
private const val VOLUME_DISPLAY_MS = 2 * SECOND_MS

internal fun WatchState.sendStart(timer: MeditationTimer, isRepeat: Boolean, clock: ClockReading): Transition {
    val message = LiveMessage.MeditationStarted(
        sessionId = timer.id,
        plannedMin = timer.plannedMin,
        remainingSec = timer.getRemainingSec(clock),
        volume = volume,
        isRepeat = isRepeat,
        wasPlaying = timer.isPlaying,
    )
    return copy(
        lastStartMonotonicMs = clock.monotonicMs,
        unansweredStartCount = if (isRepeat) unansweredStartCount + 1 else 1,
    ).sendLiveMessage(message)
}

/**
 * Repeats the start while the phone plays or has not answered. This detects a killed phone app,
 * and lets a relaunched one join the meditation.
 */
internal fun WatchState.repeatStartIfDue(clock: ClockReading): Transition {
    if (meditation == null || !isPhoneReachable) return Transition(this)
    val isDue = clock.monotonicMs - lastStartMonotonicMs >= START_REPEAT_INTERVAL_MS
    return if (isDue && (meditation.isPlaying || unansweredStartCount > 0)) {
        sendStart(meditation, isRepeat = true, clock)
    } else {
        Transition(this)
    }
}

internal fun WatchState.updatePlaybackStatus(message: PhoneMessage.PlaybackStatusChanged): WatchState {
    if (meditation?.id != message.sessionId) return this
    return copy(meditation = meditation.copy(isPlaying = message.isPlaying), unansweredStartCount = 0)
}

internal fun WatchState.isSoundMissing(timer: MeditationTimer, clock: ClockReading): Boolean {
    // The answer to the latest start may still be in transit.
    val isConfirmed = timer.isPlaying && unansweredStartCount <= 1
    val isStarting = isPhoneReachable && clock.monotonicMs - timer.startMonotonicMs < PLAYBACK_TIMEOUT_MS
    return !isConfirmed && !isStarting
}

internal fun WatchState.adjustVolume(timer: MeditationTimer, stepCount: Int, clock: ClockReading): Transition {
    val nextVolume = (volume + stepCount * VOLUME_PER_CROWN_STEP).coerceIn(0, MAX_VOLUME)
    return copy(volume = nextVolume, volumeVisibleUntilMonotonicMs = clock.monotonicMs + VOLUME_DISPLAY_MS)
        .sendLiveMessage(LiveMessage.MeditationVolumeChanged(timer.id, nextVolume))
}
