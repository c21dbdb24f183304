package app.hapjang.core.motion

import kotlin.math.PI
import kotlin.math.asin
import kotlin.math.atan2
import kotlin.math.cos
import kotlin.math.sqrt

private const val DEGREES_PER_RADIAN = 180 / PI

internal data class Vector(val x: Double, val y: Double, val z: Double) {
    /** The forearm's elevation, for a unit vector that points up: positive with the hand raised. */
    val pitchDeg: Double get() = asin(x) * DEGREES_PER_RADIAN

    /** The forearm's rotation, for a vector that points up: 0 is palm down, 90 thumb up and 180 palm up. */
    val rollDeg: Double get() = atan2(-y, z) * DEGREES_PER_RADIAN

    val length: Double get() = sqrt(this dot this)

    infix fun dot(other: Vector): Double = x * other.x + y * other.y + z * other.z

    /** This vector must not be zero. */
    fun toUnitVector(): Vector = length.let { Vector(x / it, y / it, z / it) }

    /** Returns this output of a first-order low-pass filter, advanced by [intervalMs] toward [input]. */
    fun applyLowPass(input: Vector, intervalMs: Double, timeConstantMs: Double): Vector {
        // Approximates 1 - exp(-intervalMs / timeConstantMs) with the same result on every platform.
        val weight = intervalMs / (timeConstantMs + intervalMs / 2)
        return Vector(x + weight * (input.x - x), y + weight * (input.y - y), z + weight * (input.z - z))
    }
}

internal fun computeCosine(angleDeg: Double): Double = cos(angleDeg / DEGREES_PER_RADIAN)
