import { difference, uniq } from "es-toolkit";

import { findCaptures } from "../support/findCaptures";
import { APP_MODULES, listResources, readProjectFile, readSourceFiles } from "./androidProject";

function findReferences(moduleName: string, extension: string, pattern: RegExp): string[] {
  return readSourceFiles(moduleName, extension).flatMap(({ text }) => findCaptures(text, pattern));
}

function expectAllDefined(references: string[], resources: string[]) {
  expect(references).not.toEqual([]);
  expect(difference(references, resources)).toEqual([]);
}

function readPlaceholdersByName(moduleName: string, valuesDirectory: string) {
  const text = readProjectFile(`android/${moduleName}/src/main/res/${valuesDirectory}/strings.xml`);
  const entries = [...text.matchAll(/<(string|plurals) name="(\w+)">(.+?)<\/\1>/gs)];
  return Object.fromEntries(
    entries.map(([, , name, body]) => [name, uniq(findCaptures(body, /(%\d\$\w)/g)).sort()]),
  );
}

describe.each(APP_MODULES)("the %s module", (moduleName) => {
  test("defines every resource that its manifest and other XML name", () => {
    // AppCompat defines the names that start with abc_.
    const pattern = /@(\w+)\/(?!abc_)([\w.]+)/g;
    const references = [moduleName, "common"].flatMap((name) =>
      findReferences(name, ".xml", pattern),
    );

    expectAllDefined(references, [moduleName, "common"].flatMap(listResources));
  });

  test("defines every resource that its Kotlin names", () => {
    const references = findReferences(moduleName, ".kt", /\bR\.(\w+)\.(\w+)/g);
    const fieldNames = listResources(moduleName).map((name) => name.replaceAll(".", "_"));

    expectAllDefined(references, fieldNames);
  });

  test("names only existing resources of the common module", () => {
    const references = findReferences(moduleName, ".kt", /\bCommonR\.(\w+)\.(\w+)/g);

    expectAllDefined(references, listResources("common"));
  });
});

test.each([...APP_MODULES, "common"])(
  "every string of the %s module has English and Korean with the same placeholders",
  (moduleName) => {
    const english = readPlaceholdersByName(moduleName, "values");

    expect(english).not.toEqual({});
    expect(readPlaceholdersByName(moduleName, "values-ko")).toEqual(english);
  },
);
