import { existsSync, readFileSync, realpathSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { z } from "zod";

/** Packages that runtime libraries depend on, but that only run during a build. */
const BUILD_TOOL_PATTERNS = [
  /^@(jest|jridgewell|types)\//,
  /^@babel\/(?!runtime$)/,
  /^babel-plugin-/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|convert-source-map|find-up|metro-source-map|plist|tinyglobby|yargs)$/,
];

const manifestSchema = z.object({
  name: z.string(),
  version: z.string().default(""),
  private: z.boolean().default(false),
  license: z.string().optional(),
  homepage: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export type InstalledPackage = z.infer<typeof manifestSchema> & { directory: string };

function readPackage(directory: string): InstalledPackage {
  const manifestText = readFileSync(path.join(directory, "package.json"), "utf8");
  return { ...manifestSchema.parse(JSON.parse(manifestText)), directory };
}

/** `require.resolve` cannot be used, because a package's `exports` may hide its manifest. */
function findDependencyDirectory(name: string, parentDirectory: string): string {
  const directory = createRequire(path.join(parentDirectory, "package.json"))
    .resolve.paths(`${name}/package.json`)
    ?.map((searchPath) => path.join(searchPath, name))
    .find((candidate) => existsSync(candidate));
  if (!directory) {
    throw new Error(`dependency ${name} of ${parentDirectory} is not installed`);
  }
  return realpathSync(directory);
}

/** Lists the third-party production dependencies of `rootDirectory`, direct ones first. */
export function listShippedPackages(rootDirectory: string): InstalledPackage[] {
  const directories = new Set([path.resolve(rootDirectory)]);
  const packages: InstalledPackage[] = [];
  // The loop also visits the directories that it adds.
  for (const directory of directories) {
    const installedPackage = readPackage(directory);
    packages.push(installedPackage);
    Object.keys(installedPackage.dependencies)
      .filter((name) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name)))
      .forEach((name) => directories.add(findDependencyDirectory(name, directory)));
  }
  return packages.filter((installedPackage) => !installedPackage.private);
}
