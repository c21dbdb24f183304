import type { LocalDate } from "@hapjang/contracts/primitives";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { localeAtom } from "../../../atoms/preferenceAtoms";
import { getVerse } from "../services/verseSchedule";

/** Returns the bundled verse of `date` in the app's language. */
export function useVerse(date: LocalDate) {
  const { t } = useTranslation();
  const { language } = useAtomValue(localeAtom);
  const verse = getVerse(date);
  return {
    ...verse[language],
    citation: t(`verse.works.${verse.workKey}`, { reference: verse.reference ?? "" }),
  };
}
