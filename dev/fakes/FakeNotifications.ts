import { partition } from "es-toolkit/array";

import { createObservable } from "../../src/core/observable";
import type {
  LocalNotification,
  NotificationDestination,
  NotificationPermission,
  Notifications,
} from "../../src/core/platform/Notifications";

type ScheduledNotification = LocalNotification & { deliveryMs: number };

/** The system's notification tray. It has no timer: call `deliverDueNotifications`. */
export class FakeNotifications implements Notifications {
  readonly permission = createObservable<NotificationPermission>("undetermined");
  readonly pendingDestination = createObservable<NotificationDestination | null>(null);
  readonly shown = createObservable<LocalNotification[]>([]);
  /** Ordered by `deliveryMs`. */
  readonly scheduled = createObservable<ScheduledNotification[]>([]);
  /** What the user answers to the system prompt. */
  promptResponse: "granted" | "denied" = "granted";
  systemSettingsOpenCount = 0;

  async requestPermission(): Promise<void> {
    if (this.permission.getState() === "undetermined") {
      this.permission.setState(this.promptResponse);
    }
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission.getState() === "granted") {
      this.shown.setState([...omitIds(this.shown.getState(), [notification.id]), notification]);
    }
  }

  async scheduleNotification(notification: LocalNotification, deliveryMs: number): Promise<void> {
    this.scheduled.setState(
      [
        ...omitIds(this.scheduled.getState(), [notification.id]),
        { ...notification, deliveryMs },
      ].sort((first, second) => first.deliveryMs - second.deliveryMs),
    );
  }

  async cancelNotifications(ids: string[]): Promise<void> {
    this.scheduled.setState(omitIds(this.scheduled.getState(), ids));
    this.shown.setState(omitIds(this.shown.getState(), ids));
  }

  clearPendingDestination(): void {
    this.pendingDestination.setState(null);
  }

  /** Shows each scheduled notification whose `deliveryMs` is at or before `nowMs`. */
  deliverDueNotifications(nowMs: number): void {
    const [due, remaining] = partition(
      this.scheduled.getState(),
      ({ deliveryMs }) => deliveryMs <= nowMs,
    );
    this.scheduled.setState(remaining);
    due.forEach((notification) => this.showNotification(notification));
  }

  tapNotification({ id, destination }: LocalNotification): void {
    this.shown.setState(omitIds(this.shown.getState(), [id]));
    this.pendingDestination.setState(destination);
  }
}

function omitIds<Item extends LocalNotification>(notifications: Item[], ids: string[]): Item[] {
  return notifications.filter(({ id }) => !ids.includes(id));
}
