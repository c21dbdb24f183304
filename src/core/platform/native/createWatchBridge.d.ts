import type { ReportError } from "../ReportError";
import type { WatchBridge } from "../WatchBridge";

/** Implemented by `createWatchBridge.ios.ts` and `createWatchBridge.android.ts`. */
export function createWatchBridge(reportError: ReportError): WatchBridge;
