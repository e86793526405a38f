import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { sizes, spacing } from "@/constants/theme";
import { useRefreshDiary } from "@/hooks/useDiarySync";
import { useIsFirstDiarySync } from "@/hooks/useIsFirstDiarySync";
import { useLanguage } from "@/hooks/useLanguage";
import type { DiaryEntry } from "@/types/diary";
import { formatMonthTitle } from "@/utils/dateTime";
import { sumSpending } from "@/utils/diaryInsights";
import { buildListItems, type DiaryListItem } from "@/utils/diaryList";
import { calculateRecord } from "@/utils/diaryOutcome";
import { formatTwd } from "@/utils/numberFormat";
import { DiarySkeleton } from "../DiarySkeleton";
import { AttendanceRecordCard } from "./AttendanceRecordCard";
import { DiaryNotices } from "./DiaryNotices";
import { EmptyDiary } from "./EmptyDiary";
import { EntryStub } from "./EntryStub";
import { FreeLimitCard } from "./FreeLimitCard";

type Props = { entries: DiaryEntry[]; season: number | null };

export function DiaryList({ entries, season }: Props) {
  const refreshDiary = useRefreshDiary();
  const isFirstSync = useIsFirstDiarySync();
  const items = useMemo(() => buildListItems(entries), [entries]);

  if (entries.length === 0) {
    // On a new phone, the empty state would suggest that the backup is lost.
    if (isFirstSync) return <DiarySkeleton />;
    return (
      <ScrollContent onRefresh={refreshDiary}>
        <DiaryNotices />
        <EmptyDiary />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      key={season}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      // The default would scroll the summary and a newly added entry out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <AttendanceRecordCard entries={entries} season={season} />
          <DiaryNotices />
          <FreeLimitCard />
        </View>
      }
      refreshControl={<PullToRefresh onRefresh={refreshDiary} />}
      contentContainerStyle={styles.content}
    />
  );
}

function renderItem({ item }: ListRenderItemInfo<DiaryListItem>) {
  if (item.type === "entry") return <EntryStub entry={item.entry} />;
  return <MonthHeader monthStart={item.key} entries={item.entries} />;
}

function MonthHeader({ monthStart, entries }: { monthStart: string; entries: DiaryEntry[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const gameCount = t("common.gameCount", { count: calculateRecord(entries).gameCount });
  const totalTwd = sumSpending(entries);
  return (
    <SectionHeader
      title={formatMonthTitle(monthStart, language)}
      detail={totalTwd > 0 ? `${gameCount} · ${formatTwd(totalTwd)}` : gameCount}
      style={styles.month}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingButtonClearance },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  month: { marginTop: spacing.md },
});
