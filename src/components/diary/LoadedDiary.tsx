import { DangerTriangleIcon } from "@solar-icons/react-native/bold/danger-triangle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { useDiaryStatus } from "@/hooks/useDiary";
import { useRefreshDiary } from "@/hooks/useDiarySync";
import { DiarySkeleton } from "./DiarySkeleton";

/** Renders `children` once the diary has been read from the phone's storage. */
export function LoadedDiary({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { loadStatus } = useDiaryStatus();
  const refreshDiary = useRefreshDiary();

  if (loadStatus === "ready") return children;
  if (loadStatus === "loading") return <DiarySkeleton />;
  return (
    <EmptyState
      icon={DangerTriangleIcon}
      tone="danger"
      title={t("diary.loadFailed.title")}
      message={t("diary.loadFailed.message")}
      action={{ label: t("common.retry"), onPress: refreshDiary }}
    />
  );
}
