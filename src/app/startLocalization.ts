import { isEqual } from "es-toolkit/predicate";

import { i18nAtom, localeAtom, preferredLocalesAtom } from "../atoms/preferenceAtoms";
import type { AppStore } from "../atoms/serviceAtoms";
import { combineSubscriptions } from "../core/emitter";
import { createI18n } from "../core/i18n/createI18n";
import type { DeviceServices } from "../core/platform/DeviceServices";

/** Keeps the app's language in step with the user's setting and the device's locales. */
export function startLocalization(
  store: AppStore,
  { getPreferredLocales, isForeground }: DeviceServices,
) {
  store.set(preferredLocalesAtom, getPreferredLocales());
  const i18n = createI18n(store.get(localeAtom).language);
  store.set(i18nAtom, i18n);

  /** Android keeps the process alive when the system language changes. */
  function refreshPreferredLocales() {
    const locales = getPreferredLocales();
    if (!isEqual(locales, store.get(preferredLocalesAtom))) {
      store.set(preferredLocalesAtom, locales);
    }
  }

  return {
    i18n,
    stop: combineSubscriptions(
      isForeground.subscribe(refreshPreferredLocales),
      store.sub(localeAtom, () => i18n.changeLanguage(store.get(localeAtom).language)),
    ),
  };
}
