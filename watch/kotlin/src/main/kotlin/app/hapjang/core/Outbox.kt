package app.hapjang.core

import kotlinx.serialization.Serializable

private const val RESEND_INTERVAL_MS = 30 * SECOND_MS

@Serializable
internal data class OutboxEntry(val messageId: String, val text: String)

/** Stores [message] until it is acknowledged, and transfers it whether or not the link is up. */
internal fun WatchState.enqueueMessage(message: QueuedMessage, clock: ClockReading): Transition {
    val entry = OutboxEntry(message.messageId, encodeWatchMessage(message))
    return Transition(
        copy(outbox = outbox + entry, lastTransferMonotonicMs = clock.monotonicMs),
        listOf(createTransferEffect(entry)),
    )
}

internal fun WatchState.acknowledgeMessage(messageId: String): WatchState =
    copy(outbox = outbox.filter { it.messageId != messageId })

internal fun WatchState.resendOutbox(clock: ClockReading): Transition =
    Transition(copy(lastTransferMonotonicMs = clock.monotonicMs), outbox.map(::createTransferEffect))

internal fun WatchState.resendOutboxIfDue(clock: ClockReading): Transition {
    val isDue = clock.monotonicMs - lastTransferMonotonicMs >= RESEND_INTERVAL_MS
    return if (isPhoneReachable && isDue) resendOutbox(clock) else Transition(this)
}

/** Sends [message] if the phone is reachable, and otherwise drops it. */
internal fun WatchState.sendLiveMessage(message: LiveMessage): Transition {
    if (!isPhoneReachable) return Transition(this)
    return Transition(this, listOf(WatchEffect.SendMessage(encodeWatchMessage(message))))
}

private fun createTransferEffect(entry: OutboxEntry) = WatchEffect.TransferMessage(entry.messageId, entry.text)
