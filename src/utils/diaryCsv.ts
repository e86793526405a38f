import type { TFunction } from "i18next";
import Papa from "papaparse";
import type { DiaryEntry } from "@/types/diary";
import type { Language } from "@/types/language";
import { getOutcome } from "./diaryOutcome";
import { describeMatchup, describeScore } from "./diaryText";
import { hasScore } from "./gameState";

const COLUMNS = ["date", "teams", "score", "seat", "spend", "companions", "outcome"] as const;
// Papa Parse's own pattern misses multi-line cells, leading spaces and full-width signs.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
// Excel rewrites a seat such as `3-12`, `007` or `1E5` as a date or another number.
const NUMERIC_TEXT_PATTERN = /^(?:0\d+|\d+(?:\s*[-/:.E]\s*\d+)+)$/i;

/** Returns the diary as CSV. Without the byte order mark, Excel does not decode it as UTF-8. */
export function buildDiaryCsv(
  t: TFunction,
  entries: readonly DiaryEntry[],
  language: Language,
): string {
  const header = COLUMNS.map((column) => t(`diary.export.columns.${column}`));
  const rows = entries.map((entry) => {
    const cells = buildCells(t, entry, language);
    return COLUMNS.map((column) => cells[column]);
  });
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}

function buildCells(t: TFunction, entry: DiaryEntry, language: Language) {
  const { game } = entry;
  const outcome = getOutcome(entry);
  return {
    date: game.date,
    teams: describeMatchup(t, game, language),
    // The score names the teams, because Excel reads `3-5` as a date and `3:5` as a time.
    score: hasScore(game) ? describeScore(t, game, language) : "",
    seat: escapeNumericText(entry.seat),
    spend: entry.spend_twd,
    companions: escapeNumericText(entry.companions.join(t("diary.nameSeparator"))),
    outcome: outcome === "none" ? "" : t(`diary.results.${outcome}`),
  };
}

function escapeNumericText(text: string): string {
  return NUMERIC_TEXT_PATTERN.test(text.normalize("NFKC")) ? `'${text}` : text;
}
