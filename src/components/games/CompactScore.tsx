import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameListing } from "@/types/games";
import { getActiveSituation, hasScore } from "@/utils/gameState";
import { describeGame, describeStatus } from "@/utils/gameText";
import { BaseDiamond } from "./BaseDiamond";
import { InningLabel } from "./InningLabel";
import { ScoreNumeral } from "./ScoreNumeral";

/** The scoreboard on one line, for a header's title. */
export function CompactScore({ game }: { game: GameListing }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const situation = getActiveSituation(game);
  return (
    <Row accessible role="summary" aria-label={describeGame(t, game, language)} gap={6}>
      <TeamBadge teamId={game.away_team.id} size={26} />
      {hasScore(game) ? (
        <Row gap={spacing.xs}>
          <ScoreNumeral game={game} side="away" variant="numeralMedium" color="text" />
          <AppText variant="numeralMedium">:</AppText>
          <ScoreNumeral game={game} side="home" variant="numeralMedium" color="text" />
        </Row>
      ) : (
        <AppText compact variant="secondary" color="textOnGradient">
          {t("games.at")}
        </AppText>
      )}
      <TeamBadge teamId={game.home_team.id} size={26} />
      {situation ? (
        <>
          <InningLabel short situation={situation} />
          <BaseDiamond bases={situation.bases} width={26} />
        </>
      ) : (
        <AppText compact variant="secondaryBold">
          {describeStatus(t, game)}
        </AppText>
      )}
    </Row>
  );
}
