import { HourglassIcon } from "@solar-icons/react-native/linear/hourglass";
import { useTranslation } from "react-i18next";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import type { Checkout } from "@/hooks/useCheckout";
import { useErrorMessage } from "@/hooks/useErrorMessage";

const OUTCOME_STYLES = {
  pending: { tone: "accent", icon: HourglassIcon },
  unconfirmed: { tone: "accent", icon: HourglassIcon },
  cancelled: { tone: "neutral" },
  noSubscription: { tone: "neutral" },
  refused: { tone: "danger" },
  storeUnreachable: { tone: "danger" },
} as const;

/** Explains why the last purchase or restore did not give Pro. */
export function CheckoutNotice({ checkout: { error, outcome } }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error) return <NoticeStrip tone="danger" message={getErrorMessage(error)} />;
  if (!outcome || outcome === "completed") return null;
  return <NoticeStrip message={t(`pro.outcomes.${outcome}`)} {...OUTCOME_STYLES[outcome]} />;
}
