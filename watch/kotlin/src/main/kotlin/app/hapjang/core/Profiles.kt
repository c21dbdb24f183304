package app.hapjang.core

import app.hapjang.core.motion.ProfileParameters
import app.hapjang.core.motion.Side
import kotlinx.serialization.Serializable

/** The contract's flat form of [ProfileParameters] with an identity. */
@Serializable
internal data class CalibrationProfile(
    val id: String,
    val createdAt: String,
    val wrist: Side,
    val pitchRange: Double,
    val peakThreshold: Double,
    val palmPitch: Double,
    val maxFloorRoll: Double,
    val minPronation: Double,
    val minSingleDipMs: Double,
    val secondDipTimeoutMs: Double,
) {
    constructor(id: String, createdAt: String, wrist: Side, parameters: ProfileParameters) : this(
        id, createdAt, wrist, parameters.pitchRange, parameters.peakThreshold, parameters.palmPitch,
        parameters.maxFloorRoll, parameters.minPronation, parameters.minSingleDipMs, parameters.secondDipTimeoutMs,
    )

    fun toParameters(): ProfileParameters = ProfileParameters(
        pitchRange,
        peakThreshold,
        palmPitch,
        maxFloorRoll,
        minPronation,
        minSingleDipMs,
        secondDipTimeoutMs,
    )
}

internal val WatchState.activeProfile: CalibrationProfile? get() = profiles.find { it.wrist == orientation.wrist }

/** Makes [profile] the only profile of its wrist. */
internal fun replaceProfile(profiles: List<CalibrationProfile>, profile: CalibrationProfile): List<CalibrationProfile> =
    profiles.filter { it.wrist != profile.wrist } + profile

/**
 * Adopts the phone's profiles. A profile that the phone has never received, as after a reinstall,
 * is kept and queued for it.
 */
internal fun WatchState.mergePhoneProfiles(context: PhoneMessage.ContextUpdated, clock: ClockReading): Transition {
    val unsentProfiles = profiles.filter { it.id !in context.receivedProfileIds }
    var transition = Transition(copy(profiles = unsentProfiles.fold(context.profiles, ::replaceProfile)))
    for (profile in unsentProfiles) {
        if (outbox.none { it.messageId == profile.id }) {
            transition = transition.chain { it.enqueueProfile(profile, clock) }
        }
    }
    return transition
}

internal fun WatchState.enqueueProfile(profile: CalibrationProfile, clock: ClockReading): Transition =
    enqueueMessage(QueuedMessage.ProfileCalibrated(profile.id, profile), clock)
