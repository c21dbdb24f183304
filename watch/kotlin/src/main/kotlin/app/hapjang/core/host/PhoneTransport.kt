package app.hapjang.core.host

interface PhoneTransport {
    /** Sends at once or not at all. */
    fun sendMessage(text: String)

    /** Sends through the platform's durable queue, at most one pending transfer per [messageId]. */
    fun transferMessage(messageId: String, text: String)

    /** Removes an acknowledged message from the durable queue. */
    fun removeTransfer(messageId: String)
}
