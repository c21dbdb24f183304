package app.hapjang.core.host

import app.hapjang.core.BowSessionStatus
import app.hapjang.core.ClockReading
import app.hapjang.core.Feedback
import app.hapjang.core.WatchButton
import app.hapjang.core.WatchButton.BOW
import app.hapjang.core.WatchButton.FINISH
import app.hapjang.core.WatchButton.PAUSE
import app.hapjang.core.WatchButton.PLUS
import app.hapjang.core.WatchButton.START
import app.hapjang.core.WatchEvent
import app.hapjang.core.WatchScreen
import org.junit.jupiter.api.io.TempDir
import java.io.File
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertTrue

private const val SESSION_ID = "00000000-0000-4000-8000-000000000001"
private const val ACKNOWLEDGEMENT_TEXT = """{"version":1,"type":"acknowledged","messageId":"$SESSION_ID"}"""
private val CLOCK = ClockReading(epochMs = 1_804_622_400_000, monotonicMs = 900_000, utcOffsetMin = 540)
private val RECOVERED_SCREEN = WatchScreen.BowSession(BowSessionStatus.RECOVERED, count = 1, target = 108)

private class FakePhoneTransport : PhoneTransport {
    val pendingIds = mutableSetOf<String>()

    override fun sendMessage(text: String) = Unit

    override fun transferMessage(messageId: String, text: String) {
        pendingIds += messageId
    }

    override fun removeTransfer(messageId: String) {
        pendingIds -= messageId
    }
}

class WatchHostTest {
    @TempDir
    lateinit var directory: File

    private val missingDirectory get() = File(directory, "missing")
    private val phone = FakePhoneTransport()

    private fun createHost(snapshotDirectory: File = directory, playFeedback: (Feedback) -> Unit = {}) =
        WatchHost(snapshotDirectory, phone, readClock = { CLOCK }, playFeedback, updateComplication = {})

    private fun WatchHost.launchAndPress(vararg buttons: WatchButton): HostOutput {
        launch()
        return buttons.map { dispatch(WatchEvent.ButtonPressed(it, SESSION_ID)) }.last()
    }

    @Test
    fun `stores a bow before it plays the tap`() {
        var screenAfterCrash: WatchScreen? = null
        val host = createHost(playFeedback = { screenAfterCrash = createHost().launch().view.screen })

        host.launchAndPress(BOW, START, PLUS)

        assertEquals(RECOVERED_SCREEN, screenAfterCrash)
    }

    @Test
    fun `transfers an unacknowledged session again after a relaunch`() {
        createHost().launchAndPress(BOW, START, PLUS, PAUSE, FINISH)
        phone.pendingIds.clear()

        createHost().launch()

        assertEquals(setOf(SESSION_ID), phone.pendingIds)
    }

    @Test
    fun `removes the transfer of an acknowledged session`() {
        val host = createHost()
        host.launchAndPress(BOW, START, PLUS, PAUSE, FINISH)

        host.dispatch(WatchEvent.MessageReceived(ACKNOWLEDGEMENT_TEXT))

        assertEquals(emptySet(), phone.pendingIds)
    }

    @Test
    fun `removes an acknowledged transfer that is no longer in the outbox`() {
        phone.pendingIds += SESSION_ID
        val host = createHost()
        host.launch()

        host.dispatch(WatchEvent.MessageReceived(ACKNOWLEDGEMENT_TEXT))

        assertEquals(emptySet(), phone.pendingIds)
    }

    @Test
    fun `keeps an unreadable snapshot after the next save`() {
        File(directory, "snapshot.json").writeText("{truncated")

        createHost().launchAndPress(BOW, START)

        assertContains(directory.listFiles().orEmpty().map { it.readText() }, "{truncated")
    }

    @Test
    fun `reports a failing save`() {
        val output = createHost(missingDirectory).launchAndPress(BOW, START)

        assertTrue(output.isSaveFailing)
    }

    @Test
    fun `transfers a session that it cannot save`() {
        createHost(missingDirectory).launchAndPress(BOW, START, PLUS, PAUSE, FINISH)

        assertEquals(setOf(SESSION_ID), phone.pendingIds)
    }

    @Test
    fun `retries a failed save at the next tick`() {
        val host = createHost(missingDirectory)
        host.launchAndPress(BOW, START, PLUS)
        missingDirectory.mkdir()

        host.dispatch(WatchEvent.Ticked)

        assertEquals(RECOVERED_SCREEN, createHost(missingDirectory).launch().view.screen)
    }
}
