import Papa from "papaparse";
import { i18n } from "@/locales/i18n";
import { buildDiaryEntry, buildDiaryGame } from "@/testing/builders/diary";
import { buildDiaryCsv } from "../diaryCsv";

function exportEntry(overrides = {}, language = "en") {
  return buildDiaryCsv(i18n.getFixedT(language), [buildDiaryEntry(overrides)], language);
}

function parseRow(csv) {
  return Papa.parse(csv, { header: true }).data[0];
}

test("starts with the byte order mark and the header", () => {
  expect(exportEntry().split("\r\n")[0]).toBe(
    "\uFEFFDate,Teams,Score,Seat,Spend,Companions,Outcome",
  );
});

test("writes an entry as one row", () => {
  expect(parseRow(exportEntry({ companions: ["An", "Che"] }))).toEqual({
    Date: "2026-09-12",
    Teams: "Guardians at Dragons",
    Score: "Guardians 3, Dragons 5",
    Seat: "C8-12",
    Spend: "1280",
    Companions: "An, Che",
    Outcome: "Win",
  });
});

test("writes the header and values in the app's language", () => {
  expect(parseRow(exportEntry({}, "zh"))).toMatchObject({
    比分: "富邦悍將 3，味全龍 5",
    勝敗: "勝",
  });
});

test("leaves the score and outcome of a postponed game empty", () => {
  const game = buildDiaryGame({ status: "postponed" });

  expect(parseRow(exportEntry({ game }))).toMatchObject({ Score: "", Outcome: "" });
});

test.each(['Row 8, "aisle"', "C8\nrow 2", "內野 ⚾️ 👨‍👩‍👧", "12"])(
  "keeps the seat %j unchanged",
  (seat) => {
    expect(parseRow(exportEntry({ seat })).Seat).toBe(seat);
  },
);

test.each(["3-12", "8/12", "12-5-8", "３－１２", "8:12", "007", "1E5", "3.10"])(
  "keeps the seat %j from being read as a date or number",
  (seat) => {
    expect(parseRow(exportEntry({ seat })).Seat).toBe(`'${seat}`);
  },
);

test.each(["=1+1", "+886", "-2+3", "@SUM(A1)", " =1+1", "＝1+1", "=1+1\nrow 8"])(
  "prefixes the formula %j with an apostrophe",
  (seat) => {
    expect(parseRow(exportEntry({ seat })).Seat).toBe(`'${seat}`);
  },
);
