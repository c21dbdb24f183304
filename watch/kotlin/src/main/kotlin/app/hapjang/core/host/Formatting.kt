package app.hapjang.core.host

import java.util.Locale

/** English and Korean group digits alike: `3,000`. */
fun formatCount(count: Int): String = "%,d".format(Locale.ENGLISH, count)

/** Returns `12:48` up to and including 60 minutes, and `1:02:48` above. */
fun formatDuration(durationSec: Int): String {
    val minutes = durationSec / 60
    val seconds = durationSec % 60
    return if (durationSec <= 3600) {
        "%d:%02d".format(Locale.ENGLISH, minutes, seconds)
    } else {
        "%d:%02d:%02d".format(Locale.ENGLISH, minutes / 60, minutes % 60, seconds)
    }
}
