import { z } from "zod";

// Joiners, variation selectors and tags are invisible too, but emoji and some scripts need them.
const INVISIBLE_PATTERN =
  /(?![\p{Join_Control}\p{Variation_Selector}\u{E0020}-\u{E007F}])\p{Default_Ignorable_Code_Point}/gu;
const DETACHED_INVISIBLE_PATTERN = /(^|\s)\p{Default_Ignorable_Code_Point}+/gu;
const BRAILLE_BLANK_PATTERN = /\u2800/g;

/** Composes `text` (NFC), drops invisible characters, and trims and collapses white space. */
export function normalizeUserText(text: string): string {
  return text
    .replace(BRAILLE_BLANK_PATTERN, " ")
    .replace(INVISIBLE_PATTERN, "")
    .replace(DETACHED_INVISIBLE_PATTERN, "$1")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

export function hasControlCharacter(text: string): boolean {
  return /[\p{Control}\p{Surrogate}]/u.test(text);
}

/** NFC takes quadratic time on a stack of combining marks, so longer input is refused before it. */
const MAX_RAW_CODE_UNITS = 2000;

export const userTextSchema = z
  .string()
  .max(MAX_RAW_CODE_UNITS, {
    abort: true,
    error: `must not exceed ${MAX_RAW_CODE_UNITS} code units`,
  })
  .overwrite(normalizeUserText);
