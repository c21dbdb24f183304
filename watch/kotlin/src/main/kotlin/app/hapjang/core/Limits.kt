package app.hapjang.core

// The values of contracts/src/limits.ts.

internal const val MIN_BOW_TARGET = 1
const val DEFAULT_BOW_TARGET = 108
internal const val MAX_BOW_COUNT = 3000

internal const val MIN_MEDITATION_MIN = 1
const val MAX_MEDITATION_MIN = 60
internal const val DAILY_MEDITATION_GOAL_MIN = 15
internal const val MAX_VOLUME = 100

internal const val HEART_RATE_INTERVAL_SEC = 10
internal const val MAX_METRICS_DURATION_SEC = 24 * 60 * 60
