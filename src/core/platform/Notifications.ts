import { z } from "zod";

import type { Observable } from "../observable";

export type NotificationPermission = "undetermined" | "granted" | "denied";

/** The screen that a tap on a notification opens. */
export const notificationDestinationSchema = z.union([
  z.object({ screen: z.enum(["Today", "History", "Account"]) }),
  z.object({ screen: z.literal("GroupDetail"), groupId: z.string() }),
]);
export type NotificationDestination = z.infer<typeof notificationDestinationSchema>;

/** A kind of notification. Android lists it under `name`, and fixes `hasSound` at first use. */
interface NotificationChannel {
  id: string;
  name: string;
  hasSound: boolean;
}

export interface LocalNotification {
  /** A notification replaces the shown or scheduled one that has the same `id`. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  destination: NotificationDestination;
}

/** Local notifications. The system presents them only while `permission` is `granted`. */
export interface Notifications {
  /** `null` until the platform has answered. It is read again each time the app is opened. */
  permission: Observable<NotificationPermission | null>;
  /** Shows the system prompt if `permission` is `undetermined`. Never rejects. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** `deliveryMs` is a future epoch time. The app does not need to be running then. */
  scheduleNotification(notification: LocalNotification, deliveryMs: number): Promise<void>;
  /** Removes these notifications, whether they are scheduled or already shown. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Set by a tap, including the one that launched the app, and kept until it is cleared. */
  pendingDestination: Observable<NotificationDestination | null>;
  clearPendingDestination(): void;
}
