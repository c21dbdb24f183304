package app.hapjang.core

private val PRESET_TARGETS = listOf(3, 7, 21, 54, 108)

/** Returns the largest preset below [target], or [target] when none exists. */
internal fun getPreviousPreset(target: Int): Int = PRESET_TARGETS.lastOrNull { it < target } ?: target

/** Returns the smallest preset above [target], or [target] when none exists. */
internal fun getNextPreset(target: Int): Int = PRESET_TARGETS.firstOrNull { it > target } ?: target

internal fun adjustTarget(target: Int, stepCount: Int): Int =
    (target + stepCount).coerceIn(MIN_BOW_TARGET, MAX_BOW_COUNT)
