package app.hapjang.core

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

@Serializable
internal enum class CueKind {
    @SerialName("vibrate")
    VIBRATE,

    @SerialName("bell")
    BELL,
}

@Serializable
internal data class CueRule(val id: String, val bowInterval: Int, val kind: CueKind, val enabled: Boolean) {
    init {
        require(bowInterval in 1..MAX_BOW_COUNT) { "bowInterval must be in 1..$MAX_BOW_COUNT, but is $bowInterval" }
    }

    fun isDue(previousCount: Int, nextCount: Int): Boolean =
        enabled && nextCount / bowInterval > previousCount / bowInterval
}

/** Returns the highest-priority feedback for the bows added between [previous] and [next]. */
internal fun selectBowFeedback(previous: BowSessionState, next: BowSessionState, cueRules: List<CueRule>): Feedback {
    val dueRules = cueRules.filter { it.isDue(previous.count, next.count) }
    return when {
        next.hasReachedTarget && !previous.hasReachedTarget -> Feedback.TARGET_REACHED
        next.count == MAX_BOW_COUNT -> Feedback.LIMIT_REACHED
        dueRules.any { it.kind == CueKind.BELL } -> Feedback.BELL_CUE
        dueRules.isNotEmpty() -> Feedback.VIBRATION_CUE
        else -> Feedback.TAP
    }
}
