import { createInstance, type i18n as I18n } from "i18next";

import type { Language } from "../../models/settings";
import { en } from "./locales/en";
import { ko } from "./locales/ko";

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
