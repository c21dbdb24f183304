/// <reference path="./badwords-ko.d.ts" />
import KoreanFilter from "badwords-ko";
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";

import { HttpError } from "../http/HttpError";
import {
  ADDED_KOREAN_ENTRIES,
  ALLOWED_ENGLISH_WORDS,
  ALLOWED_KOREAN_WORDS,
  EXCLUDED_KOREAN_ENTRIES,
} from "./wordListOverrides";

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const englishMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_ENGLISH_WORDS],
});
const koreanFilter = new KoreanFilter({
  list: ADDED_KOREAN_ENTRIES,
  exclude: EXCLUDED_KOREAN_ENTRIES,
});
const ALLOWED_KOREAN_PATTERN = new RegExp(ALLOWED_KOREAN_WORDS.join("|"), "g");

/** Two or more single letters with separators between them: "w o r d", "w.o.r.d". */
const SPELLED_OUT_WORD_PATTERN = /(?<![\p{L}\p{N}'’])\p{L}(?:\P{L}+\p{L}(?!\p{L}))+/gu;

function joinSpelledOutWords(text: string): string {
  return text.replace(SPELLED_OUT_WORD_PATTERN, (word) => word.replace(/\P{L}/gu, ""));
}

function containsListedWord(text: string): boolean {
  // Without diacritics, "Anālayo" matches its allowed spelling.
  const latinText = text.normalize("NFKD").replace(/\p{Mark}/gu, "");
  const koreanText = text.replace(ALLOWED_KOREAN_PATTERN, " ");
  return englishMatcher.hasMatch(latinText) || koreanFilter.isProfane(koreanText);
}

/** Throws a 422 that names `fieldName` when `text` has a word of the English or Korean list. */
export function assertTextAllowed(fieldName: string, text: string): void {
  const visibleText = text.replace(/\p{Default_Ignorable_Code_Point}/gu, "").normalize("NFC");
  if ([visibleText, joinSpelledOutWords(visibleText)].some(containsListedWord)) {
    throw new HttpError("text_not_allowed", `${fieldName} contains a word of the word list`);
  }
}
