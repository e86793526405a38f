import { i18n } from "@/locales/i18n";
import { buildDiaryDraft } from "@/testing/builders/diary";
import {
  convertToDraft,
  convertToFormValues,
  getCompanionsError,
  getSpendingError,
  suggestCompanions,
} from "../diaryForm";

const t = i18n.getFixedT("en");
const TEN_NAMES = [..."ABCDEFGHIJ"];

test.each([0, 1280, 9_999_999])("an unedited form keeps a draft with spend_twd=%i", (spend_twd) => {
  const draft = buildDiaryDraft({ spend_twd, companions: ["An"] });

  expect(convertToDraft(convertToFormValues(draft))).toEqual(draft);
});

test("spending above the limit is refused with the limit", () => {
  expect(getSpendingError(t, "10000000")).toBe("Enter NT$9,999,999 or less.");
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
