import type { Unsubscribe } from "../emitter";
import type { Observable } from "../observable";

export interface WatchStatus {
  /** A watch is paired and has the watch app installed. */
  isPaired: boolean;
  isReachable: boolean;
}

/** Carries JSON text between the phone and the watch. */
export interface WatchBridge {
  /** `null` until the platform has answered. */
  status: Observable<WatchStatus | null>;
  /** Sends `text` now. It is dropped when the watch is unreachable. */
  sendMessage(text: string): void;
  /** Replaces the one value that the platform delivers whenever the watch next connects. */
  updateContext(text: string): void;
  /** Takes one listener only: on Android, a message goes to whichever listener reads it first. */
  onMessage(listener: (text: string) => void): Unsubscribe;
}
