import { CheckCircleIcon } from "@solar-icons/react-native/bold/check-circle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import type { GameSummary } from "@/types/games";
import type { TrackedPlateAppearance } from "@/types/pitchData";
import { describeMatchup } from "@/utils/atBatText";
import { formatHalfInning, formatInning } from "@/utils/gameText";
import { describeResult } from "@/utils/playText";

export type AtBatSelectionProps = {
  game: GameSummary;
  atBats: TrackedPlateAppearance[];
  selectedAtBat: TrackedPlateAppearance;
  onSelect: (atBat: TrackedPlateAppearance) => void;
};

type Props = AtBatSelectionProps & { onClose: () => void };

/** Lists the at-bats of one inning, newest first. It opens on the inning of `selectedAtBat`. */
export function AtBatSheet({ game, atBats, selectedAtBat, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const [listedInning, setListedInning] = useState(selectedAtBat.inning);
  const innings = [...new Set(atBats.map(({ inning }) => inning))];
  const listedAtBats = atBats.filter(({ inning }) => inning === listedInning).reverse();

  return (
    <Sheet
      visible
      padded={false}
      scrollable={false}
      title={t("pitchData.chooseAtBat")}
      onClose={onClose}
    >
      <Row style={styles.innings}>
        {innings.map((inning) => (
          <Chip
            key={inning}
            label={formatInning(t, inning)}
            selected={inning === listedInning}
            onPress={() => setListedInning(inning)}
          />
        ))}
      </Row>
      <ScrollView key={listedInning} style={styles.list}>
        <ListGroup role="radiogroup">
          {listedAtBats.map((atBat) => (
            <ListRow
              key={atBat.id}
              role="radio"
              aria-checked={atBat === selectedAtBat}
              chevron={false}
              leading={
                <TeamBadge teamId={(atBat.half === "top" ? game.away_team : game.home_team).id} />
              }
              title={describeMatchup(t, atBat)}
              subtitle={[formatHalfInning(t, atBat), describeResult(t, atBat)]
                .filter(Boolean)
                .join(" · ")}
              trailing={atBat === selectedAtBat && <Icon icon={CheckCircleIcon} color="accent" />}
              onPress={() => {
                onClose();
                onSelect(atBat);
              }}
            />
          ))}
        </ListGroup>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  innings: { flexWrap: "wrap", rowGap: 0, paddingHorizontal: spacing.lg },
  // A fixed height keeps the chips under the finger when the row count changes.
  list: { height: 390, flexShrink: 1 },
});
