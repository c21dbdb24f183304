package app.hapjang.core

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

// The schemas of contracts/src/watchMessages.ts.

internal const val WATCH_PROTOCOL_VERSION = 1

@Serializable
internal sealed class WatchMessage {
    val version: Int = WATCH_PROTOCOL_VERSION
}

/** Resent until the phone acknowledges [messageId]. */
@Serializable
internal sealed class QueuedMessage : WatchMessage() {
    abstract val messageId: String

    @Serializable
    @SerialName("bowSessionFinished")
    data class BowSessionFinished(
        override val messageId: String,
        val session: BowRecord,
        val heartRateSeries: List<Int>,
        val bowsPerMinute: List<Int>,
        val isAmendment: Boolean,
    ) : QueuedMessage()

    @Serializable
    @SerialName("meditationFinished")
    data class MeditationFinished(override val messageId: String, val session: MeditationRecord) : QueuedMessage()

    @Serializable
    @SerialName("profileCalibrated")
    data class ProfileCalibrated(override val messageId: String, val profile: CalibrationProfile) : QueuedMessage()
}

/** Dropped when the link is down. */
@Serializable
internal sealed class LiveMessage : WatchMessage() {
    @Serializable
    @SerialName("contextRequested")
    class ContextRequested : LiveMessage() // An object would be serialised without `version`.

    @Serializable
    @SerialName("bowingStatusChanged")
    data class BowingStatusChanged(val isBowing: Boolean) : LiveMessage()

    @Serializable
    @SerialName("meditationStarted")
    data class MeditationStarted(
        val sessionId: String,
        val plannedMin: Int,
        val remainingSec: Int,
        val volume: Int,
        val isRepeat: Boolean,
        val wasPlaying: Boolean,
    ) : LiveMessage()

    @Serializable
    @SerialName("meditationVolumeChanged")
    data class MeditationVolumeChanged(val sessionId: String, val volume: Int) : LiveMessage()

    @Serializable
    @SerialName("meditationEndedEarly")
    data class MeditationEndedEarly(val sessionId: String) : LiveMessage()
}

@Serializable
internal sealed interface PhoneMessage {
    val version: Int

    @Serializable
    @SerialName("acknowledged")
    data class Acknowledged(override val version: Int, val messageId: String) : PhoneMessage

    @Serializable
    @SerialName("contextUpdated")
    data class ContextUpdated(
        override val version: Int,
        val cueRules: List<CueRule>,
        val profiles: List<CalibrationProfile>,
        val receivedProfileIds: List<String>,
        val today: PhoneToday,
    ) : PhoneMessage

    @Serializable
    @SerialName("playbackStatusChanged")
    data class PlaybackStatusChanged(override val version: Int, val sessionId: String, val isPlaying: Boolean) :
        PhoneMessage
}

@Serializable
internal data class BowRecord(
    val id: String,
    val startedAt: String,
    val endedAt: String,
    val durationSec: Int,
    val target: Int,
    val count: Int,
    val corrections: Int,
    val calibrationId: String?,
)

@Serializable
internal data class MeditationRecord(
    val id: String,
    val startedAt: String,
    val plannedMin: Int,
    val actualSec: Int,
    val completed: Boolean,
)
