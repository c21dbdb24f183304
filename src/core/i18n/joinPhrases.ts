import { NO_BREAK_SPACE, preventLineBreaks } from "./preventLineBreaks";

/** Joins `phrases` with middle dots, so that a line wraps only between two phrases. */
export function joinPhrases(phrases: string[]): string {
  return phrases.map(preventLineBreaks).join(`${NO_BREAK_SPACE}· `);
}
