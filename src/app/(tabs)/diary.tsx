import { MedalStarIcon } from "@solar-icons/react-native/linear/medal-star";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { DiaryList } from "@/components/diary/list/DiaryList";
import { LoadedDiary } from "@/components/diary/LoadedDiary";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { RootHeader } from "@/components/ui/RootHeader";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SelectChip } from "@/components/ui/SelectChip";
import { spacing } from "@/constants/theme";
import { useDiarySeason } from "@/hooks/useDiarySeason";
import { useOpenDiaryEditor } from "@/hooks/useOpenDiaryEditor";

export default function DiaryScreen() {
  const { t } = useTranslation();
  const { entries, season, seasons, selectSeason } = useDiarySeason();
  const openDiaryEditor = useOpenDiaryEditor();
  const options = [null, ...seasons].map((value) => ({
    value,
    label: String(value ?? t("common.all")),
  }));

  return (
    <Screen edges={["top"]}>
      <RootHeader
        title={t("common.tabs.diary")}
        actions={
          <Row gap={spacing.xs}>
            {seasons.length > 0 && (
              <SelectChip
                title={t("common.season")}
                options={options}
                value={season}
                onChange={selectSeason}
              />
            )}
            <IconButton
              icon={MedalStarIcon}
              label={t("achievements.title")}
              variant="filled"
              onPress={() => router.push("/achievements")}
            />
          </Row>
        }
      />
      <LoadedDiary>
        <DiaryList entries={entries} season={season} />
        <FloatingButton label={t("diary.addEntry")} onPress={() => openDiaryEditor()} />
      </LoadedDiary>
    </Screen>
  );
}
