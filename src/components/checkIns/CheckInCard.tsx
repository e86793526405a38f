import { CheckCircleIcon } from "@solar-icons/react-native/bold/check-circle";
import { MapPointIcon } from "@solar-icons/react-native/bold/map-point";
import { AltArrowDownIcon } from "@solar-icons/react-native/linear/alt-arrow-down";
import { MedalStarIcon } from "@solar-icons/react-native/linear/medal-star";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useCheckedInGameIds, useCreateCheckIn } from "@/hooks/useCheckIns";
import { useIsGuest } from "@/hooks/useCurrentUser";
import { useGatedAction, useSignInGate } from "@/hooks/useGatedAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { useOpenDiaryEditor } from "@/hooks/useOpenDiaryEditor";
import type { GameSummary } from "@/types/games";
import { CheckInRefusalSheet } from "./CheckInRefusalSheet";
import { CheckInSuccessSheet } from "./CheckInSuccessSheet";

type Props = { game: GameSummary; onChangeGame: () => void };

export function CheckInCard({ game, onChangeGame }: Props) {
  const { t } = useTranslation();
  const venue = game.venue.short_name[useLanguage()];
  const isGuest = useIsGuest();
  const isOnline = useIsOnline();
  const checkedInGameIds = useCheckedInGameIds(game.season);
  const isCheckedIn = checkedInGameIds.includes(game.id);
  const checkIn = useCreateCheckIn();
  const startCheckIn = useGatedAction(useSignInGate(), () => checkIn.mutate(game.id));
  const openDiaryEditor = useOpenDiaryEditor();

  function getHint(): string {
    if (isCheckedIn)
      return t("checkIns.success.detail", { venue, number: checkedInGameIds.length });
    if (!isOnline) return t("checkIns.offlineHint");
    if (isGuest) return t("checkIns.guestHint");
    return t("checkIns.hint", { number: checkedInGameIds.length + 1 });
  }

  return (
    <Card style={styles.card}>
      <IconCircle
        icon={isCheckedIn ? CheckCircleIcon : MapPointIcon}
        tone={isCheckedIn ? "success" : "accent"}
      />
      <Touchable
        accessibilityHint={t("checkIns.selectGame")}
        style={styles.text}
        onPress={onChangeGame}
      >
        <Row gap={spacing.xs}>
          <AppText variant="bodyBold" style={styles.title}>
            {isCheckedIn ? t("errors.already_checked_in") : t("checkIns.prompt", { venue })}
          </AppText>
          <Icon icon={AltArrowDownIcon} size={sizes.iconSmall} color="textSecondary" />
        </Row>
        <AppText variant="secondary" color="textSecondary">
          {getHint()}
        </AppText>
      </Touchable>
      {isCheckedIn ? (
        <IconButton
          color="accent"
          icon={MedalStarIcon}
          label={t("achievements.title")}
          onPress={() => router.push("/achievements")}
        />
      ) : (
        <Button
          small
          label={t("checkIns.action")}
          loading={checkIn.isPending}
          disabled={!isOnline}
          onPress={startCheckIn}
        />
      )}
      {checkIn.isSuccess && (
        <CheckInSuccessSheet
          game={game}
          result={checkIn.data}
          onOpenEntry={() => openDiaryEditor(game)}
          onClose={checkIn.reset}
        />
      )}
      {checkIn.isError && (
        <CheckInRefusalSheet
          error={checkIn.error}
          venueName={venue}
          onRetry={startCheckIn}
          onClose={checkIn.reset}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
  title: { flexShrink: 1 },
});
