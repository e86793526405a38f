import { FlashList } from "@shopify/flash-list";
import { CalendarIcon } from "@solar-icons/react-native/bold/calendar";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { useBottomContentInset } from "@/components/ui/Screen";
import { contentStyles } from "@/components/ui/ScrollContent";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { useDiaryEntries } from "@/hooks/useDiary";
import { type GamePickerState, useGamePicker } from "@/hooks/useGamePicker";
import type { DiaryGame } from "@/types/diary";
import { findEntryForGame } from "@/utils/diaryEntries";
import { getGameDateKey } from "@/utils/scheduleGames";
import { GamePickerFilters } from "./GamePickerFilters";
import { GamePickerRow } from "./GamePickerRow";

type Props = {
  selectedGame?: DiaryGame;
  /** The entry being edited. Pressing the game of any other entry opens that entry instead. */
  entryId?: string;
  onSelect: (game: DiaryGame) => void;
  onClose?: () => void;
};

export function GamePicker({ selectedGame, entryId, onSelect, onClose }: Props) {
  const picker = useGamePicker(selectedGame);
  const bottomInset = useBottomContentInset();
  const otherEntries = useDiaryEntries().filter(({ id }) => id !== entryId);
  const selectedKey = selectedGame && getGameDateKey(selectedGame);

  function handlePress(game: DiaryGame) {
    onClose?.();
    const entry = findEntryForGame(otherEntries, game);
    if (entry) router.replace(`/diary/${entry.id}`);
    else onSelect(game);
  }

  return (
    <>
      <GamePickerFilters picker={picker} />
      <QueryState
        query={picker.gamesQuery}
        skeleton={<SkeletonRows style={contentStyles.container} />}
      >
        {(games) => (
          <FlashList
            key={JSON.stringify(picker.filter)}
            data={games}
            keyExtractor={getGameDateKey}
            renderItem={({ item: game }) => (
              <GamePickerRow
                game={game}
                isSelected={getGameDateKey(game) === selectedKey}
                hasEntry={findEntryForGame(otherEntries, game) !== undefined}
                onPress={() => handlePress(game)}
              />
            )}
            ItemSeparatorComponent={RowDivider}
            ListEmptyComponent={<NoGames picker={picker} />}
            contentContainerStyle={{ paddingBottom: bottomInset }}
          />
        )}
      </QueryState>
    </>
  );
}

function NoGames({ picker: { seasons, filter, updateFilter } }: { picker: GamePickerState }) {
  const { t } = useTranslation();
  const season = seasons.find((candidate) => candidate < (filter.season ?? 0));
  const showPreviousSeason = {
    label: t("diary.picker.showSeason", { season }),
    onPress: () => updateFilter({ season, monthStart: null }),
  };
  return (
    <EmptyState
      icon={CalendarIcon}
      tone="neutral"
      title={t("diary.picker.empty")}
      message={t("diary.picker.emptyHint")}
      action={season ? showPreviousSeason : undefined}
    />
  );
}

function RowDivider() {
  return <Divider inset />;
}
