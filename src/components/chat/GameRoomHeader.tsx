import { MenuDotsIcon } from "@solar-icons/react-native/bold/menu-dots";
import { DocumentTextIcon } from "@solar-icons/react-native/linear/document-text";
import { ShieldCheckIcon } from "@solar-icons/react-native/linear/shield-check";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RulesSheet } from "@/components/community/RulesSheet";
import { CompactScore } from "@/components/games/CompactScore";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { StackHeader } from "@/components/ui/StackHeader";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { colors, spacing } from "@/constants/theme";
import type { GameListing } from "@/types/games";

export function GameRoomHeader({ game, children }: { game: GameListing; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <TeamGradient fadeOut teamId={game.away_team.id} homeTeamId={game.home_team.id} />
      <StackHeader title={<CompactScore game={game} />} actions={<RoomMenu gameId={game.id} />} />
      {children}
    </View>
  );
}

function RoomMenu({ gameId }: { gameId: string }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"menu" | "rules" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={MenuDotsIcon}
        label={t("common.more")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        visible={openSheet === "menu"}
        onClose={closeSheet}
        actions={[
          {
            label: t("chat.rooms.viewGame"),
            icon: DocumentTextIcon,
            onPress: () => router.push(`/games/${gameId}`),
          },
          {
            label: t("community.rules.title"),
            icon: ShieldCheckIcon,
            onPress: () => setOpenSheet("rules"),
          },
        ]}
      />
      <RulesSheet visible={openSheet === "rules"} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.surface,
  },
});
