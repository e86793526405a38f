import { useLocalSearchParams } from "expo-router";
import { PaywallOffer } from "@/components/pro/PaywallOffer";
import { PaywallSuccess } from "@/components/pro/PaywallSuccess";
import { PAYWALL_REASONS } from "@/constants/paywall";
import { useIsPro } from "@/hooks/useCurrentUser";

export default function PaywallScreen() {
  const params = useLocalSearchParams<{ reason?: string }>();
  const reason = PAYWALL_REASONS.find((knownReason) => knownReason === params.reason);
  return useIsPro() ? <PaywallSuccess /> : <PaywallOffer reason={reason} />;
}
