/** Applies while the phone's clock has passed a time that the server's has not. */
const MIN_DELAY_MS = 3_000;
/** Bounds the lateness on a phone whose clock is behind. */
const MAX_DELAY_MS = 5 * 60_000;
const ERROR_DELAY_MS = 15_000;

/** Returns the `refetchInterval` of data that the server changes at `changeTime`. */
export function getRefetchDelay(changeTime: string | null | undefined): number | false {
  if (!changeTime) return false;
  return Math.min(Math.max(Date.parse(changeTime) - Date.now(), MIN_DELAY_MS), MAX_DELAY_MS);
}

/** Returns the `refetchInterval` of data that is not polled and has no Retry button. */
export function getErrorRefetchDelay({ state }: { state: { error: unknown } }): number | false {
  return state.error ? ERROR_DELAY_MS : false;
}
