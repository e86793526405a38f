import { useEffect, useState } from "react";
import { AppState } from "react-native";

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
