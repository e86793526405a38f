import { UserBlockIcon } from "@solar-icons/react-native/linear/user-block";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useBlockedUserIds } from "@/hooks/useBlocks";

export function BlockedUsersRow() {
  const { t } = useTranslation();
  const blockedCount = useBlockedUserIds().size;
  return (
    <ListRow
      icon={UserBlockIcon}
      title={t("community.blockedUsers.title")}
      value={blockedCount > 0 ? String(blockedCount) : undefined}
      onPress={() => router.push("/account/blocked-users")}
    />
  );
}
