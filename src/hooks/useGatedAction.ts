import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import type { PaywallReason } from "@/constants/paywall";
import { openPaywall, openSignIn } from "@/utils/navigation";
import { useIsGuest, useIsPro } from "./useCurrentUser";

/** A requirement for an action, and the screen on which the user can meet it. */
type Gate = { isAllowed: boolean; openScreen: () => void };

/**
 * Returns a function that runs `action` if `gate` allows it, and opens the gate's screen otherwise.
 * The deferred call runs when the user returns having met the requirement, and is dropped if not.
 */
export function useGatedAction<Args extends unknown[]>(
  gate: Gate,
  action: (...args: Args) => void,
): (...args: Args) => void {
  const isFocused = useIsFocused();
  const deferredArgs = useRef<Args | null>(null);

  const resumeAction = useEffectEvent(() => {
    const args = deferredArgs.current;
    deferredArgs.current = null;
    if (args && gate.isAllowed) action(...args);
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return (...args) => {
    if (gate.isAllowed) return action(...args);
    deferredArgs.current = args;
    gate.openScreen();
  };
}

export function useSignInGate(): Gate {
  return { isAllowed: !useIsGuest(), openScreen: openSignIn };
}

export function useProGate(reason: PaywallReason): Gate {
  return { isAllowed: useIsPro(), openScreen: () => openPaywall(reason) };
}
