import { difference } from "es-toolkit";

import { findCaptures } from "../support/findCaptures";
import { APP_MODULES, listClassNames, readManifest, readProjectFile } from "./androidProject";

const dataLayerSource = readProjectFile(
  "android/common/src/main/kotlin/app/hapjang/common/DataLayer.kt",
);

function listDeclaredClasses(moduleName: string): string[] {
  const [namespace] = findCaptures(
    readProjectFile(`android/${moduleName}/build.gradle`),
    /namespace = "(.+)"/g,
  );
  return findCaptures(
    readManifest(moduleName),
    /(?:<(?:application|activity|service|receiver)\s+android:name|android:targetActivity)="(.+?)"/g,
  ).map((relativeName) => namespace + relativeName);
}

describe.each(APP_MODULES)("the %s manifest", (moduleName) => {
  test("names exactly the module's application, activities, services and receivers", () => {
    const components = listClassNames(moduleName).filter((name) =>
      /(Application|Activity|Service|Receiver)$/.test(name),
    );

    expect(components).not.toEqual([]);
    expect(new Set(listDeclaredClasses(moduleName))).toEqual(new Set(components));
  });

  test("filters on the Data Layer paths that the code uses", () => {
    const filterPaths = findCaptures(readManifest(moduleName), /android:path(?:Prefix)?="(.+?)"/g);

    expect(filterPaths).toHaveLength(2);
    expect(difference(filterPaths, findCaptures(dataLayerSource, /_PATH\w* = "(.+)"/g))).toEqual(
      [],
    );
  });

  test("excludes storage from backup and device transfer", () => {
    expect(readManifest(moduleName)).toMatch(
      /allowBackup="false"\s+android:dataExtractionRules="@xml\/data_extraction_rules"/,
    );
  });
});

test.each([
  ["app", "PHONE_CAPABILITY"],
  ["wear", "WATCH_CAPABILITY"],
])("the %s module advertises %s", (moduleName, constantName) => {
  const resources = readProjectFile(`android/${moduleName}/src/main/res/values/wear.xml`);
  const [capability] = findCaptures(resources, /<item>(.+)<\/item>/g);

  expect(dataLayerSource).toContain(`${constantName} = "${capability}"`);
});
