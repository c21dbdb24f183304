import type { AccountSession } from "../../../core/api/accountSession";
import { combineSubscriptions, type Unsubscribe } from "../../../core/emitter";
import type { DeviceServices } from "../../../core/platform/DeviceServices";

/** Picks up changes from other phones and sends the time zone whenever the app comes to the front. */
export function startAccountRefresh(
  accountSession: AccountSession,
  {
    clock,
    isForeground,
    isOnline,
    reportError,
  }: Pick<DeviceServices, "clock" | "isForeground" | "isOnline" | "reportError">,
): Unsubscribe {
  async function refreshAccount() {
    try {
      await accountSession.load();
      if (!accountSession.getState().account || !isForeground.getState() || !isOnline.getState()) {
        return;
      }
      await accountSession.refreshAccount();
      const timeZone = clock.getTimeZone();
      if (accountSession.getState().account?.timeZone !== timeZone) {
        await accountSession.updateAccount({ timeZone });
      }
    } catch (error) {
      reportError("Refreshing the account failed", error);
    }
  }

  void refreshAccount();
  return combineSubscriptions(
    isForeground.subscribe(refreshAccount),
    isOnline.subscribe(refreshAccount),
  );
}
