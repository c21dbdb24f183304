import { mapValues, pickBy } from "es-toolkit";

import { findCaptures } from "../support/findCaptures";
import { complicationTarget, readText, targets, watchTarget } from "./xcodeProject";

/** Throws on a line that is not an entry, since Xcode would reject the file. */
function readStrings(target, language, tableName) {
  const suffix = `${language}.lproj/${tableName}.strings`;
  const lines = readText(target.resourcePaths.find((file) => file.endsWith(suffix))).split("\n");
  return Object.fromEntries(
    lines.filter(Boolean).map((line) => line.match(/^"([^"]+)" = "([^"]+)";$/).slice(1)),
  );
}

/** SwiftUI looks up an interpolated string under a key with `%@` in its place. */
function listUsedKeys(sourceText) {
  return findCaptures(sourceText, /\b(?:Text\(|Label\(|localized:)\s*"([^"]+)"/g).map((literal) =>
    literal.replaceAll(/\\\(\w+\)/g, "%@"),
  );
}

function countPlaceholders(text) {
  return findCaptures(text, /(%(?:\d\$)?@)/g).length;
}

describe.each([watchTarget, complicationTarget])("Localizable.strings of $name", (target) => {
  test.each(["en", "ko"])("has exactly the keys that the code uses, in %s", (language) => {
    const strings = readStrings(target, language, "Localizable");

    expect(new Set(Object.keys(strings))).toEqual(new Set(listUsedKeys(target.sourceText)));
  });

  test.each(["en", "ko"])("keeps the placeholders of each key, in %s", (language) => {
    const strings = readStrings(target, language, "Localizable");

    expect(mapValues(strings, countPlaceholders)).toEqual(
      mapValues(strings, (_, key) => countPlaceholders(key)),
    );
  });
});

describe.each(targets)("InfoPlist.strings of $name", (target) => {
  const visibleTexts = pickBy(target.infoPlist, (_, key) =>
    /DisplayName|UsageDescription/.test(key),
  );

  test("repeats the visible texts of Info.plist in English", () => {
    expect(readStrings(target, "en", "InfoPlist")).toEqual(visibleTexts);
  });

  test("has each of them in Korean", () => {
    expect(readStrings(target, "ko", "InfoPlist")).toEqual(
      mapValues(visibleTexts, () => expect.stringMatching(/[가-힣]/)),
    );
  });
});
