import { selectLocale } from "../../../src/core/i18n/selectLocale";

test("takes the first supported language of the device", () => {
  expect(selectLocale("system", ["ja-JP", "ko-KR", "en-US"]).languageTag).toBe("ko-KR");
});

test("falls back to English", () => {
  expect(selectLocale("system", ["nl-NL"]).language).toBe("en");
});

test("prefers the user's choice to the device's language", () => {
  expect(selectLocale("ko", ["en-GB"]).language).toBe("ko");
});

test.each([
  ["en-GB", 1],
  ["en-US", 0],
  ["ko-KR", 0],
])("starts the week of %s on day %d", (languageTag, expected) => {
  expect(selectLocale("system", [languageTag]).weekStartsOn).toBe(expected);
});
