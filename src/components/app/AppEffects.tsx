import { useAccountEffects } from "@/hooks/useAccountEffects";
import { useDiarySync } from "@/hooks/useDiarySync";
import { useEntitlementSync } from "@/hooks/useEntitlementSync";
import { useSchedulePrefetch } from "@/hooks/useSchedule";
import { useSocketConnection } from "@/hooks/useSocket";

/** Runs the effects that last as long as the app, without re-rendering the navigator. */
export function AppEffects() {
  useAccountEffects();
  useDiarySync();
  useEntitlementSync();
  useSchedulePrefetch();
  useSocketConnection();
  return null;
}
