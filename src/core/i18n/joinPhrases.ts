const NO_BREAK_SPACE = "\u00A0";

/** Joins `phrases` with middle dots, so that a line wraps only between two phrases. */
export function joinPhrases(phrases: string[]): string {
  return phrases
    .map((phrase) => phrase.replaceAll(" ", NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
