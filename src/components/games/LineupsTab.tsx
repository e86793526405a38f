import { ClipboardListIcon } from "@solar-icons/react-native/bold/clipboard-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { QueryState } from "@/components/ui/QueryState";
import { Row } from "@/components/ui/Row";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Tag } from "@/components/ui/Tag";
import { sizes, spacing } from "@/constants/theme";
import { useLineups } from "@/hooks/useGames";
import { useSelectedSide } from "@/hooks/useSelectedSide";
import type { GameDetail, LineupEntry } from "@/types/games";
import { getCurrentPlateAppearance } from "@/utils/gameState";
import { formatRate } from "@/utils/numberFormat";
import { FieldDiagram } from "./FieldDiagram";
import type { GameTabProps } from "./GameTabs";
import { SideChips } from "./SideChips";

export function LineupsTab({ game, isVisible, ...scrollProps }: GameTabProps) {
  const query = useLineups(game, isVisible);
  const [side, setSide] = useSelectedSide(game);
  return (
    <ScrollContent {...scrollProps}>
      {game.lineups_version === null ? (
        <NoLineup game={game} />
      ) : (
        <>
          <SideChips game={game} value={side} onChange={setSide} />
          <QueryState query={query}>
            {(lineups) => <Lineup game={game} lineup={lineups[side]} />}
          </QueryState>
        </>
      )}
    </ScrollContent>
  );
}

function NoLineup({ game }: { game: GameDetail }) {
  const { t } = useTranslation();
  if (game.status === "final" || game.status === "cancelled") {
    return <EmptyState icon={ClipboardListIcon} title={t("games.lineups.unavailable")} />;
  }
  return (
    <EmptyState
      icon={ClipboardListIcon}
      title={t("games.lineups.unannounced")}
      message={t("games.lineups.unannouncedHint")}
    />
  );
}

function Lineup({ game, lineup }: { game: GameDetail; lineup: LineupEntry[] }) {
  if (lineup.length === 0) return <NoLineup game={game} />;

  const batterId = getCurrentPlateAppearance(game)?.batter?.id;
  const batters = lineup.filter(({ batting_order }) => batting_order > 0);
  const pitchers = lineup.filter(({ batting_order }) => batting_order === 0);
  return (
    <>
      <FieldDiagram lineup={lineup} />
      <ListGroup role="list">
        {[...batters, ...pitchers].map((entry) => (
          <LineupRow
            key={entry.batting_order}
            entry={entry}
            isAtBat={entry.player.id === batterId}
          />
        ))}
      </ListGroup>
    </>
  );
}

function LineupRow({ entry, isAtBat }: { entry: LineupEntry; isAtBat: boolean }) {
  const { t } = useTranslation();
  const { batting_order, player, position, uniform_number, batting_average } = entry;
  return (
    <Row accessible role="listitem" style={styles.row}>
      <AppText variant="numeralSmall" color={isAtBat ? "accent" : "textMuted"} style={styles.order}>
        {batting_order || position}
      </AppText>
      <AppText variant="bodyBold" style={styles.name}>
        {player.name}
      </AppText>
      <AppText compact variant="secondary" color="textSecondary" style={styles.position}>
        {t(`plays.positions.${position}`)}
        {uniform_number && ` · #${uniform_number}`}
      </AppText>
      {isAtBat && <Tag label={t("games.lineups.atBat")} />}
      {batting_average !== null && (
        <AppText variant="numeralSmall">{formatRate(batting_average)}</AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  order: { width: 14 },
  name: { flexShrink: 1 },
  position: { flex: 1, minWidth: 32 },
});
