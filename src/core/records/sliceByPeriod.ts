import type { LocalDate } from "@hapjang/contracts/primitives";
import sortedIndexBy from "es-toolkit/compat/sortedIndexBy";
import sortedLastIndexBy from "es-toolkit/compat/sortedLastIndexBy";

import type { Period } from "../time/periods";

/** Returns the items whose date is in `period`, by binary search. `items` must be oldest first. */
export function sliceByPeriod<Item extends object>(
  items: Item[],
  period: Period,
  getDate: (item: Item) => LocalDate,
): Item[] {
  const getKey = (value: Item | LocalDate) => (typeof value === "string" ? value : getDate(value));
  return items.slice(
    sortedIndexBy<Item | LocalDate>(items, period.startDate, getKey),
    sortedLastIndexBy<Item | LocalDate>(items, period.endDate, getKey),
  );
}
