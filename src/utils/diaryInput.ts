// Commas are accepted only between groups of three digits: `12,80` could mean 12.80.
const SPENDING_PATTERN =
  /^(?:NTD?|TWD|新?[台臺]幣)?\s*\$?\s*(\d+|\d{1,3}(?:,\d{3})+)(?:\.0{0,2})?\s*(?:元|塊|NTD?|TWD|\$)?$/i;
const COMPANION_SEPARATOR = /[,，、;；\n]/;

/** Returns whole TWD, 0 for blank text, or null if `text` is not a whole amount. */
export function parseSpending(text: string): number | null {
  const normalizedText = text.normalize("NFKC").trim();
  if (normalizedText === "") return 0;
  const digits = SPENDING_PATTERN.exec(normalizedText)?.[1];
  return digits ? Number(digits.replaceAll(",", "")) : null;
}

/** Returns the distinct names in `text`, in order. */
export function parseCompanions(text: string): string[] {
  const names = text.split(COMPANION_SEPARATOR).map((name) => name.trim());
  return [...new Set(names)].filter((name) => name !== "");
}

/** Counts code points, as the server does. `text.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
