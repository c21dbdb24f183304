import type { i18n as I18n } from "i18next";
import { atom } from "jotai/vanilla";

import { createFormatters } from "../core/i18n/createFormatters";
import { selectLocale } from "../core/i18n/selectLocale";
import type { StoredValue } from "../core/storage/storedValue";
import type { Settings } from "../models/settings";
import { createInjectedAtom, createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: settingsStoreAtom, stateAtom: userSettingsAtom } =
  createServiceAtoms<StoredValue<Settings>>("settingsStore");

export const i18nAtom = createInjectedAtom<I18n>("i18n");

export const preferredLocalesAtom = createInjectedAtom<string[]>("preferredLocales");

const languagePreferenceAtom = atom((get) => get(userSettingsAtom).language);

export const localeAtom = atom((get) =>
  selectLocale(get(languagePreferenceAtom), get(preferredLocalesAtom)),
);

export const formattersAtom = atom((get) => createFormatters(get(localeAtom).languageTag));
