import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { LoadedDiary } from "../LoadedDiary";

export function MissingEntry() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader />
      <LoadedDiary>
        <EmptyState
          icon={TicketIcon}
          tone="neutral"
          title={t("diary.entry.missing")}
          action={{ label: t("diary.entry.openDiary"), onPress: () => router.dismissTo("/diary") }}
        />
      </LoadedDiary>
    </Screen>
  );
}
