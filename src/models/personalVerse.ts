import { localDateSchema } from "@hapjang/contracts/primitives";
import { countCharacters } from "@hapjang/contracts/text";
import { z } from "zod";

export const MAX_PERSONAL_VERSE_LENGTH = 500;
/** The longest emoji has 15 code units, but one character can stack any number of accents. */
const MAX_CODE_UNIT_COUNT = MAX_PERSONAL_VERSE_LENGTH * 16;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function isWithinLengthLimit(text: string): boolean {
  // Every stored verse is validated at launch, and most need no segmentation.
  if (text.length <= MAX_PERSONAL_VERSE_LENGTH) {
    return true;
  }
  return text.length <= MAX_CODE_UNIT_COUNT && countCharacters(text) <= MAX_PERSONAL_VERSE_LENGTH;
}

export const personalVerseSchema = z.object({
  date: localDateSchema,
  text: z
    .string()
    .trim()
    .regex(VISIBLE_CHARACTER_PATTERN, "text must have a visible character")
    .refine(isWithinLengthLimit, `text must have at most ${MAX_PERSONAL_VERSE_LENGTH} characters`),
});
export type PersonalVerse = z.infer<typeof personalVerseSchema>;
