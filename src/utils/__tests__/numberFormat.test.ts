import { formatDecimal, formatInningsPitched, formatRate, formatTwd } from "../numberFormat";

test.each([
  [2 / 3, ".667"],
  [0, ".000"],
  [1, "1.000"],
  [null, "–"],
  [0 / 0, "–"],
])("formatRate(%s) is %s", (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test("formatDecimal rounds a half up", () => {
  expect(formatDecimal(1.005, 2)).toBe("1.01");
});

test("formatTwd separates thousands", () => {
  expect(formatTwd(14460)).toBe("NT$14,460");
});

test("formatInningsPitched writes remaining outs after the point", () => {
  expect(formatInningsPitched(17)).toBe("5.2");
});
