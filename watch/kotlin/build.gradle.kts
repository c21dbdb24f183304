import org.gradle.api.tasks.testing.logging.TestExceptionFormat
import org.jetbrains.kotlin.gradle.dsl.JvmTarget

plugins {
    // Must equal kotlinVersion in android/build.gradle.
    kotlin("jvm") version "2.1.20"
    kotlin("plugin.serialization") version "2.1.20"
}

group = "app.hapjang"

java {
    sourceCompatibility = JavaVersion.VERSION_17
    targetCompatibility = JavaVersion.VERSION_17
}

kotlin {
    compilerOptions {
        jvmTarget = JvmTarget.JVM_17
        allWarningsAsErrors = true
    }
}

dependencies {
    // The public events and screens are @Serializable.
    api("org.jetbrains.kotlinx:kotlinx-serialization-json:1.8.1")
    testImplementation(kotlin("test"))
}

tasks.test {
    val fixtureDirectory = layout.projectDirectory.dir("../fixtures")
    inputs.dir(fixtureDirectory)
    systemProperty("fixtureDirectory", fixtureDirectory.asFile.path)
    useJUnitPlatform()
    testLogging { exceptionFormat = TestExceptionFormat.FULL }
}
