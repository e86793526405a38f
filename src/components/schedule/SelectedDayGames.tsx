import { CupStarIcon } from "@solar-icons/react-native/bold/cup-star";
import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { CalendarIcon } from "@solar-icons/react-native/linear/calendar";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GameCard } from "@/components/games/GameCard";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Tag } from "@/components/ui/Tag";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScheduleGame } from "@/types/schedule";
import { formatShortDate } from "@/utils/dateTime";
import { GAME_KINDS, sortGames } from "@/utils/gameState";
import { formatGameNumber } from "@/utils/gameText";

type Props = {
  date: string;
  games?: readonly ScheduleGame[];
  nearestGameDate: string;
  onSelectDate: (date: string) => void;
};

export function SelectedDayGames({ date, games = [], nearestGameDate, onSelectDate }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const favoriteTeamId = useFavoriteTeamId();
  const hasGames = games.length > 0;

  return (
    <>
      <SectionHeader
        title={formatShortDate(date, language)}
        detail={hasGames ? t("common.gameCount", { count: games.length }) : t("schedule.noGames")}
        style={styles.header}
      />
      {sortGames(games, favoriteTeamId).map((game) => (
        <Fragment key={game.id}>
          <GameCard game={game} footer={<GameTags game={game} />} />
          {game.rescheduled_date && (
            <DateLink
              label={t("schedule.newDate")}
              date={game.rescheduled_date}
              onSelect={onSelectDate}
            />
          )}
        </Fragment>
      ))}
      {!hasGames && (
        <DateLink
          label={t(nearestGameDate > date ? "schedule.nextGame" : "schedule.lastGame")}
          date={nearestGameDate}
          onSelect={onSelectDate}
        />
      )}
    </>
  );
}

function GameTags({ game }: { game: ScheduleGame }) {
  const { t } = useTranslation();
  const isPostseason = game.kind !== GAME_KINDS.regularSeason;
  if (!isPostseason && !game.hasDiaryEntry) return null;
  return (
    <Row style={styles.tags}>
      {isPostseason && <Tag icon={CupStarIcon} label={formatGameNumber(t, game)} />}
      {game.hasDiaryEntry && <Tag icon={TicketIcon} tone="success" label={t("schedule.inDiary")} />}
    </Row>
  );
}

type DateLinkProps = { label: string; date: string; onSelect: (date: string) => void };

function DateLink({ label, date, onSelect }: DateLinkProps) {
  const language = useLanguage();
  return (
    <ListGroup variant="outline">
      <ListRow
        bold
        title={label}
        subtitle={formatShortDate(date, language)}
        leading={<IconCircle icon={CalendarIcon} />}
        onPress={() => onSelect(date)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 0 },
  tags: { flexWrap: "wrap" },
});
