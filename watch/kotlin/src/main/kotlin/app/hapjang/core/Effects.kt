package app.hapjang.core

/** Each value has a haptic of its own; [BELL_CUE] also plays the bell. */
enum class Feedback {
    PALMS_CONFIRMED,
    TAP,
    VIBRATION_CUE,
    BELL_CUE,
    TARGET_REACHED,
    LIMIT_REACHED,
    PROMPT,
    CALIBRATION_SAVED,
    CALIBRATION_FAILED,
    MEDITATION_ENDED,
}

internal sealed interface WatchEffect {
    /** Replaces the stored snapshot atomically, before any later effect runs. */
    data class SaveSnapshot(val text: String) : WatchEffect

    /** Stores an unreadable snapshot under another name, so that the next save cannot destroy it. */
    data class QuarantineSnapshot(val text: String) : WatchEffect

    data class PlayFeedback(val feedback: Feedback) : WatchEffect

    data class SendMessage(val text: String) : WatchEffect

    data class TransferMessage(val messageId: String, val text: String) : WatchEffect

    data class UpdateComplication(val today: TodayTotal) : WatchEffect
}

internal data class Transition(val state: WatchState, val effects: List<WatchEffect> = emptyList()) {
    /** Applies [reduceNext] to [state] and concatenates the effects of both transitions. */
    fun chain(reduceNext: (WatchState) -> Transition): Transition {
        val next = reduceNext(state)
        return Transition(next.state, effects + next.effects)
    }
}

internal fun WatchState.playFeedback(feedback: Feedback): Transition =
    Transition(this, listOf(WatchEffect.PlayFeedback(feedback)))
