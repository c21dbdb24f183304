export const MIN_BOW_TARGET = 1;
export const DEFAULT_BOW_TARGET = 108;
export const MAX_BOW_COUNT = 3000;

export const MIN_MEDITATION_MIN = 1;
export const MAX_MEDITATION_MIN = 60;
export const DAILY_MEDITATION_GOAL_MIN = 15;

export const MAX_CUE_RULE_COUNT = 10;
export const MAX_VOLUME = 100;

export const HEART_RATE_INTERVAL_SEC = 10;
/** Metrics stop after 24 hours, which keeps a session inside one 64 KB watch message. */
export const MAX_METRICS_DURATION_SEC = 24 * 60 * 60;
