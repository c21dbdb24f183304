package app.hapjang.core

import kotlinx.serialization.json.Json

internal val watchJson = Json {
    encodeDefaults = true
    ignoreUnknownKeys = true
}

internal fun encodeWatchMessage(message: WatchMessage): String = watchJson.encodeToString(message)

/** Returns null when [text] is malformed or has an unknown `version` or `type`. */
internal fun decodePhoneMessage(text: String): PhoneMessage? =
    decodeOrNull<PhoneMessage>(text)?.takeIf { it.version == WATCH_PROTOCOL_VERSION }

internal inline fun <reified Value> decodeOrNull(text: String): Value? = try {
    watchJson.decodeFromString<Value>(text)
} catch (_: IllegalArgumentException) {
    // Either a SerializationException or a failed `require` in a constructor.
    null
}
