import { DangerTriangleIcon } from "@solar-icons/react-native/linear/danger-triangle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { contentStyles } from "@/components/ui/ScrollContent";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/constants/theme";
import { useDiaryStatus } from "@/hooks/useDiary";
import { useRefreshDiary } from "@/hooks/useDiarySync";

/** Renders `children` once the diary has been read from the phone's storage. */
export function LoadedDiary({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { loadStatus } = useDiaryStatus();
  const refreshDiary = useRefreshDiary();

  if (loadStatus === "ready") return children;
  if (loadStatus === "failed") {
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
  return (
    <Skeleton style={contentStyles.container}>
      <SkeletonBlock height={150} radius={radii.card} />
      <SkeletonBlock width={140} height={20} />
      <SkeletonBlock height={104} radius={radii.card} />
      <SkeletonBlock height={104} radius={radii.card} />
    </Skeleton>
  );
}
