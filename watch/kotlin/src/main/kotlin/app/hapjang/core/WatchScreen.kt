package app.hapjang.core

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** The serial names are those of watch/fixtures. */
@Serializable
sealed interface WatchScreen {
    @Serializable
    @SerialName("home")
    data class Home(val todayCount: Int) : WatchScreen

    @Serializable
    @SerialName("bowSetup")
    data class BowSetup(val target: Int, val isCalibrated: Boolean) : WatchScreen

    @Serializable
    @SerialName("bowSession")
    data class BowSession(val status: BowSessionStatus, val count: Int, val target: Int) : WatchScreen

    @Serializable
    @SerialName("promptReview")
    data class PromptReview(val promptCount: Int, val count: Int, val target: Int) : WatchScreen

    @Serializable
    @SerialName("bowSummary")
    data class BowSessionSummary(val summary: BowSummary) : WatchScreen

    @Serializable
    @SerialName("calibrationHold")
    data object CalibrationHold : WatchScreen

    @Serializable
    @SerialName("calibrationBows")
    data class CalibrationBows(val bowCount: Int) : WatchScreen

    @Serializable
    @SerialName("calibrationSaved")
    data object CalibrationSaved : WatchScreen

    @Serializable
    @SerialName("calibrationFailed")
    data object CalibrationFailed : WatchScreen

    @Serializable
    @SerialName("meditationSetup")
    data class MeditationSetup(val plannedMin: Int) : WatchScreen

    /** [volume] is null unless it has just changed or is 0. */
    @Serializable
    @SerialName("meditation")
    data class Meditation(val remainingSec: Int, val isSoundMissing: Boolean, val volume: Int?) : WatchScreen

    @Serializable
    @SerialName("meditationEndConfirmation")
    data class MeditationEndConfirmation(val remainingSec: Int) : WatchScreen

    @Serializable
    @SerialName("meditationSummary")
    data class MeditationSummary(val actualSec: Int, val completed: Boolean) : WatchScreen
}
