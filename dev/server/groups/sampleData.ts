import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import { range } from "es-toolkit";

/** The `subject` of a sample account is this prefix and the member's index. */
export const SAMPLE_SUBJECT_PREFIX = "sample-";

export const SAMPLE_NICKNAMES = [
  "Pine Wind",
  "Lotus",
  "Moon Gate",
  "Bamboo",
  "보리수",
  "Stone Step",
  "Cloud Path",
  "연꽃향",
  "Quiet Rain",
  "Plum Branch",
  "새벽종",
  "River Reed",
  "Lantern",
  "Tea Leaf",
  "맑은샘",
  "Old Cedar",
  "First Snow",
  "Heron",
  "달빛",
  "Moss Garden",
  "Empty Bowl",
  "Magpie",
  "솔바람",
  "Persimmon",
];

/** The members of each series, as indexes into `SAMPLE_NICKNAMES`. */
export const SAMPLE_GROUPS: {
  series: BadgeKey | "daily-any" | "silent";
  memberIndexes: number[];
}[] = [
  { series: "daily-any", memberIndexes: range(0, 21) },
  { series: "silent", memberIndexes: range(15, 24) },
  { series: "first-bow", memberIndexes: range(6, 18) },
  { series: "first-108", memberIndexes: range(0, 5) },
  { series: "dawn", memberIndexes: range(9, 15) },
  { series: "first-meditation", memberIndexes: range(16, 23) },
];

/** Badges without a group. The developer can be the fifth holder of `target-days-7`. */
export const SAMPLE_GATHERINGS: { badgeKey: BadgeKey; holderCount: number }[] = [
  { badgeKey: "target-days-7", holderCount: 4 },
  { badgeKey: "total-3000", holderCount: 3 },
  { badgeKey: "streak-100", holderCount: 1 },
];

export const SAMPLE_NOTES = [
  "Cold floor, warm heart.",
  "Slow today, but I finished.",
  "오늘도 함께해서 고맙습니다.",
  "Practised before sunrise. The house was so quiet.",
  "My knees asked for a thicker cushion.",
  "For my mother, who goes into hospital tomorrow.",
  "한 배 한 배 마음을 내려놓습니다.",
  "Nearly skipped, then saw you had all begun. Thank you.",
  "The cat sat on the mat the whole time.",
  "A busy mind at the start, a little less by the end.",
  "Rain on the roof kept me company 🙏",
];

export function getSampleNote(index: number): string {
  return SAMPLE_NOTES[index % SAMPLE_NOTES.length] ?? "";
}
