import { createEmitter, type Unsubscribe } from "../../src/core/emitter";
import type { GroupSocket, GroupSocketEvent } from "../../src/core/platform/GroupSocket";

export class FakeGroupSocket implements GroupSocket {
  /** `null` while disconnected. */
  token: string | null = null;
  private readonly events = createEmitter<GroupSocketEvent>();

  connect(token: string): void {
    this.token = token;
  }

  disconnect(): void {
    this.token = null;
  }

  onEvent(listener: (event: GroupSocketEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  emitEvent(event: GroupSocketEvent): void {
    if (this.token) {
      this.events.emit(event);
    }
  }
}
