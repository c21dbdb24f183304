package app.hapjang.core

import kotlinx.serialization.Serializable

private const val SNAPSHOT_VERSION = 1

/** The part of [WatchState] that survives a crash or a reboot. */
@Serializable
internal data class StoredState(
    val target: Int,
    val plannedMin: Int,
    val volume: Int,
    val cueRules: List<CueRule>,
    val profiles: List<CalibrationProfile>,
    val phoneToday: PhoneToday?,
    val dayShares: List<DayShare>,
    val outbox: List<OutboxEntry>,
    val bowSession: BowSessionState?,
    val unreviewedSession: BowSessionState?,
    val meditation: MeditationTimer?,
)

@Serializable
internal data class Snapshot(val version: Int, val savedAt: ClockReading, val state: StoredState)

internal fun encodeSnapshot(state: StoredState, savedAt: ClockReading): String =
    watchJson.encodeToString(Snapshot(SNAPSHOT_VERSION, savedAt, state))

/** Returns null when [text] is malformed or has another `version`. */
internal fun decodeSnapshot(text: String): Snapshot? =
    decodeOrNull<Snapshot>(text)?.takeIf { it.version == SNAPSHOT_VERSION }

internal fun WatchState.toStoredState(): StoredState = StoredState(
    target = target,
    plannedMin = plannedMin,
    volume = volume,
    cueRules = cueRules,
    profiles = profiles,
    phoneToday = phoneToday,
    dayShares = dayShares,
    outbox = outbox,
    bowSession = bowSession,
    unreviewedSession = unreviewedSession,
    meditation = meditation,
)
