import { createEmitter, type Unsubscribe } from "../src/core/emitter";
import type { PushGateway, PushMessage } from "../src/core/platform/PushGateway";

const SAMPLE_MEMBER = { uid: crypto.randomUUID(), nickname: "Pine Wind" };
const SAMPLE_NOTE = { ...SAMPLE_MEMBER, date: "2027-03-10", text: "Cold floor, warm heart." };

/** Fires sample messages while registered. It also forwards those of `liveGateway`. */
export class FakePushGateway implements PushGateway {
  isRegistered = false;
  private readonly messages = createEmitter<PushMessage>();
  private readonly liveGateway?: PushGateway;

  constructor(liveGateway?: PushGateway) {
    this.liveGateway = liveGateway;
    liveGateway?.onMessage(this.messages.emit);
  }

  register(token: string): void {
    this.isRegistered = true;
    this.liveGateway?.register(token);
  }

  unregister(): void {
    this.isRegistered = false;
    this.liveGateway?.unregister();
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  fireSampleNote(group: PushMessage["group"]): void {
    const note = { ...SAMPLE_NOTE, id: crypto.randomUUID() };
    this.fireMessage({ name: "note:new", group, note });
  }

  fireSampleMemberMet(group: PushMessage["group"]): void {
    this.fireMessage({ name: "member:met", group, member: SAMPLE_MEMBER });
  }

  private fireMessage(message: PushMessage): void {
    if (this.isRegistered) {
      this.messages.emit(message);
    }
  }
}
