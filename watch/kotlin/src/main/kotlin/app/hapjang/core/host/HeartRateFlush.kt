package app.hapjang.core.host

import app.hapjang.core.MAX_BOW_COUNT
import app.hapjang.core.WatchScreen

/** True when the next bow ends the session, after which the core ignores batched heart rate. */
fun isHeartRateFlushDue(screen: WatchScreen): Boolean =
    screen is WatchScreen.BowSession && screen.count == MAX_BOW_COUNT - 1
