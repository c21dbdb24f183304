import type { LocalDate } from "@hapjang/contracts/primitives";
import { millisecondsInMinute } from "date-fns/constants";

import { combineSubscriptions } from "../emitter";
import { createObservable, type Observable } from "../observable";
import type { Clock } from "../platform/Clock";
import { getCurrentDate } from "./offsetDateTimes";

export interface DateTracker extends Observable<LocalDate> {
  stop(): void;
}

/** Follows today's date. It checks each minute, and notifies when the date or UTC offset changes. */
export function startDateTracker(clock: Clock, isForeground: Observable<boolean>): DateTracker {
  const today = createObservable(getCurrentDate(clock));
  const utcOffsetMin = createObservable(clock.getUtcOffsetMin());
  let timer: ReturnType<typeof setTimeout>;

  function refreshDate() {
    clearTimeout(timer);
    timer = setTimeout(
      refreshDate,
      millisecondsInMinute - (clock.getNowMs() % millisecondsInMinute),
    );
    today.setState(getCurrentDate(clock));
    utcOffsetMin.setState(clock.getUtcOffsetMin());
  }

  const unsubscribe = isForeground.subscribe(refreshDate);
  refreshDate();

  return {
    getState: today.getState,
    subscribe: (listener) =>
      combineSubscriptions(
        today.subscribe(listener),
        utcOffsetMin.subscribe(() => listener(today.getState())),
      ),
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
