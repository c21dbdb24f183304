import { combineSubscriptions } from "../../../core/emitter";
import { type DailyReminderOptions, startDailyReminder } from "./startDailyReminder";
import { type DigestOptions, startDigest } from "./startDigest";
import { startPermissionPrompt } from "./startPermissionPrompt";

/** Starts the evening digest and the daily reminder. Neither needs a mounted screen. */
export function startDigestServices(options: DigestOptions & DailyReminderOptions) {
  return {
    stop: combineSubscriptions(
      startDigest(options),
      startDailyReminder(options),
      startPermissionPrompt(options),
    ),
  };
}
