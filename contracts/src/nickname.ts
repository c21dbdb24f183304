import { countCharacters } from "./text";
import { hasControlCharacter, normalizeUserText, userTextSchema } from "./userText";

export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 12;
/** Fits the longest emoji in every position, and bounds stacks of combining marks. */
const MAX_NICKNAME_CODE_UNITS = MAX_NICKNAME_LENGTH * 16;

const MESSAGE_BY_VIOLATION = {
  blank: "must have visible characters",
  controlCharacter: "must not contain NUL or another control character",
  length: `must have ${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters`,
};

/** Returns the first rule that `text` breaks. The word list is checked on the server only. */
export function findNicknameViolation(text: string): keyof typeof MESSAGE_BY_VIOLATION | null {
  const nickname = normalizeUserText(text);
  if (nickname === "") {
    return "blank";
  }
  if (hasControlCharacter(nickname)) {
    return "controlCharacter";
  }
  const characterCount = countCharacters(nickname);
  const isLengthValid =
    characterCount >= MIN_NICKNAME_LENGTH &&
    characterCount <= MAX_NICKNAME_LENGTH &&
    nickname.length <= MAX_NICKNAME_CODE_UNITS;
  return isLengthValid ? null : "length";
}

export const nicknameSchema = userTextSchema.superRefine((nickname, context) => {
  const violation = findNicknameViolation(nickname);
  if (violation) {
    context.addIssue(MESSAGE_BY_VIOLATION[violation]);
  }
});
