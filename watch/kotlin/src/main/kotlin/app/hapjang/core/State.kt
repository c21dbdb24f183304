package app.hapjang.core

import app.hapjang.core.motion.CalibrationState
import app.hapjang.core.motion.DetectorState
import app.hapjang.core.motion.Side
import app.hapjang.core.motion.WatchOrientation

private const val DEFAULT_VOLUME = 80

/** What the watch shows while `bowSession`, `unreviewedSession` and `meditation` are null. */
internal sealed interface Page {
    data object Home : Page

    data object BowSetup : Page

    data class BowSessionSummary(val summary: BowSummary) : Page

    data object CalibrationHold : Page

    data class CalibrationBows(val bowCount: Int) : Page

    data object CalibrationSaved : Page

    data object CalibrationFailed : Page

    data object MeditationSetup : Page

    data class MeditationSummary(val actualSec: Int, val completed: Boolean) : Page
}

internal data class ActiveCalibration(val profileId: String, val recognizer: CalibrationState)

/** The defaults are the initial state. */
internal data class WatchState(
    val target: Int = DEFAULT_BOW_TARGET,
    val plannedMin: Int = DAILY_MEDITATION_GOAL_MIN,
    val volume: Int = DEFAULT_VOLUME,
    val cueRules: List<CueRule> = emptyList(),
    /** At most one for each wrist. */
    val profiles: List<CalibrationProfile> = emptyList(),
    val phoneToday: PhoneToday? = null,
    val dayShares: List<DayShare> = emptyList(),
    val outbox: List<OutboxEntry> = emptyList(),
    val bowSession: BowSessionState? = null,
    /** A session that the idle timeout ended with unanswered prompts, until they are answered. */
    val unreviewedSession: BowSessionState? = null,
    val meditation: MeditationTimer? = null,
    val page: Page = Page.Home,
    val orientation: WatchOrientation = WatchOrientation(wrist = Side.LEFT, crownSide = Side.RIGHT),
    /** Non-null while a bow session reads motion. */
    val detector: DetectorState? = null,
    /** Non-null while a calibration reads motion. */
    val calibration: ActiveCalibration? = null,
    val isConfirmingEnd: Boolean = false,
    val volumeVisibleUntilMonotonicMs: Long = 0,
    val lastStartMonotonicMs: Long = 0,
    /** The `meditationStarted` messages since the phone last reported its playback status. */
    val unansweredStartCount: Int = 0,
    val isPhoneReachable: Boolean = false,
    val lastTransferMonotonicMs: Long = 0,
)
