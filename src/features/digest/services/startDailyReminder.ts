import type { LocalDate } from "@hapjang/contracts/primitives";
import { difference } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import type { i18n as I18n } from "i18next";

import { dayStatsAtom } from "../../../atoms/recordAtoms";
import type { AppStore } from "../../../atoms/serviceAtoms";
import type { Unsubscribe } from "../../../core/emitter";
import type { Observable } from "../../../core/observable";
import type { Clock } from "../../../core/platform/Clock";
import type { LocalNotification } from "../../../core/platform/Notifications";
import { getDayStat } from "../../../core/records/dayStats";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import { hasPractice } from "../../../core/records/streaks";
import { addDays, countDaysBetween } from "../../../core/time/localDates";
import { getCurrentDate, resolveLocalTime } from "../../../core/time/offsetDateTimes";
import {
  type NotificationPlan,
  type SchedulerOptions,
  startNotificationScheduler,
} from "./startNotificationScheduler";

/** A repeating trigger cannot skip a day, so each date has its own. iOS holds at most 64. */
const SCHEDULED_DAY_COUNT = 30;
/** Dates cycle through these ids, so past reminders can be removed without a stored list. */
const REMINDER_IDS = range(2 * SCHEDULED_DAY_COUNT).map(formatReminderId);

function formatReminderId(index: number): string {
  return `reminder-${index}`;
}

function getReminderId(date: LocalDate): string {
  return formatReminderId(countDaysBetween("1970-01-01", date) % REMINDER_IDS.length);
}

export interface DailyReminderOptions extends SchedulerOptions {
  clock: Clock;
  dateTracker: Observable<LocalDate>;
  i18n: I18n;
  isPracticing(): boolean;
  onPracticeChanged(listener: () => void): Unsubscribe;
  sessionRepository: SessionRepository;
  store: AppStore;
}

/** Keeps a reminder scheduled on each of the coming dates that has no practice yet. */
export function startDailyReminder(options: DailyReminderOptions): Unsubscribe {
  const { clock, dateTracker, i18n, isForeground, sessionRepository, settingsStore, store } =
    options;

  function lacksPractice(date: LocalDate): boolean {
    return !hasPractice(getDayStat(store.get(dayStatsAtom), date));
  }

  function buildNotification(date: LocalDate): LocalNotification {
    return {
      id: getReminderId(date),
      channel: { id: "reminder", name: i18n.t("digest.reminder.name"), hasSound: true },
      title: i18n.t("digest.reminder.title"),
      body: i18n.t("digest.reminder.body"),
      destination: { screen: "Today" },
    };
  }

  function buildPlan(): NotificationPlan {
    const { isReminderEnabled, reminderTime } = settingsStore.getState();
    if (!isReminderEnabled) {
      return { scheduled: [], cancelledIds: REMINDER_IDS };
    }
    const today = getCurrentDate(clock);
    // A session in progress is not stored yet, and a reminder must not interrupt it.
    const firstDayOffset = options.isPracticing() ? 1 : 0;
    const reminders = range(firstDayOffset, SCHEDULED_DAY_COUNT)
      .map((dayOffset) => addDays(today, dayOffset))
      .filter(lacksPractice)
      .map((date) => ({
        notification: buildNotification(date),
        deliveryMs: Date.parse(resolveLocalTime(clock, date, reminderTime)),
      }));
    const scheduled = reminders.filter(({ deliveryMs }) => deliveryMs > clock.getNowMs());
    // On Android, showing today's reminder launches the app in the background. It must stay shown.
    const retained = isForeground.getState() ? scheduled : reminders;
    const retainedIds = retained.map(({ notification }) => notification.id);
    return { scheduled, cancelledIds: difference(REMINDER_IDS, retainedIds) };
  }

  return startNotificationScheduler(
    options,
    [dateTracker, sessionRepository, { subscribe: options.onPracticeChanged }],
    buildPlan,
  );
}
