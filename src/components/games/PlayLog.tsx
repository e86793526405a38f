import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { TFunction } from "i18next";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { Row } from "@/components/ui/Row";
import { useBottomContentInset } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import type { PlateAppearance } from "@/types/games";
import { formatHalfInning } from "@/utils/gameText";
import { GameUpdateTime } from "./GameFreshness";
import type { GameTabProps } from "./GameTabs";
import { PlayLogCard } from "./PlayLogCard";

/** Past this offset the newest play is off screen, so new rows must not move the visible ones. */
const KEEP_POSITION_SCROLL_OFFSET = 400;

/** A half-inning's title, or a plate appearance. Both keep their identity from poll to poll. */
type LogItem = string | PlateAppearance;

type Props = Omit<GameTabProps, "isVisible"> & { header: ReactNode; footer: ReactNode };

/** The game's plate appearances, newest first, between `header` and `footer`. */
export function PlayLog({ game, header, footer, onScroll, onRefresh }: Props) {
  const { t } = useTranslation();
  const bottomInset = useBottomContentInset();
  const [isScoringOnly, setIsScoringOnly] = useState(false);
  const [shouldKeepPosition, setShouldKeepPosition] = useState(false);
  const { plate_appearances: appearances, away_team: awayTeam, home_team: homeTeam } = game;

  const items = useMemo(
    () =>
      buildLogItems(
        t,
        isScoringOnly ? appearances.filter(({ runs_scored }) => runs_scored > 0) : appearances,
      ),
    [t, appearances, isScoringOnly],
  );

  const renderItem = useCallback<ListRenderItem<LogItem>>(
    ({ item }) => {
      if (typeof item === "string") return <SectionHeader title={item} style={styles.halfInning} />;
      return (
        <PlayLogCard
          appearance={item}
          battingTeamId={item.half === "top" ? awayTeam.id : homeTeam.id}
        />
      );
    },
    [awayTeam.id, homeTeam.id],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: !shouldKeepPosition }}
      onScroll={(event) => {
        onScroll?.(event);
        setShouldKeepPosition(event.nativeEvent.contentOffset.y > KEEP_POSITION_SCROLL_OFFSET);
      }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Row>
            <Chip
              label={t("common.all")}
              selected={!isScoringOnly}
              onPress={() => setIsScoringOnly(false)}
            />
            <Chip
              label={t("games.log.scoringPlays")}
              selected={isScoringOnly}
              onPress={() => setIsScoringOnly(true)}
            />
            {game.status === "live" && <GameUpdateTime gameId={game.id} />}
          </Row>
        </View>
      }
      ListEmptyComponent={
        <NoticeStrip
          message={t(appearances.length > 0 ? "games.log.noRuns" : "games.log.noPlays")}
          style={styles.empty}
        />
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListFooterComponentStyle={{ paddingBottom: bottomInset }}
    />
  );
}

function buildLogItems(t: TFunction, appearances: PlateAppearance[]): LogItem[] {
  const items: LogItem[] = [];
  for (const appearance of [...appearances].reverse()) {
    const title = formatHalfInning(t, appearance);
    if (!items.includes(title)) items.push(title);
    items.push(appearance);
  }
  return items;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
  header: { gap: spacing.md, marginBottom: -spacing.sm },
  halfInning: { paddingTop: spacing.lg, paddingBottom: spacing.xxs },
  empty: { marginTop: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
