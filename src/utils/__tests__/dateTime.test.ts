import {
  countDaysBetween,
  formatMonthTitle,
  formatNumericDate,
  formatRelativeTime,
  formatShortDate,
  formatTime,
  formatTimeWithSeconds,
  getTaipeiDate,
} from "../dateTime";

test("the date changes at midnight in Taipei", () => {
  expect(getTaipeiDate("2026-09-12T15:59:59Z")).toBe("2026-09-12");
  expect(getTaipeiDate("2026-09-12T16:00:00Z")).toBe("2026-09-13");
});

test("times are Taipei time on a 24-hour clock", () => {
  expect(formatTime("2026-09-12T10:35:07Z")).toBe("18:35");
  expect(formatTimeWithSeconds("2026-09-12T10:35:07Z")).toBe("18:35:07");
});

test.each([
  ["Sat, Sep 12", formatShortDate, "en"],
  ["9月12日 週六", formatShortDate, "zh"],
  ["September 2026", formatMonthTitle, "en"],
  ["2026年9月", formatMonthTitle, "zh"],
  ["Sep 12, 2026", formatNumericDate, "en"],
  ["2026/9/12", formatNumericDate, "zh"],
])("a date without a time is formatted as %s", (expected, formatDate, language) => {
  expect(formatDate("2026-09-12", language)).toBe(expected);
});

test("days are counted by Taipei calendar date, not by elapsed hours", () => {
  expect(countDaysBetween("2026-09-12T23:50:00+08:00", "2026-09-13T00:10:00+08:00")).toBe(1);
});

test.each([
  ["2026-09-12T12:00:30Z", "Just now"],
  ["2026-09-12T11:48:00Z", "12 min ago"],
  ["2026-09-12T09:00:00Z", "3 hr ago"],
  ["2026-09-10T12:00:00Z", "2 d ago"],
  ["2026-09-05T12:00:00Z", "Sep 5"],
])("relative to noon UTC on September 12, %s is %s", (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, "2026-09-12T12:00:00Z", "en")).toBe(expected);
});
