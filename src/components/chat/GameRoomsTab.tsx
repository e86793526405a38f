import { DialogIcon } from "@solar-icons/react-native/bold/dialog";
import { useTranslation } from "react-i18next";
import { GamesSkeleton } from "@/components/games/GamesSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { QueryState } from "@/components/ui/QueryState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useGameRooms } from "@/hooks/useGameRooms";
import type { GameRoomPreview } from "@/types/chat";
import { findTeamSide } from "@/utils/gameState";
import { OpenRoomCard, UpcomingRoomCard } from "./RoomCards";

type Props = { isActive: boolean; onOpenLounge: () => void };

export function GameRoomsTab({ isActive, onOpenLounge }: Props) {
  const { t } = useTranslation();
  const query = useGameRooms(isActive);
  return (
    <ScrollContent onRefresh={query.refetch}>
      <LastUpdatedStrip updatedAt={query.dataUpdatedAt} isStale={query.isError} />
      <QueryState query={query} skeleton={<GamesSkeleton hasScoreboard />}>
        {(rooms) =>
          rooms.length > 0 ? (
            <RoomSections rooms={rooms} />
          ) : (
            <EmptyState
              icon={DialogIcon}
              title={t("chat.rooms.emptyTitle")}
              message={t("chat.rooms.emptyMessage")}
              action={{ label: t("chat.rooms.openLounge"), onPress: onOpenLounge }}
            />
          )
        }
      </QueryState>
    </ScrollContent>
  );
}

function RoomSections({ rooms }: { rooms: GameRoomPreview[] }) {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  const getRank = ({ game }: GameRoomPreview) => (findTeamSide(game, favoriteTeamId) ? 0 : 1);
  const openRooms = rooms
    .filter(({ schedule }) => schedule.status === "open")
    .sort((first, second) => getRank(first) - getRank(second));
  const upcomingRooms = rooms.filter(({ schedule }) => schedule.status === "upcoming");
  return (
    <>
      {openRooms.length > 0 && <SectionHeader title={t("chat.rooms.open")} />}
      {openRooms.map((room) => (
        <OpenRoomCard key={room.game.id} room={room} />
      ))}
      {upcomingRooms.length > 0 && <SectionHeader title={t("chat.rooms.upcoming")} />}
      {upcomingRooms.map((room) => (
        <UpcomingRoomCard key={room.game.id} room={room} />
      ))}
    </>
  );
}
