import { formatStatValue } from "../statText";

test.each([
  ["AVG", 0.3, ".300"],
  ["FPCT", 1, "1.000"],
  ["ERA", 0.9, "0.90"],
  ["NP", 17250, "17,250"],
  ["TP", 0, "0"],
  ["HR", undefined, "–"],
])("%s of %p is formatted as %s", (stat, value, expected) => {
  expect(formatStatValue(stat, value)).toBe(expected);
});
