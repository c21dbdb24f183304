import type { AccountSession } from "../../../core/api/accountSession";
import { combineSubscriptions } from "../../../core/emitter";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import type { DateTracker } from "../../../core/time/startDateTracker";
import { createAccountActions } from "./createAccountActions";
import { startAccountRefresh } from "./startAccountRefresh";
import { startBackup } from "./startBackup";
import { startUsageReporter } from "./startUsageReporter";

interface AccountServiceOptions extends Pick<
  DeviceServices,
  "clock" | "isForeground" | "isOnline" | "reportError" | "signIn"
> {
  accountSession: AccountSession;
  database: LocalDatabase;
  dateTracker: DateTracker;
  sessionRepository: SessionRepository;
}

export function startAccountServices(options: AccountServiceOptions) {
  const { accountSession } = options;
  const backup = startBackup(options);
  return {
    backup,
    actions: createAccountActions({ ...options, backup }),
    stop: combineSubscriptions(
      backup.stop,
      startAccountRefresh(accountSession, options),
      startUsageReporter({ ...options, apiClient: accountSession.apiClient }),
    ),
  };
}
