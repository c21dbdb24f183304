import { createObservable } from "../../observable";
import type { ReportError } from "../ReportError";
import type { WatchBridge, WatchStatus } from "../WatchBridge";
import WearDataLayer from "./NativeWearDataLayer";

export function createWatchBridge(reportError: ReportError): WatchBridge {
  const reportBridgeError = (error: unknown) => reportError("A Data Layer call failed", error);

  const status = createObservable<WatchStatus | null>(null);
  WearDataLayer.onStatusChanged(status.setState);
  WearDataLayer.getStatus().then(status.setState, reportBridgeError);

  return {
    status,
    sendMessage(text) {
      WearDataLayer.sendMessage(text).catch(reportBridgeError);
    },
    updateContext(text) {
      WearDataLayer.updateContext(text).catch(reportBridgeError);
    },
    onMessage(listener) {
      function deliverMessages() {
        WearDataLayer.takeMessages().then(
          (texts) => texts.forEach((text) => listener(text)),
          reportBridgeError,
        );
      }
      const subscription = WearDataLayer.onMessagesAvailable(deliverMessages);
      deliverMessages();
      return () => subscription.remove();
    },
  };
}
