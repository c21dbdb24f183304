import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { findCaptures } from "../support/findCaptures";

export const ROOT_DIRECTORY = path.join(__dirname, "../..");
export const APP_MODULES = ["app", "wear"];

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), "utf8");
}

export function readManifest(moduleName: string): string {
  return readProjectFile(`android/${moduleName}/src/main/AndroidManifest.xml`);
}

export function readSourceFiles(moduleName: string, extension: string) {
  const sourceDirectory = `android/${moduleName}/src/main`;
  return readdirSync(path.join(ROOT_DIRECTORY, sourceDirectory), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((file) => file.endsWith(extension))
    .map((file) => ({ file, text: readProjectFile(`${sourceDirectory}/${file}`) }));
}

export function listClassNames(moduleName: string): string[] {
  return readSourceFiles(moduleName, ".kt").flatMap(({ text }) => {
    const [packageName] = findCaptures(text, /^package (\S+)/gm);
    return findCaptures(text, /^class (\w+)/gm).map((name) => `${packageName}.${name}`);
  });
}

/** Returns the base names that the `copyFonts` task produces. Like Gradle, it skips a missing source. */
export function listCopiedFonts(moduleName: string): string[] {
  const buildScript = readProjectFile(`android/${moduleName}/build.gradle`);
  const renames = [...buildScript.matchAll(/rename\("(.+)", "(.+)"\)/g)];
  return findCaptures(buildScript, /from\("\$nodeModules\/(.+)"\)/g)
    .filter((file) => existsSync(path.join(ROOT_DIRECTORY, "node_modules", file)))
    .map((file) => path.parse(file).name)
    .map((name) => renames.find(([, sourceName]) => sourceName === name)?.[2] ?? name);
}

/** Returns each resource of the default configuration as `type/name`. */
export function listResources(moduleName: string): string[] {
  const xmlResources = readSourceFiles(moduleName, ".xml").flatMap(({ file, text }) => {
    const directoryName = path.basename(path.dirname(file));
    if (directoryName === "values") {
      return findCaptures(text, /<(?:string-)?(array|color|plurals|string|style) name="([\w.]+)"/g);
    }
    const type = directoryName.replace("-anydpi", "");
    return [`${type}/${path.parse(file).name}`, ...findCaptures(text, /@\+(id)\/(\w+)/g)];
  });
  return [...xmlResources, ...listCopiedFonts(moduleName).map((name) => `font/${name}`)];
}
