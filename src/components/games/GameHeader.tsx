import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Collapsible } from "@/components/ui/Collapsible";
import { Row } from "@/components/ui/Row";
import { StackHeader } from "@/components/ui/StackHeader";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameOverview } from "@/types/games";
import { formatGameNumber } from "@/utils/gameText";
import { CompactScore } from "./CompactScore";
import { LiveTag } from "./LiveTag";
import { Scoreboard } from "./Scoreboard";

type Props = {
  game: GameOverview;
  isCollapsed?: boolean;
  /** `GameActionButton` elements. */
  actions?: ReactNode;
  tabStrip?: ReactNode;
};

export function GameHeader({ game, isCollapsed = false, actions, tabStrip }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const title = (
    <AppText compact role="heading" variant="secondaryBold">
      {game.venue.short_name[language]} · {formatGameNumber(t, game)}
    </AppText>
  );
  return (
    <View style={{ paddingTop: insets.top }}>
      <TeamGradient fadeOut teamId={game.away_team.id} homeTeamId={game.home_team.id} />
      <StackHeader
        title={isCollapsed ? <CompactScore game={game} /> : title}
        actions={
          game.status === "live" &&
          !isCollapsed && (
            <View style={styles.liveTag}>
              <LiveTag />
            </View>
          )
        }
      />
      <Collapsible isCollapsed={isCollapsed}>
        <View style={styles.scoreboard}>
          <Scoreboard game={game} />
        </View>
        <Row align="stretch" style={styles.actions}>
          {actions}
        </Row>
      </Collapsible>
      {tabStrip}
    </View>
  );
}

const styles = StyleSheet.create({
  liveTag: { marginRight: spacing.sm },
  scoreboard: { paddingHorizontal: spacing.md },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
