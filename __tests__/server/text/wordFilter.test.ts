import { assertTextAllowed } from "../../../server/src/text/wordFilter";

test.each([
  "Shitou",
  "Analayo",
  "Anālayo",
  "Fukan",
  "Fukanzazengi",
  "Kshitigarbha",
  "Assaji",
  "Kassapa",
  "vipassana",
  "dukkha",
  "compassion",
  "Sangharakshita",
  "시발점",
  "십팔계",
  "십팔나한",
  "존귀",
  "세존귀의",
  "다시 발원합니다",
  "5시 발 시린 새벽",
  "무릎이 삐걱거려요",
  "방석을 꺼내지 못했어요",
  "촛불이 꺼지지 않았어요",
  "I am a beginner",
  "108 bows at 5 a.m.",
])("allows %s", (text) => {
  expect(() => assertTextAllowed("note", text)).not.toThrow();
});

test.each([
  ["an English word", "fuck"],
  ["mixed case and digits", "Sh1T"],
  ["a spelled-out word", "f u c k"],
  ["dots between letters", "s.h.i.t"],
  ["full-width letters", "ｆｕｃｋ"],
  ["a joiner inside a word", "fu\u200Dck"],
  ["a listed word beside an allowed one", "Shitou shit"],
  ["a Korean word", "병신"],
  ["a spaced Korean word", "씨 발"],
  ["a Korean word with a digit", "씨2발"],
  ["decomposed Hangul", "씨발".normalize("NFD")],
  ["Korean initials", "ㅅㅂ"],
  ["a listed Korean word beside an allowed one", "시발점 시발"],
])("refuses %s", (_name, text) => {
  expect(() => assertTextAllowed("nickname", text)).toThrow("nickname contains a word");
});
