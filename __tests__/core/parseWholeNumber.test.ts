import { parseWholeNumber } from "../../src/core/parseWholeNumber";

test.each(["1080", " 1080 ", "1,080", "1 080", "1\u00a0080", "１０８０", "01080"])(
  "reads %j as 1080",
  (text) => {
    expect(parseWholeNumber(text)).toBe(1080);
  },
);

test.each(["", "-3", "1.5", "1.080", "10,8", "1e3", "0x10", "ten"])("refuses %j", (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
