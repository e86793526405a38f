import { useTranslation } from "react-i18next";
import { AppText, type AppTextProps } from "@/components/ui/AppText";
import type { DiaryGame } from "@/types/diary";
import { describeDiaryGameStatus } from "@/utils/diaryText";
import { hasScore } from "@/utils/gameState";

type Props = AppTextProps & { game: DiaryGame };

/** The score; before the game its start time, and for an unplayed game the reason. */
export function GameScore({ game, variant = "numeralMedium", ...textProps }: Props) {
  const { t } = useTranslation();
  const isNumeric = hasScore(game) || game.status === "scheduled";
  return (
    <AppText compact variant={isNumeric ? variant : "secondaryBold"} align="center" {...textProps}>
      {hasScore(game)
        ? `${game.away_score} : ${game.home_score}`
        : describeDiaryGameStatus(t, game)}
    </AppText>
  );
}
