import { TicketIcon as TicketBoldIcon } from "@solar-icons/react-native/bold/ticket";
import { TicketIcon } from "@solar-icons/react-native/linear/ticket";
import { useTranslation } from "react-i18next";
import { GameActionButton } from "@/components/games/GameActionButton";
import { useDiaryEntryForGame } from "@/hooks/useDiary";
import { useOpenDiaryEditor } from "@/hooks/useOpenDiaryEditor";
import type { GameSummary } from "@/types/games";

export function AddToDiaryButton({ game }: { game: GameSummary }) {
  const { t } = useTranslation();
  const hasEntry = useDiaryEntryForGame(game) !== undefined;
  const openDiaryEditor = useOpenDiaryEditor();
  return (
    <GameActionButton
      icon={hasEntry ? TicketBoldIcon : TicketIcon}
      label={hasEntry ? t("diary.inDiary") : t("diary.addToDiary")}
      active={hasEntry}
      onPress={() => openDiaryEditor(game)}
    />
  );
}
