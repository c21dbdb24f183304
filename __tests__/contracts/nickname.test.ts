import { findNicknameViolation, nicknameSchema } from "@hapjang/contracts/nickname";

test.each(["보리", "Dawn Bell", "가나다라마바사아자차카타", "🙏🏽".repeat(12), "🧘‍♀️🧘‍♂️", "Anālayo"])(
  "accepts %s unchanged",
  (nickname) => {
    expect(nicknameSchema.parse(nickname)).toBe(nickname);
  },
);

test.each([
  ["surrounding and repeated spaces", "  Dawn \u00A0 Bell\n", "Dawn Bell"],
  ["decomposed Hangul", "보리".normalize("NFD"), "보리"],
  ["a zero-width space", "Lo\u200Btus", "Lotus"],
  ["a direction override", "\u202ELotus", "Lotus"],
])("normalizes %s", (_name, text, expected) => {
  expect(nicknameSchema.parse(text)).toBe(expected);
});

test.each([
  ["spaces", "    ", "blank"],
  ["ideographic spaces", "\u3000\u3000", "blank"],
  ["Hangul fillers", "\u3164\u115F\u1160\uFFA0", "blank"],
  ["zero-width characters", "\u200B\u200C\u200D\u2060\uFEFF", "blank"],
  ["variation selectors between spaces", "\uFE0F \uFE0F \uFE0F", "blank"],
  ["blank Braille cells", "\u2800\u2800", "blank"],
  ["one letter", "a", "length"],
  ["one letter padded with a filler", "a\u3164", "length"],
  ["one emoji", "👨‍👩‍👧", "length"],
  ["13 letters", "a".repeat(13), "length"],
  ["a stack of combining marks", `ab${"\u0301".repeat(300)}`, "length"],
  ["a NUL character", "ab\0", "controlCharacter"],
  ["a lone surrogate", "ab\uD83D", "controlCharacter"],
])("refuses %s", (_name, text, violation) => {
  expect(findNicknameViolation(text)).toBe(violation);
});
