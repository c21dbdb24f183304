import { type DayOfWeek, getWeekStartByLocale } from "weekstart";

import { type Language, LANGUAGES, type Settings } from "../../models/settings";

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag for dates and numbers: the user's own variant of `language`, if there is one. */
  languageTag: string;
  /** 0 is Sunday. It follows the device's first locale, whatever the app's language is. */
  weekStartsOn: DayOfWeek;
}

function getLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split("-")[0]);
}

export function selectLocale(
  preference: Settings["language"],
  preferredLocales: string[],
): AppLocale {
  const systemLanguage = preferredLocales.map(getLanguage).find(Boolean) ?? "en";
  const language = preference === "system" ? systemLanguage : preference;
  return {
    language,
    languageTag:
      preferredLocales.find((languageTag) => getLanguage(languageTag) === language) ?? language,
    weekStartsOn: getWeekStartByLocale(preferredLocales[0] ?? language),
  };
}
