import { useTranslation } from "react-i18next";
import { BlockedUserList } from "@/components/moderation/BlockedUserList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("moderation.blockedUsers.title")} />
      <BlockedUserList />
    </Screen>
  );
}
