package app.hapjang.core.host

import java.io.File
import java.nio.file.Files
import java.nio.file.StandardCopyOption

/** Keeps the snapshot in [directory]. Each method throws an IOException on failure. */
internal class SnapshotStore(private val directory: File) {
    private val snapshotFile = File(directory, "snapshot.json")

    fun read(): String? = if (snapshotFile.exists()) snapshotFile.readText() else null

    fun save(text: String) {
        val temporaryFile = File(directory, "snapshot.json.tmp")
        temporaryFile.outputStream().use { stream ->
            stream.write(text.encodeToByteArray())
            stream.fd.sync()
        }
        Files.move(temporaryFile.toPath(), snapshotFile.toPath(), StandardCopyOption.ATOMIC_MOVE)
    }

    /** Renames the file after a hash of its [text]. Unlike a copy, that works with full storage. */
    fun quarantine(text: String) {
        val quarantineFile = File(directory, "unreadable-${text.hashCode().toUInt()}.json")
        Files.move(snapshotFile.toPath(), quarantineFile.toPath(), StandardCopyOption.ATOMIC_MOVE)
    }
}
