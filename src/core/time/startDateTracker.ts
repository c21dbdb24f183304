import type { LocalDate } from "@hapjang/contracts/primitives";
import { millisecondsInMinute } from "date-fns/constants";

import { createObservable, type Observable } from "../observable";
import type { Clock } from "../platform/Clock";
import { getCurrentDate } from "./offsetDateTimes";

export interface DateTracker extends Observable<LocalDate> {
  stop(): void;
}

/** Follows today's date. It checks on each full minute, which also catches a time zone change. */
export function startDateTracker(clock: Clock, isForeground: Observable<boolean>): DateTracker {
  const today = createObservable(getCurrentDate(clock));
  let timer: ReturnType<typeof setTimeout>;

  function refreshDate() {
    clearTimeout(timer);
    timer = setTimeout(
      refreshDate,
      millisecondsInMinute - (clock.getNowMs() % millisecondsInMinute),
    );
    today.setState(getCurrentDate(clock));
  }

  const unsubscribe = isForeground.subscribe(refreshDate);
  refreshDate();

  return {
    getState: today.getState,
    subscribe: today.subscribe,
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
