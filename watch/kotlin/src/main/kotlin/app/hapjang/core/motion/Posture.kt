package app.hapjang.core.motion

import kotlin.math.abs
import kotlin.math.sqrt

private const val GRAVITY_TIME_CONSTANT_MS = 120.0

/** Below this the wrist is close to free fall, and the direction of gravity is unknown. */
private const val MIN_GRAVITY_G = 0.5

/** Beyond the range of any watch accelerometer. */
private const val MAX_ACCELERATION_G = 256.0

/** One sample represents at most this long, so missing samples are never taken as evidence. */
private const val MAX_INTERVAL_MS = 100.0
private const val MIN_GAP_MS = 1000.0

/** A timestamp further in the past than this comes from a restarted clock. */
private const val MAX_REDELIVERY_AGE_MS = 30_000.0

/** Samples are filtered at the sensor's rate and analysed at about 25 Hz, which saves battery. */
private const val MIN_FRAME_MS = 35.0

/** The forearm's orientation in the latest frame. */
internal data class Posture(
    /** The latest accepted sample's timestamp. */
    var timestampMs: Double = Double.NEGATIVE_INFINITY,
    /** Low-passed acceleration. */
    var gravity: Vector = Vector(0.0, 0.0, 1.0),
    /** Time filtered since the latest frame. */
    var pendingMs: Double = 0.0,
    /** The time that the frame represents. */
    var intervalMs: Double = 0.0,
    var followsGap: Boolean = false,
    /** Unit vector that points away from the ground. */
    var up: Vector = Vector(0.0, 0.0, 1.0),
    /** Acceleration perpendicular to [up]. Kneeling and standing add little to it. */
    var shakeG: Double = 0.0,
) {
    /** Returns whether [sample] completes a frame. Skips a non-finite, zero, repeated or late one. */
    fun update(sample: MotionSample): Boolean {
        val acceleration = sample.acceleration
        val squaredLength = acceleration dot acceleration
        val isInRange = squaredLength > 0 && squaredLength < MAX_ACCELERATION_G * MAX_ACCELERATION_G
        val elapsedMs = sample.timestampMs - timestampMs
        val isRedelivered = elapsedMs in -MAX_REDELIVERY_AGE_MS..0.0
        if (!isInRange || !sample.timestampMs.isFinite() || isRedelivered) return false

        timestampMs = sample.timestampMs
        followsGap = abs(elapsedMs) >= MIN_GAP_MS
        if (followsGap) {
            gravity = acceleration
        } else {
            val sampleIntervalMs = minOf(elapsedMs, MAX_INTERVAL_MS)
            gravity = gravity.applyLowPass(acceleration, sampleIntervalMs, GRAVITY_TIME_CONSTANT_MS)
            pendingMs += sampleIntervalMs
            if (pendingMs < MIN_FRAME_MS) return false
        }

        intervalMs = pendingMs
        pendingMs = 0.0
        if ((gravity dot gravity) >= MIN_GRAVITY_G * MIN_GRAVITY_G) up = gravity.toUnitVector()
        val verticalG = acceleration dot up
        shakeG = sqrt(maxOf(0.0, squaredLength - verticalG * verticalG))
        return true
    }
}
