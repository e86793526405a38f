import { DangerTriangleIcon } from "@solar-icons/react-native/bold/danger-triangle";
import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { persistOptions, queryClient } from "@/services/queryClient";

/** Replaces the app after a render throws. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => void SplashScreen.hideAsync(), []);

  // A cached response may have caused the error, and would cause it again.
  async function restartApp() {
    queryClient.clear();
    await persistOptions.persister.removeClient();
    await retry();
  }

  return (
    <Screen>
      <EmptyState
        icon={DangerTriangleIcon}
        tone="danger"
        title={t("app.crash.title")}
        message={t("app.crash.message")}
        action={{ label: t("common.retry"), onPress: restartApp }}
      />
    </Screen>
  );
}
