import { buildMonthGrid } from "../calendar";

test("the first day is under its weekday", () => {
  expect(buildMonthGrid("2026-09")[0].slice(0, 3)).toEqual([null, null, "2026-09-01"]);
});

test.each([
  ["2026-02", 4],
  ["2026-09", 5],
  ["2026-08", 6],
])("%s has %i full weeks", (month, weekCount) => {
  expect(buildMonthGrid(month).map((week) => week.length)).toEqual(Array(weekCount).fill(7));
});

test("February of a leap year ends on the 29th", () => {
  expect(buildMonthGrid("2028-02").flat().findLast(Boolean)).toBe("2028-02-29");
});
