package app.hapjang.core.host

import app.hapjang.core.Feedback

/**
 * Returns alternating off and on durations, starting with off. The patterns differ in rhythm,
 * because some watches cannot vary the amplitude.
 */
fun getVibrationTimingsMs(feedback: Feedback): LongArray = when (feedback) {
    Feedback.TAP -> longArrayOf(0, 50)
    Feedback.PALMS_CONFIRMED -> longArrayOf(0, 50, 90, 50)
    Feedback.PROMPT -> longArrayOf(0, 40, 70, 40, 70, 40, 70, 40)
    Feedback.VIBRATION_CUE -> longArrayOf(0, 220, 140, 220)
    Feedback.BELL_CUE -> longArrayOf(0, 320)
    Feedback.TARGET_REACHED -> longArrayOf(0, 450, 180, 450, 180, 800)
    Feedback.LIMIT_REACHED -> longArrayOf(0, 1400)
    Feedback.CALIBRATION_SAVED -> longArrayOf(0, 60, 90, 60, 90, 320)
    Feedback.CALIBRATION_FAILED -> longArrayOf(0, 400, 120, 70)
    Feedback.MEDITATION_ENDED -> longArrayOf(0, 350, 900, 350, 900, 350)
}
