package app.hapjang.core.host

import app.hapjang.core.ClockReading
import app.hapjang.core.Feedback
import app.hapjang.core.PhoneMessage
import app.hapjang.core.TodayTotal
import app.hapjang.core.WatchEffect
import app.hapjang.core.WatchEvent
import app.hapjang.core.WatchState
import app.hapjang.core.WatchView
import app.hapjang.core.computeTodayTotal
import app.hapjang.core.decodePhoneMessage
import app.hapjang.core.encodeSnapshot
import app.hapjang.core.getWatchView
import app.hapjang.core.reduceWatch
import app.hapjang.core.toStoredState
import java.io.File
import java.io.IOException

/** What the app shows after an event. */
data class HostOutput(val view: WatchView, val today: TodayTotal, val isSaveFailing: Boolean)

/** Keeps the reducer's state and runs its effects. It is not thread-safe, and it blocks on file access. */
class WatchHost(
    snapshotDirectory: File,
    private val phone: PhoneTransport,
    private val readClock: () -> ClockReading,
    private val playFeedback: (Feedback) -> Unit,
    private val updateComplication: () -> Unit,
) {
    private val snapshotStore = SnapshotStore(snapshotDirectory)
    private var state = WatchState()
    private var isSaveFailing = false

    /** Restores the stored snapshot. It must precede every [dispatch]. */
    fun launch(): HostOutput = dispatch(WatchEvent.Launched(snapshotStore.read()))

    fun dispatch(event: WatchEvent): HostOutput {
        val clock = readClock()
        val transition = reduceWatch(state, event, clock)
        state = transition.state
        transition.effects.forEach(::runEffect)
        if (event is WatchEvent.MessageReceived) removeAcknowledgedTransfer(event.text)
        if (isSaveFailing && event == WatchEvent.Ticked) {
            runEffect(WatchEffect.SaveSnapshot(encodeSnapshot(state.toStoredState(), clock)))
        }
        return HostOutput(getWatchView(state, clock), state.computeTodayTotal(clock), isSaveFailing)
    }

    /** Does not consult the outbox: a transfer outlives its entry if the process ends before the removal. */
    private fun removeAcknowledgedTransfer(messageText: String) {
        val message = decodePhoneMessage(messageText)
        if (message is PhoneMessage.Acknowledged) phone.removeTransfer(message.messageId)
    }

    private fun runEffect(effect: WatchEffect) = when (effect) {
        is WatchEffect.SaveSnapshot -> attemptWrite { snapshotStore.save(effect.text) }
        is WatchEffect.QuarantineSnapshot -> attemptWrite { snapshotStore.quarantine(effect.text) }
        is WatchEffect.PlayFeedback -> playFeedback(effect.feedback)
        is WatchEffect.SendMessage -> phone.sendMessage(effect.text)
        is WatchEffect.TransferMessage -> phone.transferMessage(effect.messageId, effect.text)
        is WatchEffect.UpdateComplication -> updateComplication()
    }

    /** With full storage the session continues in memory, from where it can still reach the phone. */
    private fun attemptWrite(write: () -> Unit) {
        try {
            write()
            isSaveFailing = false
        } catch (_: IOException) {
            isSaveFailing = true
        }
    }
}
