import { parseTrace } from "../../../scripts/replay/parseTrace";

const HEADER = "time_s,accel_x,accel_y,accel_z";

test.each([
  ["a plain file", `${HEADER}\n0.02,0.5,-0.75,1\n`],
  ["Windows line endings", `${HEADER}\r\n0.02,0.5,-0.75,1\r\n`],
  ["mixed line endings", `${HEADER}\r\n\r0.02,0.5,-0.75,1\n`],
  ["semicolons", "time_s;accel_x;accel_y;accel_z\n0.02;0.5;-0.75;1"],
  ["blank rows", `\n${HEADER}\n,,,\n0.02,0.5,-0.75,1\n\n`],
  ["quotes and spaces", `${HEADER}\n"0.02", 0.5 ,-7.5E-1,+1`],
  ["reordered and extra columns", "Accel_Z,note,time_s,accel_x,accel_y\n1,start,0.02,0.5,-0.75"],
])("reads %s", (_name, text) => {
  expect(parseTrace(text, "a.csv")).toEqual([{ timestampMs: 20, x: 0.5, y: -0.75, z: 1 }]);
});

test("keeps a failed reading for the detector to skip", () => {
  expect(parseTrace(`${HEADER}\n0,nan,0,1`, "a.csv")).toEqual([
    { timestampMs: 0, x: NaN, y: 0, z: 1 },
  ]);
});

test.each([
  ["an empty file", "", "a.csv:1: expected the header"],
  ["another header", "t,x,y,z\n0,0,0,1", "a.csv:1: expected the header"],
  ["a header alone", HEADER, "a.csv:1: no samples follow the header"],
  ["a short row", `${HEADER}\n0,0,0,1\n\n0.02,0,0`, "a.csv:4: expected 4 values, got 3"],
  ["an empty cell", `${HEADER}\n0,0,,1`, "a.csv:2: accel_y must be a number"],
  [
    "a unit in a cell",
    `${HEADER}\n0,0,0,1g`,
    'a.csv:2: accel_z must be a number such as -0.25, got "1g"',
  ],
])("names the file and line of %s", (_name, text, expectedMessage) => {
  expect(() => parseTrace(text, "a.csv")).toThrow(expectedMessage);
});
