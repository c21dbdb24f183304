package app.hapjang.core.host

import java.io.File
import java.nio.file.Files
import java.nio.file.StandardCopyOption

/** Keeps the snapshot in [directory]. Each method throws an IOException on failure. */
internal class SnapshotStore(private val directory: File) {
    private val snapshotFile = File(directory, "snapshot.json")

    fun read(): String? = if (snapshotFile.exists()) snapshotFile.readText() else null

    fun save(text: String) = writeAtomically(snapshotFile, text)

    /** The name depends on [text], so that repeated launches keep one copy of the same snapshot. */
    fun quarantine(text: String) = writeAtomically(File(directory, "unreadable-${text.hashCode().toUInt()}.json"), text)

    private fun writeAtomically(file: File, text: String) {
        val temporaryFile = File(directory, "${file.name}.tmp")
        temporaryFile.outputStream().use { stream ->
            stream.write(text.encodeToByteArray())
            stream.fd.sync()
        }
        Files.move(temporaryFile.toPath(), file.toPath(), StandardCopyOption.ATOMIC_MOVE)
    }
}
