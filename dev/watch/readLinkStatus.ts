import type { WatchBridge, WatchStatus } from "../../src/core/platform/WatchBridge";

/** An unknown status counts as unpaired. */
export function readLinkStatus(link: WatchBridge): WatchStatus {
  return link.status.getState() ?? { isPaired: false, isReachable: false };
}
