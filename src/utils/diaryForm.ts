import type { TFunction } from "i18next";
import {
  MAX_COMPANION_COUNT,
  MAX_COMPANION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_SEAT_LENGTH,
  MAX_SPEND_TWD,
} from "@/constants/diary";
import type { DiaryDraft, DiaryGame } from "@/types/diary";
import { countCharacters, parseCompanions, parseSpending } from "./diaryInput";
import { formatInteger, formatTwd } from "./numberFormat";

const MAX_SUGGESTION_COUNT = 4;

export type DiaryFormValues = Omit<DiaryDraft, "spend_twd"> & {
  spendingText: string;
  /** Names that the fan has typed and not yet added to `companions`. */
  companionText: string;
};

export function buildEmptyDraft(game: DiaryGame, favoriteTeamId: string | null): DiaryDraft {
  return {
    game,
    supported_team_id: favoriteTeamId,
    seat: "",
    spend_twd: 0,
    companions: [],
    note: "",
    ticket_photo: null,
    photos: [],
  };
}

export function convertToFormValues({ spend_twd, ...draft }: DiaryDraft): DiaryFormValues {
  return {
    ...draft,
    spendingText: spend_twd > 0 ? formatInteger(spend_twd) : "",
    companionText: "",
  };
}

/** Expects values that have passed validation. */
export function convertToDraft({
  spendingText,
  companionText,
  ...values
}: DiaryFormValues): DiaryDraft {
  return {
    ...values,
    seat: values.seat.trim(),
    spend_twd: parseSpending(spendingText) ?? 0,
    companions: mergeCompanions(values.companions, companionText),
    note: values.note.trim(),
  };
}

export function mergeCompanions(companions: readonly string[], text: string): string[] {
  return [...new Set([...companions, ...parseCompanions(text)])];
}

/** Returns the first of `earlierNames` that contain `text` and can be added to `companions`. */
export function suggestCompanions(
  earlierNames: readonly string[],
  companions: readonly string[],
  text: string,
): string[] {
  if (companions.length >= MAX_COMPANION_COUNT) return [];
  const query = text.trim().toLowerCase();
  return earlierNames
    .filter((name) => !companions.includes(name) && name.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function getSpendingError(t: TFunction, text: string): string | undefined {
  const amount = parseSpending(text);
  if (amount === null) return getSpendingFormatError(t, text.normalize("NFKC").trim());
  if (amount > MAX_SPEND_TWD) {
    return t("diary.editor.errors.spendingLimit", { limit: formatTwd(MAX_SPEND_TWD) });
  }
}

function getSpendingFormatError(t: TFunction, text: string): string {
  if (text.startsWith("-")) return t("diary.editor.errors.spendingNegative");
  if (text.includes(".")) return t("diary.editor.errors.spendingDecimal");
  return t("diary.editor.errors.spendingFormat");
}

export function getLengthError(
  t: TFunction,
  field: "seat" | "note",
  text: string,
): string | undefined {
  const limit = field === "seat" ? MAX_SEAT_LENGTH : MAX_NOTE_LENGTH;
  const label = t(`diary.fields.${field}`);
  const excess = countCharacters(text) - limit;
  if (excess > 0) return t("diary.editor.errors.textLength", { label, limit, excess });
}

export function getCompanionsError(t: TFunction, names: readonly string[]): string | undefined {
  if (names.length > MAX_COMPANION_COUNT) {
    return t("diary.editor.errors.companionCount", { limit: MAX_COMPANION_COUNT });
  }
  if (names.some((name) => countCharacters(name) > MAX_COMPANION_LENGTH)) {
    return t("diary.editor.errors.companionLength", { limit: MAX_COMPANION_LENGTH });
  }
}

/** An entry exceeds the limit when sync has merged the photos of two phones. */
export function getPhotosError(t: TFunction, photoCount: number): string | undefined {
  const count = photoCount - MAX_PHOTO_COUNT;
  if (count > 0) return t("diary.editor.errors.photoCount", { count, limit: MAX_PHOTO_COUNT });
}
