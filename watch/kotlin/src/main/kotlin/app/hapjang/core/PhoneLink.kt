package app.hapjang.core

internal val WatchState.isBowing: Boolean get() = bowSession != null && !bowSession.isPaused

internal fun WatchState.handleLinkChange(isReachable: Boolean, clock: ClockReading): Transition {
    val changed = copy(isPhoneReachable = isReachable)
    if (!isReachable || isPhoneReachable) return Transition(changed)
    return changed.resendOutbox(clock)
        .chain { it.sendLiveMessage(LiveMessage.ContextRequested()) }
        .chain { it.sendBowingStatus() }
}

/** Ignores an undecodable message, which a newer phone app may send. */
internal fun WatchState.handlePhoneMessage(text: String, clock: ClockReading): Transition =
    when (val message = decodePhoneMessage(text)) {
        null -> Transition(this)

        is PhoneMessage.Acknowledged -> Transition(acknowledgeMessage(message.messageId))

        is PhoneMessage.ContextUpdated -> copy(
            cueRules = message.cueRules,
            phoneToday = message.today,
            dayShares = dropListedShares(dayShares, message.today),
        ).mergePhoneProfiles(message, clock)

        is PhoneMessage.PlaybackStatusChanged -> Transition(updatePlaybackStatus(message))
    }

internal fun WatchState.sendBowingStatus(): Transition = sendLiveMessage(LiveMessage.BowingStatusChanged(isBowing))
