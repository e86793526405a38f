import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { acceptCommunityRules } from "@/services/accountService";
import { useCurrentUser } from "./useCurrentUser";

/** Defers a fan's first post until they accept the community rules in a `RulesSheet`. */
export function useRulesGate() {
  const hasAcceptedRules = useCurrentUser()?.has_accepted_rules ?? false;
  const [deferredAction, setDeferredAction] = useState<(() => void) | null>(null);
  const acceptance = useMutation({ mutationFn: acceptCommunityRules });

  function runAfterAcceptance(action: () => void): void {
    if (hasAcceptedRules) action();
    else setDeferredAction(() => action);
  }

  function closeSheet(): void {
    setDeferredAction(null);
    acceptance.reset();
  }

  function acceptRules(): void {
    acceptance.mutate(undefined, {
      onSuccess: () => {
        setDeferredAction(null);
        deferredAction?.();
      },
    });
  }

  return {
    runAfterAcceptance,
    rulesSheetProps: {
      visible: deferredAction !== null,
      onClose: closeSheet,
      onAccept: acceptRules,
      isAccepting: acceptance.isPending,
      error: acceptance.error,
    },
  };
}
