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

/** The library does not report a successful activation, before which WCSession says "not paired". */
const ACTIVATION_TIMEOUT_MS = 1000;

export function createWatchBridge(reportError: ReportError): WatchBridge {
  const reportBridgeError = (error: unknown) => reportError("A WCSession call failed", error);
  const status = createObservable<WatchStatus | null>(null);
  let isActivating = false;

  function refreshStatus() {
    readStatus().then((nextStatus) => {
      if (nextStatus.isPaired || !isActivating) {
        status.setState(nextStatus);
      }
    }, reportBridgeError);
  }

  function refreshStatusAfterActivation() {
    isActivating = true;
    setTimeout(() => {
      isActivating = false;
      refreshStatus();
    }, ACTIVATION_TIMEOUT_MS);
  }

  // The library always asks for a reply, so the watch must implement the `replyHandler` variant.
  const sendText = (json: string) => sendMessage({ json }, undefined, reportBridgeError);

  watchEvents.addListener("paired", refreshStatus);
  watchEvents.addListener("installed", refreshStatus);
  watchEvents.addListener("reachability", refreshStatus);
  // The user switched watches, and HJWatchSessionReactivator activates the session again.
  watchEvents.addListener("session-did-deactivate", refreshStatusAfterActivation);
  watchEvents.addListener("activation-error", reportBridgeError);
  watchEvents.addListener("application-context-error", reportBridgeError);
  AppState.addEventListener("change", refreshStatus);
  refreshStatusAfterActivation();
  refreshStatus();

  return {
    status,
    sendMessage: sendText,
    updateContext(json) {
      updateApplicationContext({ json });
      // iOS may delay a context, or skip one that equals the last.
      if (status.getState()?.isReachable) {
        sendText(json);
      }
    },
    // The first `addListener` above flushes the pending events, so subscribe in the same tick.
    onMessage: (listener) =>
      combineSubscriptions(
        watchEvents.addListener<Payload>("message", ({ json }) => listener(json)),
        watchEvents.addListener<Payload>("user-info", (payloads) =>
          payloads.forEach(({ json }) => listener(json)),
        ),
      ),
  };
}
