import { i18n } from "@/locales/i18n";
import { buildDiaryDraft } from "@/testing/builders/diary";
import {
  convertToDraft,
  convertToFormValues,
  getCompanionsError,
  getLengthError,
  getSpendingError,
  suggestCompanions,
} from "../diaryForm";

const t = i18n.getFixedT("en");
const TEN_NAMES = [..."ABCDEFGHIJ"];

test.each([0, 1280, 9_999_999])("an unedited form keeps a draft with spend_twd=%i", (spend_twd) => {
  const draft = buildDiaryDraft({ spend_twd, companions: ["An"] });

  expect(convertToDraft(convertToFormValues(draft))).toEqual(draft);
});

test.each([
  ["10000000", "NT$9,999,999 or less"],
  ["-5", "negative"],
  ["－５", "negative"],
  ["12.5", "decimal point"],
  ["1.280", "decimal point"],
  ["12,80", "digits only"],
  ["1千", "digits only"],
  ["1e3", "digits only"],
  ["NT$", "digits only"],
  ["300+200", "one amount"],
  ["300 200", "one amount"],
])("the spending %j is refused with its cause", (text, expectedCause) => {
  expect(getSpendingError(t, text)).toMatch(expectedCause);
});

test("an emoji counts as one character, as on the server", () => {
  expect(getLengthError(t, "seat", "🎉".repeat(40))).toBeUndefined();
});

test("ten companions are accepted", () => {
  expect(getCompanionsError(t, TEN_NAMES)).toBeUndefined();
});

test("an eleventh companion is refused", () => {
  expect(getCompanionsError(t, [...TEN_NAMES, "K"])).toMatch("up to 10 companions");
});

test("a name of 21 characters is refused", () => {
  expect(getCompanionsError(t, ["安".repeat(21)])).toMatch("up to 20 characters");
});

test("suggestions match the typed text in any letter case", () => {
  expect(suggestCompanions(["An", "Che", "Joan"], [], " AN")).toEqual(["An", "Joan"]);
});

test("suggestions omit the entry's companions", () => {
  expect(suggestCompanions(["An", "Che"], ["An"], "")).toEqual(["Che"]);
});

test("a full entry has no suggestions", () => {
  expect(suggestCompanions(["An"], TEN_NAMES, "")).toEqual([]);
});
