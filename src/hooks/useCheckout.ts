import { useMutation } from "@tanstack/react-query";
import {
  type CheckoutOutcome,
  purchasePlan,
  restorePurchases,
  sendEntitlement,
} from "@/services/checkout";
import type { Plan } from "@/types/billing";
import { openSignIn } from "@/utils/navigation";
import { useAdapters } from "./useAdapters";
import { useCurrentUser } from "./useCurrentUser";

/** A plan purchases that plan; `resend` repeats the confirmation of an earlier purchase. */
type CheckoutAction = Plan | "restore" | "resend";

type Callbacks = {
  onSuccess?: (outcome: CheckoutOutcome) => void;
  onError?: (error: Error) => void;
};

export type Checkout = {
  /** A purchase is bound to an account, so for a guest this opens sign-in instead. */
  startAction: (action: CheckoutAction) => void;
  runningAction: CheckoutAction | null;
  outcome: CheckoutOutcome | undefined;
  error: Error | null;
};

export function useCheckout(callbacks: Callbacks = {}): Checkout {
  const { billing } = useAdapters();
  const user = useCurrentUser();
  const mutation = useMutation({
    mutationFn: ({ action, userId }: { action: CheckoutAction; userId: string }) => {
      if (action === "restore") return restorePurchases(billing);
      if (action === "resend") return sendEntitlement(billing);
      return purchasePlan(billing, action, userId);
    },
    ...callbacks,
  });

  return {
    startAction(action) {
      if (user) mutation.mutate({ action, userId: user.id });
      else openSignIn();
    },
    runningAction: mutation.isPending ? mutation.variables.action : null,
    outcome: mutation.data,
    error: mutation.error,
  };
}
