import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse as parseProject } from "@bacons/xcode/json";
import plist from "plist";

export const IOS_DIRECTORY = path.join(__dirname, "../../ios");
export const PROJECT_DIRECTORY = path.join(IOS_DIRECTORY, "Hapjang.xcodeproj");
const GENERATED_DIRECTORY_NAMES = ["Pods", "build"];

export function readText(filePath) {
  return readFileSync(filePath, "utf8");
}

export function readPlist(relativePath) {
  return plist.parse(readText(path.join(IOS_DIRECTORY, relativePath)));
}

export function listFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !GENERATED_DIRECTORY_NAMES.includes(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

const { objects, rootObject } = parseProject(
  readText(path.join(PROJECT_DIRECTORY, "project.pbxproj")),
);
const project = objects[rootObject];
const pathsById = new Map();

/** Returns the files under a group or file reference, except those of the SDK and of CocoaPods. */
function resolvePaths(id, parentDirectory) {
  const { children, path: ownPath = "", sourceTree } = objects[id];
  if (sourceTree !== "<group>" || GENERATED_DIRECTORY_NAMES.includes(ownPath)) {
    return [];
  }
  const resolvedPath = path.join(parentDirectory, ownPath);
  const paths = children?.flatMap((child) => resolvePaths(child, resolvedPath)) ?? [resolvedPath];
  pathsById.set(id, paths);
  return paths;
}

export const referencedPaths = [
  ...resolvePaths(project.mainGroup, IOS_DIRECTORY),
  ...project.packageReferences.map((id) =>
    path.join(IOS_DIRECTORY, objects[id].relativePath, "Package.swift"),
  ),
];

function readTarget(id) {
  const { name, buildPhases, buildConfigurationList } = objects[id];
  const listFileIds = (phaseType) =>
    buildPhases
      .filter((phaseId) => objects[phaseId].isa === phaseType)
      .flatMap((phaseId) => objects[phaseId].files)
      .map((buildFileId) => objects[buildFileId].fileRef);
  const listPaths = (phaseType) =>
    listFileIds(phaseType).flatMap((fileId) => pathsById.get(fileId));

  const { buildSettings } = objects[buildConfigurationList].buildConfigurations
    .map((configurationId) => objects[configurationId])
    .find((configuration) => configuration.name === "Release");
  const sourcePaths = listPaths("PBXSourcesBuildPhase");
  return {
    id,
    name,
    buildSettings,
    sourcePaths,
    sourceText: sourcePaths.map(readText).join("\n"),
    resourcePaths: listPaths("PBXResourcesBuildPhase"),
    embeddedProducts: listFileIds("PBXCopyFilesBuildPhase").map((fileId) => objects[fileId].path),
    infoPlist: readPlist(buildSettings.INFOPLIST_FILE),
    entitlements: readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS),
  };
}

export const targets = project.targets.map(readTarget);
export const phoneTarget = targets.find(({ name }) => name === "Hapjang");
export const watchTarget = targets.find(({ name }) => name === "HapjangWatch");
export const complicationTarget = targets.find(({ name }) => name === "HapjangComplication");
