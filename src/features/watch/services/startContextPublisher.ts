import type { CueRule } from "@hapjang/contracts/cueRules";
import type { LocalDate } from "@hapjang/contracts/primitives";

import { combineSubscriptions } from "../../../core/emitter";
import type { Observable } from "../../../core/observable";
import type { Clock } from "../../../core/platform/Clock";
import type { ReportError } from "../../../core/platform/ReportError";
import type { WatchBridge } from "../../../core/platform/WatchBridge";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { StoredValue } from "../../../core/storage/storedValue";
import { getCurrentDate } from "../../../core/time/offsetDateTimes";
import type { Calibrations } from "../../../models/watchSettings";
import { encodePhoneMessage } from "./encodePhoneMessage";
import { summarizeToday } from "./summarizeToday";

export interface ContextPublisherOptions {
  watchBridge: WatchBridge;
  sessionRepository: SessionRepository;
  cueRuleStore: StoredValue<CueRule[]>;
  calibrationStore: StoredValue<Calibrations>;
  dateTracker: Observable<LocalDate>;
  clock: Clock;
  reportError: ReportError;
}

/** Keeps the watch's copy of the cue rules, the profiles and today's total current. */
export function startContextPublisher(options: ContextPublisherOptions) {
  const { watchBridge, sessionRepository, cueRuleStore, calibrationStore } = options;
  const stores = [sessionRepository, cueRuleStore, calibrationStore];

  async function publishContext() {
    try {
      // A context built before loading would erase the watch's cue rules and profiles.
      await Promise.all(stores.map((store) => store.load()));
      if (watchBridge.status.getState()?.isPaired) {
        watchBridge.updateContext(
          encodePhoneMessage("contextUpdated", {
            cueRules: cueRuleStore.getState(),
            profiles: calibrationStore.getState().profiles,
            receivedProfileIds: calibrationStore.getState().receivedIds,
            today: summarizeToday(sessionRepository, getCurrentDate(options.clock)),
          }),
        );
      }
    } catch (error) {
      options.reportError("Publishing the watch context failed", error);
    }
  }

  const stop = combineSubscriptions(
    ...[...stores, options.dateTracker, watchBridge.status].map((source) =>
      source.subscribe(publishContext),
    ),
  );
  void publishContext();

  return { publishContext, stop };
}
