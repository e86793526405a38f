import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameListing, Side } from "@/types/games";
import { SIDES } from "@/utils/gameState";
import { getTeamName } from "@/utils/gameText";

type Props = { game: GameListing; value: Side; onChange: (side: Side) => void };

export function SideChips({ game, value, onChange }: Props) {
  const language = useLanguage();
  return (
    <Row>
      {SIDES.map((side) => (
        <Chip
          key={side}
          label={getTeamName(game[`${side}_team`], language)}
          selected={side === value}
          onPress={() => onChange(side)}
        />
      ))}
    </Row>
  );
}
