import { useCurrentUser } from "./useCurrentUser";
import { useOpenPaywall } from "./useOpenPaywall";

/** Returns a function that runs an action for a Pro user, and opens the paywall for anyone else. */
export function useSwapGate(): (action: () => void) => void {
  const isPro = useCurrentUser()?.is_pro ?? false;
  const openPaywall = useOpenPaywall();
  return (action) => (isPro ? action() : openPaywall("swap"));
}
