import { countGraphemes } from "unicode-segmenter/grapheme";

/** Counts characters as users see them. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}
