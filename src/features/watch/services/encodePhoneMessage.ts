import {
  type MessageOfType,
  type PhoneMessage,
  WATCH_PROTOCOL_VERSION,
} from "@hapjang/contracts/watchMessages";

export function encodePhoneMessage<Type extends PhoneMessage["type"]>(
  type: Type,
  fields: Omit<MessageOfType<Type>, "type" | "version">,
): string {
  return JSON.stringify({ version: WATCH_PROTOCOL_VERSION, type, ...fields });
}
