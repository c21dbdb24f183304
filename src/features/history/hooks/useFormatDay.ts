import type { LocalDate } from "@hapjang/contracts/primitives";
import { useAtomValue } from "jotai";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { getYear } from "../../../core/time/monthGrid";
import { useFormatters } from "../../../hooks/useFormatters";

/** Returns a function that formats a date with its weekday, and omits the current year. */
export function useFormatDay() {
  const { formatDate } = useFormatters();
  const currentYear = getYear(useAtomValue(todayAtom));
  return (date: LocalDate) =>
    formatDate(date, getYear(date) === currentYear ? "weekdayMonthDay" : "full");
}
