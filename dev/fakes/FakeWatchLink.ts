import { createEmitter, type Unsubscribe } from "../../src/core/emitter";
import { createObservable } from "../../src/core/observable";
import type { WatchBridge, WatchStatus } from "../../src/core/platform/WatchBridge";

/** Both ends of the link: the phone's `WatchBridge`, and the methods that a simulated watch calls. */
export class FakeWatchLink implements WatchBridge {
  readonly status = createObservable<WatchStatus | null>({ isPaired: true, isReachable: true });
  /** Runs each delivery. A test replaces it to drop, repeat or reorder messages. */
  scheduleDelivery = (deliver: () => void): void => {
    void Promise.resolve().then(deliver);
  };

  private readonly phoneInbox = createEmitter<string>();
  private readonly watchInbox = createEmitter<string>();
  private latestContext: string | null = null;

  sendMessage(text: string): void {
    this.transmit(() => this.watchInbox.emit(text));
  }

  updateContext(text: string): void {
    this.latestContext = text;
    this.deliverContext();
  }

  onMessage(listener: (text: string) => void): Unsubscribe {
    return this.phoneInbox.subscribe(listener);
  }

  sendToPhone(text: string): void {
    this.transmit(() => this.phoneInbox.emit(text));
  }

  /** Subscribes the watch to the phone's messages and contexts. */
  onWatchMessage(listener: (text: string) => void): Unsubscribe {
    return this.watchInbox.subscribe(listener);
  }

  getStatus(): WatchStatus {
    return this.status.getState() ?? { isPaired: false, isReachable: false };
  }

  setStatus(changes: Partial<WatchStatus>): void {
    this.status.setState({ ...this.getStatus(), ...changes });
    this.deliverContext();
  }

  onStatusChange(listener: () => void): Unsubscribe {
    return this.status.subscribe(listener);
  }

  /** As on both platforms, a late delivery carries the latest context, never an older one. */
  private deliverContext(): void {
    this.transmit(() => {
      if (this.latestContext !== null) {
        this.watchInbox.emit(this.latestContext);
      }
    });
  }

  private transmit(deliver: () => void): void {
    const { isPaired, isReachable } = this.getStatus();
    if (isPaired && isReachable) {
      this.scheduleDelivery(deliver);
    }
  }
}
