import { flattenObject, uniq } from "es-toolkit";

import { en } from "../../../src/core/i18n/locales/en";
import { ko } from "../../../src/core/i18n/locales/ko";

/** Korean has one plural form, so the plural suffixes are left out. */
function listKeys(translations) {
  return uniq(
    Object.keys(flattenObject(translations)).map((key) => key.replace(/_(one|other)$/, "")),
  ).sort();
}

test("English and Korean have the same translation keys", () => {
  expect(listKeys(ko)).toEqual(listKeys(en));
});

test("no translation is empty", () => {
  expect(Object.values(flattenObject({ en, ko }))).not.toContain("");
});
