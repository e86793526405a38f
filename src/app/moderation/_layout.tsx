import { ShieldKeyholeIcon } from "@solar-icons/react-native/bold/shield-keyhole";
import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useIsModerator } from "@/hooks/useModerator";

export default function ModerationLayout() {
  const { t } = useTranslation();
  const isModerator = useIsModerator();
  if (isModerator) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen>
      <StackHeader title={t("moderator.title")} />
      <EmptyState
        icon={ShieldKeyholeIcon}
        title={t("moderator.restrictedTitle")}
        message={t("moderator.restrictedMessage")}
      />
    </Screen>
  );
}
