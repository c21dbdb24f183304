import { parseManifest } from "../../../scripts/replay/parseManifest";

const ENTRY = { traceFile: "a.csv", wrist: "left", crownSide: "right", calibrationFile: null };

test("drops the fields that replay does not use", () => {
  expect(parseManifest(JSON.stringify([{ ...ENTRY, expectedBowCount: 21 }]), "m.json")).toEqual([
    ENTRY,
  ]);
});

test.each([
  ["an empty file", "", "m.json:1: invalid JSON"],
  ["a syntax error", '[\n{"traceFile" "a.csv"}\n]', "m.json:2: invalid JSON"],
  ["an object in place of the array", "{}", "m.json:1: manifest:"],
  ["an unknown wrist", JSON.stringify([{ ...ENTRY, wrist: "both" }], null, 2), "m.json:4: wrist:"],
  ["a missing field", `[\n${JSON.stringify(ENTRY)},\n{"wrist":"left"}\n]`, "m.json:3: traceFile:"],
])("names the file and line of %s", (_name, text, expectedMessage) => {
  expect(() => parseManifest(text, "m.json")).toThrow(expectedMessage);
});
