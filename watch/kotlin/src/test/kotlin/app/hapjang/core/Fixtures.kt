package app.hapjang.core

import app.hapjang.core.motion.MotionSample
import kotlinx.serialization.ExperimentalSerializationApi
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonArray
import kotlinx.serialization.json.JsonElement
import kotlinx.serialization.json.JsonObject
import kotlinx.serialization.json.JsonPrimitive
import kotlinx.serialization.json.buildJsonObject
import kotlinx.serialization.json.decodeFromJsonElement
import kotlinx.serialization.json.doubleOrNull
import kotlinx.serialization.json.encodeToJsonElement
import kotlinx.serialization.json.jsonPrimitive
import kotlinx.serialization.json.put
import java.io.File

// docs/watch.md describes the format.

private val fixtureDirectory = File(System.getProperty("fixtureDirectory"))

@OptIn(ExperimentalSerializationApi::class)
private val eventJson = Json { decodeEnumsCaseInsensitive = true }
private val viewJson = Json(eventJson) { classDiscriminator = "name" }

@Serializable
internal class FixtureStep(
    val clock: ClockReading,
    val input: JsonObject,
    val effects: JsonArray,
    val view: JsonObject,
) {
    fun toEvent(lastSnapshotText: String?): WatchEvent = when (input.getValue("type").jsonPrimitive.content) {
        "relaunched" -> WatchEvent.Launched(lastSnapshotText)
        "clipPlayed" -> WatchEvent.MotionSampled(watchJson.decodeFromJsonElement<ClipInput>(input).readSamples())
        else -> eventJson.decodeFromJsonElement<WatchEvent>(input)
    }

    fun decodeView(): WatchView = viewJson.decodeFromJsonElement(view)
}

@Serializable
private class ClipInput(val clip: String, val startIndex: Int, val endIndex: Int, val startTimestampMs: Double) {
    fun readSamples(): List<MotionSample> =
        File(fixtureDirectory, "clips/$clip.csv").readLines().drop(1).subList(startIndex, endIndex).map { row ->
            val (timestampMs, x, y, z) = row.split(",").map(String::toDouble)
            MotionSample(startTimestampMs + timestampMs, x, y, z)
        }
}

internal fun listScenarioFiles(): List<File> =
    File(fixtureDirectory, "scenarios").listFiles().orEmpty().filter { it.extension == "json" }.sorted()

internal fun readScenario(file: File): List<FixtureStep> = Json.decodeFromString(file.readText())

internal fun encodeEffect(effect: WatchEffect): JsonObject = buildJsonObject {
    put("type", effect.javaClass.simpleName.replaceFirstChar(Char::lowercase))
    when (effect) {
        is WatchEffect.SaveSnapshot -> Unit
        is WatchEffect.QuarantineSnapshot -> put("text", effect.text)
        is WatchEffect.PlayFeedback -> put("feedback", toCamelCase(effect.feedback.name))
        is WatchEffect.SendMessage -> put("message", Json.parseToJsonElement(effect.text))
        is WatchEffect.TransferMessage -> put("message", Json.parseToJsonElement(effect.text))
        is WatchEffect.UpdateComplication -> put("today", Json.encodeToJsonElement(effect.today))
    }
}

/** Rewrites each number as a Double, because JsonPrimitive compares `35` and `35.0` as text. */
internal fun normalizeNumbers(element: JsonElement): JsonElement = when (element) {
    is JsonObject -> JsonObject(element.mapValues { normalizeNumbers(it.value) })
    is JsonArray -> JsonArray(element.map(::normalizeNumbers))
    is JsonPrimitive -> if (element.isString) element else element.doubleOrNull?.let(::JsonPrimitive) ?: element
}

private fun toCamelCase(constantName: String): String =
    constantName.lowercase().replace(Regex("_(.)")) { it.groupValues[1].uppercase() }
