import { reportUsageEndpoint } from "@hapjang/contracts/api/usage";
import { type LocalDate, localDateSchema } from "@hapjang/contracts/primitives";
import { Mutex } from "async-mutex";

import type { ApiClient } from "../../../core/api/apiClient";
import { hasErrorCode } from "../../../core/api/ApiError";
import { combineSubscriptions, type Unsubscribe } from "../../../core/emitter";
import type { Observable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { LocalDatabase } from "../../../core/storage/localDatabase";

const lastUsageDateDefinition = {
  key: "lastUsageDate",
  schema: localDateSchema.nullable(),
  defaultValue: null,
};

interface UsageReporterOptions extends Pick<
  DeviceServices,
  "isForeground" | "isOnline" | "reportError"
> {
  apiClient: ApiClient;
  database: LocalDatabase;
  dateTracker: Observable<LocalDate>;
}

/** Sends today's date, and nothing else, once on each day that the app is opened. */
export function startUsageReporter(options: UsageReporterOptions): Unsubscribe {
  const { apiClient, database, dateTracker, isForeground, isOnline, reportError } = options;
  const lastUsageDate = database.createValue(lastUsageDateDefinition);
  const reportMutex = new Mutex();

  async function reportToday() {
    const date = dateTracker.getState();
    const isActive =
      database.getState().status === "ready" && isForeground.getState() && isOnline.getState();
    if (isActive && lastUsageDate.getState() !== date) {
      await apiClient.sendRequest(reportUsageEndpoint, { body: { date } });
      await lastUsageDate.update(() => date);
    }
  }

  function scheduleReport() {
    reportMutex.runExclusive(reportToday).catch((error: unknown) => {
      if (!hasErrorCode(error, "unreachable")) {
        reportError("Reporting the usage date failed", error);
      }
    });
  }

  return combineSubscriptions(
    ...[database, dateTracker, isForeground, isOnline].map((trigger) =>
      trigger.subscribe(scheduleReport),
    ),
  );
}
