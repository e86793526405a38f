import { SignpostIcon } from "@solar-icons/react-native/bold/signpost";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={SignpostIcon}
        title={t("app.notFound.title")}
        message={t("app.notFound.message")}
        action={{ label: t("app.notFound.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
