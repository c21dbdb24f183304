package app.hapjang.core.motion

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable

/** Acceleration in g with gravity included. A watch lying face up reads z = +1. */
@Serializable
data class MotionSample(val timestampMs: Double, val x: Double, val y: Double, val z: Double) {
    internal val acceleration: Vector get() = Vector(x, y, z)
}

@Serializable
enum class Side {
    @SerialName("left")
    LEFT,

    @SerialName("right")
    RIGHT,
}

@Serializable
data class WatchOrientation(val wrist: Side, val crownSide: Side)

/**
 * Converts [sample] to the frame of a left wrist with the crown on the right: +x points to the hand,
 * +y to the little finger and +z out of the watch face.
 */
internal fun normalizeSample(sample: MotionSample, orientation: WatchOrientation): MotionSample {
    val wristSign = if (orientation.wrist == Side.LEFT) 1 else -1
    val crownSign = if (orientation.crownSide == Side.RIGHT) 1 else -1
    return sample.copy(x = sample.x * wristSign * crownSign, y = sample.y * crownSign)
}
