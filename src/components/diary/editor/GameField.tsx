import { AltArrowDownIcon } from "@solar-icons/react-native/linear/alt-arrow-down";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { formatShortDate } from "@/utils/dateTime";
import { describeDiaryGame } from "@/utils/diaryText";
import { GameScore } from "../GameScore";
import type { FieldProps } from "./FieldRow";
import { GamePicker } from "./GamePicker";

export function GameField({ control, entryId }: FieldProps & { entryId: string | undefined }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const { value: game, onChange } = useController({ control, name: "game" }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const details = `${formatShortDate(game.date, language)} · ${game.venue.short_name[language]}`;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function closePicker() {
    setIsPickerOpen(false);
  }

  return (
    <>
      <GradientCard
        aria-label={t("diary.editor.changeGame", {
          game: describeDiaryGame(t, game, language),
          details,
        })}
        teamId={game.away_team_id}
        homeTeamId={game.home_team_id}
        onPress={openPicker}
      >
        <Row>
          <TeamBadge teamId={game.away_team_id} size={38} />
          <View style={styles.summary}>
            <GameScore game={game} />
            <Row gap={spacing.xs} justify="center">
              <AppText compact variant="secondary" style={styles.shrink}>
                {details}
              </AppText>
              <Icon icon={AltArrowDownIcon} size={sizes.iconSmall} />
            </Row>
          </View>
          <TeamBadge teamId={game.home_team_id} size={38} />
        </Row>
      </GradientCard>
      <Sheet
        visible={isPickerOpen}
        title={t("diary.picker.title")}
        padded={false}
        scrollable={false}
        onClose={closePicker}
      >
        <View style={[styles.shrink, { height }]}>
          <GamePicker
            selectedGame={game}
            entryId={entryId}
            onSelect={onChange}
            onClose={closePicker}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  shrink: { flexShrink: 1 },
});
