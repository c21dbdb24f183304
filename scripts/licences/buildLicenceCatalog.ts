import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { sortBy, uniqBy } from "es-toolkit/array";

import type { LicenceCatalog, LicenceEntry } from "../../src/models/licences";
import { type InstalledPackage, listShippedPackages } from "./listShippedPackages";

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Only the font files of these packages ship, and those have a licence file of their own. */
const FONT_BY_PACKAGE_NAME: Record<string, { name: string; licencePath: string }> = {
  "@expo-google-fonts/gowun-batang": { name: "Gowun Batang", licencePath: "LICENSE_FONT" },
  "@expo-google-fonts/newsreader": { name: "Newsreader", licencePath: "LICENSE_FONT" },
  pretendard: { name: "Pretendard", licencePath: "dist/LICENSE.txt" },
};

/** Joins hard-wrapped lines and drops ruled lines, so that `text` wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[ \t]*[-=*]{4,}[ \t]*$/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n")
    .trim();
}

function buildEntry({
  name,
  version,
  license,
  homepage,
  directory,
}: InstalledPackage): LicenceEntry {
  if (!license) {
    throw new Error(`${name} ${version} has no "license" field in its package.json`);
  }
  const font = FONT_BY_PACKAGE_NAME[name];
  const licencePaths = font
    ? [font.licencePath]
    : readdirSync(directory).filter((fileName) => LICENCE_FILE_PATTERN.test(fileName));
  const texts = licencePaths.map((licencePath) =>
    readFileSync(path.join(directory, licencePath), "utf8"),
  );
  return {
    name: font?.name ?? name,
    version,
    licenceId: font ? "OFL-1.1" : license,
    text: unwrapParagraphs(texts.join("\n\n")),
    homepageUrl: homepage,
  };
}

export function buildLicenceCatalog(rootDirectory: string): LicenceCatalog {
  const packages = sortBy(
    uniqBy(listShippedPackages(rootDirectory), ({ name }) => name),
    ["name"],
  );
  return {
    fonts: packages.filter(({ name }) => name in FONT_BY_PACKAGE_NAME).map(buildEntry),
    packages: packages.filter(({ name }) => !(name in FONT_BY_PACKAGE_NAME)).map(buildEntry),
  };
}
