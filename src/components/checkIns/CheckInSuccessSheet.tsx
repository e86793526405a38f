import { MapPointIcon } from "@solar-icons/react-native/bold/map-point";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { useDiaryEntryForGame } from "@/hooks/useDiary";
import { useLanguage } from "@/hooks/useLanguage";
import type { CheckInResult } from "@/types/checkIns";
import type { GameSummary } from "@/types/games";
import { ACHIEVEMENT_ICONS } from "./achievementIcons";
import { MedalAnnouncement } from "./MedalAnnouncement";

type Props = {
  game: GameSummary;
  result: CheckInResult;
  onOpenEntry: () => void;
  onClose: () => void;
};

export function CheckInSuccessSheet({ game, result, onOpenEntry, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasEntry = useDiaryEntryForGame(game) !== undefined;
  const codes = result.unlocked_achievements;
  const [firstCode] = codes;

  function getTitle(): string {
    if (!firstCode) return t("checkIns.success.title");
    if (codes.length > 1) return t("checkIns.success.unlockedSeveral", { total: codes.length });
    return t("checkIns.success.unlocked", { name: t(`achievements.items.${firstCode}.title`) });
  }

  function openDiaryEntry() {
    onClose();
    onOpenEntry();
  }

  return (
    <Sheet visible onClose={onClose}>
      <MedalAnnouncement
        icon={firstCode ? ACHIEVEMENT_ICONS[firstCode] : MapPointIcon}
        title={getTitle()}
        message={t("checkIns.success.detail", {
          venue: game.venue.name[language],
          number: result.season_check_in_count,
        })}
      >
        {codes.length > 1 && (
          <Row justify="center" style={styles.tags}>
            {codes.map((code) => (
              <Tag
                key={code}
                icon={ACHIEVEMENT_ICONS[code]}
                label={t(`achievements.items.${code}.title`)}
              />
            ))}
          </Row>
        )}
      </MedalAnnouncement>
      <Button
        label={t(hasEntry ? "checkIns.success.openEntry" : "checkIns.success.writeEntry")}
        onPress={openDiaryEntry}
      />
      <Button variant="text" label={t("common.notNow")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tags: { flexWrap: "wrap", marginTop: spacing.sm },
});
