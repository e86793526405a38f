import { formatCountdown, parseCodeInput } from "@/utils/signInInput";

test.each([
  ["a typed digit", "48", "482", "482"],
  ["a deleted digit", "482917", "48291", "48291"],
  ["spaces", "", " 482 917 ", "482917"],
  ["full-width digits", "", "４８２９１７", "482917"],
  ["the text of the mail", "", "Your code is 482917. Enter it within 10 minutes", "482917"],
  ["a code pasted after some digits", "12", "12482917", "482917"],
  ["a digit typed after a complete code", "111111", "1111114", "4"],
])("parseCodeInput handles %s", (_name, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

test.each([
  [60, "1:00"],
  [7, "0:07"],
])("formatCountdown formats %i seconds as %s", (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
