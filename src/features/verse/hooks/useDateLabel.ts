import type { LocalDate } from "@hapjang/contracts/primitives";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { getLunarDate } from "../../../core/time/lunarCalendar";
import { getYear } from "../../../core/time/monthGrid";
import { useFormatters } from "../../../hooks/useFormatters";

/** Formats `date` with its lunar date: "Jan 8 · lunar 12/1". Other years than this one are named. */
export function useDateLabel(date: LocalDate, style: "monthDay" | "weekdayMonthDay"): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAtomValue(todayAtom);
  const solarDate = formatDate(date, getYear(date) === getYear(today) ? style : "yearMonthDay");
  const lunarDate = getLunarDate(date);
  if (!lunarDate) {
    return solarDate;
  }
  const { month, day, isLeapMonth } = lunarDate;
  return t(isLeapMonth ? "verse.dateInLeapMonth" : "verse.date", { solarDate, month, day });
}
