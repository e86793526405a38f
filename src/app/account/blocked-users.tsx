import { useTranslation } from "react-i18next";
import { BlockedUserList } from "@/components/community/BlockedUserList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <Screen edgeToEdge>
      <StackHeader title={t("community.blockedUsers.title")} />
      <BlockedUserList />
    </Screen>
  );
}
