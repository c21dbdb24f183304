/** Returns the capture groups of each match of the global `pattern`, joined with "/". */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join("/"));
}
