package app.hapjang.core

import kotlinx.serialization.json.JsonArray
import org.junit.jupiter.api.DynamicTest
import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import java.io.File
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class FixtureTest {
    @TestFactory
    fun `gives the effects and the view of the reference core at every step`(): List<DynamicTest> {
        val scenarioFiles = listScenarioFiles()
        assertTrue(scenarioFiles.isNotEmpty(), "fixtureDirectory has no scenarios")
        return scenarioFiles.map { file -> dynamicTest(file.nameWithoutExtension) { replayScenario(file) } }
    }

    private fun replayScenario(file: File) {
        var state = WatchState()
        var snapshotText: String? = null
        for ((index, step) in readScenario(file).withIndex()) {
            val event = step.toEvent(snapshotText)
            if (event is WatchEvent.Launched) state = WatchState()

            val transition = reduceWatch(state, event, step.clock)

            val label = "${file.name}, step $index"
            val effects = JsonArray(transition.effects.map(::encodeEffect))
            assertEquals(normalizeNumbers(step.effects), normalizeNumbers(effects), "effects of $label")
            assertEquals(step.decodeView(), getWatchView(transition.state, step.clock), "view of $label")
            assertEquals(transition, reduceWatch(state, event, step.clock), "$label mutated the previous state")
            state = transition.state
            transition.effects.filterIsInstance<WatchEffect.SaveSnapshot>().forEach { snapshotText = it.text }
        }
    }
}
