import { InfoCircleIcon } from "@solar-icons/react-native/linear/info-circle";
import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AccountActions } from "@/components/account/AccountActions";
import { AccountHeader } from "@/components/account/AccountHeader";
import { FavoriteTeamRow } from "@/components/account/FavoriteTeamRow";
import { LanguageRow } from "@/components/account/LanguageRow";
import { AlertsRow } from "@/components/alerts/AlertsRow";
import { BlockedUsersRow } from "@/components/community/BlockedUsersRow";
import { ExportDiaryRow } from "@/components/diary/ExportDiaryRow";
import { ModerationRow } from "@/components/moderator/ModerationRow";
import { RestorePurchasesRow } from "@/components/pro/RestorePurchasesRow";
import { SubscriptionRow } from "@/components/pro/SubscriptionRow";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StackHeader } from "@/components/ui/StackHeader";
import { useIsGuest } from "@/hooks/useCurrentUser";
import { useIsModerator } from "@/hooks/useModerator";

export default function AccountScreen() {
  const { t } = useTranslation();
  const isGuest = useIsGuest();
  const isModerator = useIsModerator();
  return (
    <Screen edgeToEdge>
      <StackHeader title={t("common.account")} />
      <ScrollContent>
        <AccountHeader />
        <ListGroup>
          <SubscriptionRow />
          <RestorePurchasesRow />
          <ExportDiaryRow />
        </ListGroup>
        <ListGroup>
          <FavoriteTeamRow />
          <AlertsRow />
          <LanguageRow />
          {!isGuest && <BlockedUsersRow />}
          {isModerator && <ModerationRow />}
          <ListRow
            icon={InfoCircleIcon}
            title={t("account.about.title")}
            onPress={() => router.push("/account/about")}
          />
        </ListGroup>
        <AccountActions />
        <AppText variant="caption" color="textMuted" align="center">
          {t("account.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
