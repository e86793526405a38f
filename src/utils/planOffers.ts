import { monthsInYear } from "date-fns/constants";
import type { BillingProduct } from "@/adapters/billing";
import { PLANS } from "@/constants/paywall";

export type PlanOffer = BillingProduct & {
  /** The saving over paying monthly, rounded down; null when there is none. */
  savingPercent: number | null;
};

/** Returns the store's products in display order. */
export function buildPlanOffers(products: BillingProduct[], isTrialEligible: boolean): PlanOffer[] {
  const monthlyPrice = products.find(({ id }) => id === "pro_monthly")?.price;
  return PLANS.flatMap((plan) => products.filter(({ id }) => id === plan)).map((product) => {
    const isYearly = product.id === "pro_yearly";
    return {
      ...product,
      trialDayCount: isYearly && isTrialEligible ? product.trialDayCount : null,
      savingPercent:
        isYearly && monthlyPrice ? calculateSavingPercent(product.price, monthlyPrice) : null,
    };
  });
}

function calculateSavingPercent(yearlyPrice: number, monthlyPrice: number): number | null {
  const fullPrice = monthlyPrice * monthsInYear;
  const savingPercent = Math.floor(((fullPrice - yearlyPrice) * 100) / fullPrice);
  return savingPercent > 0 ? savingPercent : null;
}
