package app.hapjang.core

import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertIs
import kotlin.test.assertNull

class MessageCodecTest {
    private fun createContextText(bowInterval: Int) = """
        {"version":1,"type":"contextUpdated","profiles":[],"receivedProfileIds":[],
         "cueRules":[{"id":"a","bowInterval":$bowInterval,"kind":"bell","enabled":true}],
         "today":{"date":"2027-03-10","bowCount":0,"target":108,"sessionIds":[]}}
    """

    @Test
    fun `accepts a cue rule with an interval of 1`() {
        assertIs<PhoneMessage.ContextUpdated>(decodePhoneMessage(createContextText(bowInterval = 1)))
    }

    @Test
    fun `rejects a cue rule with an interval of 0`() {
        assertNull(decodePhoneMessage(createContextText(bowInterval = 0)))
    }

    @Test
    fun `rejects JSON that is not a message`() {
        val texts = listOf("", "null", "[]", "1", "{}", """{"type":{}}""", """{"type":null}""")

        assertEquals(emptyList(), texts.mapNotNull(::decodePhoneMessage))
    }
}
