import { CalendarIcon } from "@solar-icons/react-native/linear/calendar";
import { HistoryIcon } from "@solar-icons/react-native/linear/history";
import { MapPointIcon } from "@solar-icons/react-native/linear/map-point";
import { StarIcon } from "@solar-icons/react-native/linear/star";
import { UsersGroupRoundedIcon } from "@solar-icons/react-native/linear/users-group-rounded";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameDetail } from "@/types/games";
import { formatDateTime, formatShortDate } from "@/utils/dateTime";
import { formatInteger } from "@/utils/numberFormat";

export function GameInfo({ game }: { game: GameDetail }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <SectionHeader title={t("games.info.title")} />
      <ListGroup>
        <ListRow
          icon={CalendarIcon}
          title={t("games.info.time")}
          value={formatDateTime(game.start_time, language)}
        />
        <ListRow icon={MapPointIcon} title={t("common.venue")} value={game.venue.name[language]} />
        {game.theme_day && (
          <ListRow icon={StarIcon} title={t("common.themeDay")} value={game.theme_day} />
        )}
        {game.attendance !== null && (
          <ListRow
            icon={UsersGroupRoundedIcon}
            title={t("games.info.attendance")}
            value={formatInteger(game.attendance)}
          />
        )}
        {game.earlier_dates.map(({ date, status }) => (
          <ListRow
            key={date}
            icon={HistoryIcon}
            title={t(
              status === "suspended" ? "games.info.suspendedOn" : "games.info.postponedFrom",
            )}
            value={formatShortDate(date, language)}
          />
        ))}
      </ListGroup>
    </>
  );
}
