import { AppState } from "react-native";
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from "react-native-watch-connectivity";

import { combineSubscriptions } from "../../emitter";
import { createObservable } from "../../observable";
import type { ReportError } from "../ReportError";
import type { WatchBridge, WatchStatus } from "../WatchBridge";

/** WCSession carries property lists, which have no null, so a message travels as JSON text. */
type Payload = { json: string };

async function readStatus(): Promise<WatchStatus> {
  const [isPaired, isInstalled, isReachable] = await Promise.all([
    getIsPaired(),
    getIsWatchAppInstalled(),
    getReachability(),
  ]);
  return { isPaired: isPaired && isInstalled, isReachable };
}

export function createWatchBridge(reportError: ReportError): WatchBridge {
  const reportBridgeError = (error: unknown) => reportError("A WCSession call failed", error);
  const status = createObservable<WatchStatus | null>(null);

  function refreshStatus() {
    readStatus().then(status.setState, reportBridgeError);
  }

  watchEvents.addListener("paired", refreshStatus);
  watchEvents.addListener("installed", refreshStatus);
  watchEvents.addListener("reachability", refreshStatus);
  AppState.addEventListener("change", refreshStatus);
  refreshStatus();

  return {
    status,
    // The library always asks for a reply, so the watch must implement the `replyHandler` variant.
    sendMessage: (json) => sendMessage({ json }, undefined, reportBridgeError),
    updateContext: (json) => updateApplicationContext({ json }),
    onMessage: (listener) =>
      combineSubscriptions(
        watchEvents.addListener<Payload>("message", ({ json }) => listener(json)),
        watchEvents.addListener<Payload>("user-info", (payloads) =>
          payloads.forEach(({ json }) => listener(json)),
        ),
      ),
  };
}
