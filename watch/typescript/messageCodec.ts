import {
  type PhoneMessage,
  phoneMessageSchema,
  WATCH_PROTOCOL_VERSION,
  type WatchMessage,
} from "@hapjang/contracts/watchMessages";

type Unversioned<Message> = Message extends unknown ? Omit<Message, "version"> : never;

export type QueuedMessage = Unversioned<Extract<WatchMessage, { messageId: string }>>;
export type LiveMessage = Unversioned<Exclude<WatchMessage, { messageId: string }>>;

export function encodeWatchMessage(message: QueuedMessage | LiveMessage): string {
  return JSON.stringify({ version: WATCH_PROTOCOL_VERSION, ...message });
}

/** Returns null when `text` is malformed or has an unknown `version` or `type`. */
export function decodePhoneMessage(text: string): PhoneMessage | null {
  try {
    return phoneMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
