// Builds the release bundle of each platform, compiles it with Hermes, and runs codegen.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

const HERMES_DIRECTORY = process.platform === "darwin" ? "osx-bin" : "linux64-bin";
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

function runCommand(command: string, commandArguments: string[]) {
  execFileSync(command, commandArguments, { stdio: "inherit" });
}

function assertNoDevSources(sourceMapPath: string) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  const devSources = sources.filter((source) =>
    path.relative(".", source).startsWith(`dev${path.sep}`),
  );
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists files from dev/: ${devSources.join(", ")}`);
  }
}

for (const platform of ["ios", "android"]) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, { recursive: true });
  runCommand("react-native", [
    "bundle",
    "--entry-file=index.js",
    `--platform=${platform}`,
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevSources(`${bundlePath}.map`);
  runCommand(HERMES_COMPILER_PATH, [
    "-O",
    "-w",
    "-emit-binary",
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  runCommand("react-native", [
    "codegen",
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}/codegen`,
  ]);
}
