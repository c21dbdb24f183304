package app.hapjang.core

import app.hapjang.core.motion.MotionSample
import app.hapjang.core.motion.WatchOrientation
import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** A button that the current screen does not offer is ignored. */
enum class WatchButton { BOW, MEDITATE, MINUS, PLUS, START, CALIBRATE, PAUSE, RESUME, FINISH, YES, NO, DONE, BACK }

/** The serial names are those of watch/fixtures. */
@Serializable
sealed interface WatchEvent {
    /** The first event of a process. [snapshotText] is null on first use. */
    @Serializable
    @SerialName("launched")
    data class Launched(val snapshotText: String?) : WatchEvent

    /** [newId] is a fresh lower-case UUID, used if the press starts a session or a calibration. */
    @Serializable
    @SerialName("buttonPressed")
    data class ButtonPressed(val button: WatchButton, val newId: String) : WatchEvent

    /** [stepCount] is in detents, positive upward. */
    @Serializable
    @SerialName("crownTurned")
    data class CrownTurned(val stepCount: Int) : WatchEvent

    @Serializable
    @SerialName("complicationTapped")
    data object ComplicationTapped : WatchEvent

    /** Raw accelerometer samples, oldest first. */
    @Serializable
    @SerialName("motionSampled")
    data class MotionSampled(val samples: List<MotionSample>) : WatchEvent

    /** [ageMs] is the time since the measurement, which is not 0 for a batched one. */
    @Serializable
    @SerialName("heartRateSampled")
    data class HeartRateSampled(val bpm: Double, val ageMs: Long) : WatchEvent

    @Serializable
    @SerialName("orientationChanged")
    data class OrientationChanged(val orientation: WatchOrientation) : WatchEvent

    @Serializable
    @SerialName("linkChanged")
    data class LinkChanged(val isPhoneReachable: Boolean) : WatchEvent

    @Serializable
    @SerialName("messageReceived")
    data class MessageReceived(val text: String) : WatchEvent

    /** Sent at least once a second while the app runs. */
    @Serializable
    @SerialName("ticked")
    data object Ticked : WatchEvent
}
