import { normalizeSample } from "../../../watch/typescript/motion/sample";

test.each([
  ["left", "right", 1, 2],
  ["right", "right", -1, 2],
  ["left", "left", -1, -2],
  ["right", "left", 1, -2],
])("normalises the %s wrist with the crown on the %s", (wrist, crownSide, x, y) => {
  const sample = normalizeSample({ timestampMs: 5, x: 1, y: 2, z: 3 }, { wrist, crownSide });

  expect(sample).toEqual({ timestampMs: 5, x, y, z: 3 });
});
