import { useTranslation } from "react-i18next";
import { AlertSwitches } from "@/components/alerts/AlertSwitches";
import { FollowedTeamCard } from "@/components/alerts/FollowedTeamCard";
import { GuestAlerts } from "@/components/alerts/GuestAlerts";
import { PermissionCard } from "@/components/alerts/PermissionCard";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCurrentUserId } from "@/hooks/useCurrentUser";

export default function AlertsScreen() {
  const { t } = useTranslation();
  const userId = useCurrentUserId();
  return (
    <Screen edgeToEdge>
      <StackHeader title={t("alerts.title")} />
      <ScrollContent>
        {userId ? (
          <>
            <PermissionCard />
            <FollowedTeamCard />
            <AlertSwitches />
          </>
        ) : (
          <GuestAlerts />
        )}
      </ScrollContent>
    </Screen>
  );
}
