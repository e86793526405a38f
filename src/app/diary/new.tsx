import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DiaryEditor } from "@/components/diary/editor/DiaryEditor";
import { GamePicker } from "@/components/diary/editor/GamePicker";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useDiaryEditorStore } from "@/stores/diaryEditorStore";
import { buildEmptyDraft } from "@/utils/diaryForm";

export default function NewDiaryEntryScreen() {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  const [game, setGame] = useState(useDiaryEditorStore.getState().initialGame);

  if (game) return <DiaryEditor initialDraft={buildEmptyDraft(game, favoriteTeamId)} />;
  return (
    <Screen edgeToEdge>
      <StackHeader title={t("diary.picker.title")} />
      <GamePicker onSelect={setGame} />
    </Screen>
  );
}
