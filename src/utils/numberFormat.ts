/** Shown for a statistic that has no value, such as a rate with a zero denominator. */
export const MISSING_VALUE = "–";

/** Rounds half up, as the league does; `toFixed` alone rounds 1.005 down. */
export function formatDecimal(value: number | null | undefined, fractionDigits: number): string {
  if (value == null || !Number.isFinite(value)) return MISSING_VALUE;
  return (value * (1 + Number.EPSILON)).toFixed(fractionDigits);
}

/** `.667` or `1.000` */
export function formatRate(value: number | null | undefined): string {
  return formatDecimal(value, 3).replace(/^0\./, ".");
}

/** `14,460` */
export function formatInteger(value: number): string {
  return Math.round(value).toLocaleString("en-US");
}

/** `NT$1,280` */
export function formatTwd(amount: number): string {
  return `NT$${formatInteger(amount)}`;
}

/** `5.2` for 17 outs: the digit after the point counts outs, not tenths. */
export function formatInningsPitched(outCount: number): string {
  return `${Math.floor(outCount / 3)}.${outCount % 3}`;
}
