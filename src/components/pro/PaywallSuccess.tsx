import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { useBillingStatus } from "@/hooks/useBilling";
import { goBack } from "@/utils/navigation";
import { PaywallLayout } from "./PaywallLayout";
import { SubscriptionCard } from "./SubscriptionCard";

export function PaywallSuccess() {
  const { t } = useTranslation();
  const subscription = useBillingStatus().data?.subscription;
  return (
    <PaywallLayout
      title={t("pro.success.title")}
      message={t("pro.success.message")}
      footer={<Button label={t("pro.success.continue")} onPress={goBack} style={styles.button} />}
    >
      {subscription && <SubscriptionCard subscription={subscription} />}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.lg },
});
