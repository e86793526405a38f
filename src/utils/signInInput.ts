export const CODE_LENGTH = 6;

/**
 * Returns the code after the field changed from `previousCode` to `text`. Digits that are pasted
 * as a whole code, or typed after a complete one, replace what was there.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const isOverflowing = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isOverflowing ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}

/** Formats 42 seconds as `0:42`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
