import { goalFormSchema } from "../../../src/features/goal/services/goalFormSchema";

function parseForm(fields) {
  return goalFormSchema.safeParse({
    dailyBowCount: "108",
    dayCount: 21,
    startDate: "2027-03-10",
    intention: "",
    ...fields,
  });
}

test.each([
  ["1", 1],
  [" 3,000 ", 3000],
  ["１０８", 108],
])("reads the daily count '%s' as %i", (text, expectedCount) => {
  expect(parseForm({ dailyBowCount: text }).data.dailyBowCount).toBe(expectedCount);
});

test.each(["", "0", "3001", "1.5", "-3", "many"])("rejects the daily count '%s'", (text) => {
  expect(parseForm({ dailyBowCount: text }).success).toBe(false);
});

test("counts an emoji with a skin tone as one character of the intention", () => {
  expect(parseForm({ intention: "🙏🏽".repeat(200) }).success).toBe(true);
});

test("rejects an intention of 201 characters", () => {
  expect(parseForm({ intention: "절".repeat(201) }).success).toBe(false);
});

test("trims an intention and keeps its line breaks", () => {
  expect(parseForm({ intention: " 건강\n평안\n" }).data.intention).toBe("건강\n평안");
});

test.each(["1999-12-31", "9999-12-31"])("rejects the start date %s", (startDate) => {
  expect(parseForm({ startDate }).success).toBe(false);
});
