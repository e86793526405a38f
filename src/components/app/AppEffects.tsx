import { useAccountEffects } from "@/hooks/useAccountEffects";
import { useAlertEffects } from "@/hooks/useAlertEffects";
import { useDiarySync } from "@/hooks/useDiarySync";
import { useEntitlementSync } from "@/hooks/useEntitlementSync";
import { useLiveActivitySync } from "@/hooks/useLiveActivity";
import { useProExpiry } from "@/hooks/useProExpiry";
import { useSchedulePrefetch } from "@/hooks/useSchedule";
import { useSocketConnection } from "@/hooks/useSocket";

/** Runs the effects that last as long as the app, without re-rendering the navigator. */
export function AppEffects() {
  useAccountEffects();
  useAlertEffects();
  useDiarySync();
  useEntitlementSync();
  useLiveActivitySync();
  useProExpiry();
  useSchedulePrefetch();
  useSocketConnection();
  return null;
}
