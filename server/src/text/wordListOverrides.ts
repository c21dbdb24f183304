/** Innocent words, in lower case, that contain an entry of the English list. */
export const ALLOWED_ENGLISH_WORDS = [
  "analayo",
  "fukan",
  "shitou",
  "shitro",
  "assaji",
  "assalayana",
  "kshitigarbha",
  "tushita",
  "rakshita",
  "cunda",
];

/** Innocent words that contain an entry of the Korean list. */
export const ALLOWED_KOREAN_WORDS = [
  "시발점",
  "시발역",
  "십팔계",
  "십팔나한",
  "십팔불공법",
  "십팔배",
  "십팔일",
  "십팔대원",
  "십팔원",
  "세존",
];

/** Entries of the Korean list that are ordinary words among practitioners. */
const ORDINARY_KOREAN_ENTRIES = [
  "존귀",
  "정병",
  "삐걱",
  "뚝배기",
  "싸개",
  "노무",
  "시녀",
  "오크",
  "앰",
  "보라니",
  "이기야",
  "쉰내",
  "로린",
  "꼴랑",
];

/** badwords-ko reads the dot as a wildcard, so "꺼.지" would match the ordinary "꺼내지". */
const WILDCARD_KOREAN_ENTRIES = ["꺼.지", "먹.금", "새.끼", "스.루", "존.나", "후.려"];

export const EXCLUDED_KOREAN_ENTRIES = [...ORDINARY_KOREAN_ENTRIES, ...WILDCARD_KOREAN_ENTRIES];

/** Common insults that the Korean list lacks. */
export const ADDED_KOREAN_ENTRIES = ["ㅅㅂ", "ㅂㅅ", "닥쳐", "염병", "섹스"];
