package app.hapjang.core

import app.hapjang.core.motion.MotionSample
import app.hapjang.core.motion.normalizeSample

/**
 * Feeds raw [samples] to [processSample] and reduces each event that it gives with [handleEvent].
 * [processSample] updates its recogniser in place, so callers pass that of a copy to keep the reducer pure.
 */
internal fun <Event : Any> WatchState.processMotionBatch(
    samples: List<MotionSample>,
    processSample: (MotionSample) -> Event?,
    handleEvent: (WatchState, Event) -> Transition,
): Transition = samples
    .mapNotNull { processSample(normalizeSample(it, orientation)) }
    .fold(Transition(this)) { transition, event -> transition.chain { handleEvent(it, event) } }
