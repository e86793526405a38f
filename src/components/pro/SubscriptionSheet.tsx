import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { QueryState } from "@/components/ui/QueryState";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { useAdapters } from "@/hooks/useAdapters";
import { useBillingStatus } from "@/hooks/useBilling";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { SubscriptionCard } from "./SubscriptionCard";

const MANAGE_SUBSCRIPTIONS_URL = "https://apps.apple.com/account/subscriptions";

type Props = { visible: boolean; onClose: () => void };

export function SubscriptionSheet({ visible, onClose }: Props) {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const openUrl = useOpenUrl();
  const statusQuery = useBillingStatus();

  function openStore() {
    onClose();
    openUrl(MANAGE_SUBSCRIPTIONS_URL);
  }

  return (
    <Sheet title={t("pro.name")} visible={visible} onClose={onClose}>
      <QueryState query={statusQuery} skeleton={<SkeletonRows count={2} />}>
        {({ subscription }) => subscription && <SubscriptionCard subscription={subscription} />}
      </QueryState>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t("pro.manageHint")}
      </AppText>
      {billing.isAvailable && <Button label={t("pro.manage")} onPress={openStore} />}
    </Sheet>
  );
}
