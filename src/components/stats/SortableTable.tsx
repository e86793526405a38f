import { AltArrowDownIcon } from "@solar-icons/react-native/bold/alt-arrow-down";
import { AltArrowUpIcon } from "@solar-icons/react-native/bold/alt-arrow-up";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { Touchable } from "@/components/ui/Touchable";
import { colors, sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { StatCode, StatDefinition, StatGroup, TeamStatsTable } from "@/types/stats";
import { isLowerBetter, type RankedTeam, rankTeams } from "@/utils/statRanking";
import { formatStatValue, getEntryTeamName, getStatDefinition } from "@/utils/statText";
import { TeamRow } from "./TeamRow";

const COLUMN_WIDTH = 60;
const DEFAULT_SORT_STATS: Record<StatGroup, StatCode> = {
  batting: "AVG",
  pitching: "ERA",
  fielding: "FPCT",
};

/** A tap on a column explains it and sorts by it, best first; a second tap reverses the order. */
export function SortableTable({ table }: { table: TeamStatsTable }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [sort, setSort] = useState({ stat: DEFAULT_SORT_STATS[table.group], isReversed: false });
  const rows = rankTeams(table, sort.stat);
  if (sort.isReversed) rows.reverse();
  const sortOrder =
    isLowerBetter(table.group, sort.stat) === sort.isReversed ? "descending" : "ascending";
  const { name, description } = getStatDefinition(t, table.group, sort.stat);
  const columns = table.stats.map((stat) => ({
    stat,
    definition: getStatDefinition(t, table.group, stat),
  }));

  return (
    <Card padded={false}>
      <View aria-live="polite" style={styles.definition}>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Row gap={0} align="flex-start">
        <TeamColumn rows={rows} />
        <ScrollView horizontal nestedScrollEnabled bounces={false}>
          <View>
            <Row gap={0}>
              {columns.map(({ stat, definition }) => (
                <ColumnHeader
                  key={stat}
                  definition={definition}
                  sortOrder={stat === sort.stat ? sortOrder : "none"}
                  onPress={() =>
                    setSort({ stat, isReversed: stat === sort.stat && !sort.isReversed })
                  }
                />
              ))}
            </Row>
            {rows.map((row) => (
              <TeamRow key={row.team_id} teamId={row.team_id} gap={0} style={styles.row}>
                {columns.map(({ stat, definition }) => {
                  const value = formatStatValue(stat, row.values[stat]);
                  return (
                    <AppText
                      key={stat}
                      aria-label={`${getEntryTeamName(row, language)} ${definition.name} ${value}`}
                      compact
                      variant="numeralSmall"
                      color={stat === sort.stat ? "text" : "textSecondary"}
                      align="center"
                      style={styles.cell}
                    >
                      {value}
                    </AppText>
                  );
                })}
              </TeamRow>
            ))}
          </View>
        </ScrollView>
        <LinearGradient
          colors={[colors.surfaceTransparent, colors.surface]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.scrollHint}
        />
      </Row>
    </Card>
  );
}

function TeamColumn({ rows }: { rows: readonly RankedTeam[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.teamColumn}>
      <Row style={[styles.row, styles.teamCell]}>
        <AppText compact variant="caption" color="textMuted">
          {t("common.team")}
        </AppText>
      </Row>
      {rows.map((row) => (
        <TeamRow
          key={row.team_id}
          accessible
          teamId={row.team_id}
          gap={6}
          style={[styles.row, styles.teamCell]}
        >
          <AppText variant="numeralSmall" color="textSecondary">
            {row.rank}
          </AppText>
          <TeamBadge teamId={row.team_id} />
          <AppText compact variant="bodyBold">
            {getEntryTeamName(row, language)}
          </AppText>
        </TeamRow>
      ))}
    </View>
  );
}

type ColumnHeaderProps = {
  definition: StatDefinition;
  sortOrder: "ascending" | "descending" | "none";
  onPress: () => void;
};

function ColumnHeader({ definition, sortOrder, onPress }: ColumnHeaderProps) {
  const { t } = useTranslation();
  const isSorted = sortOrder !== "none";
  return (
    <Touchable
      aria-label={t(`stats.sort.${sortOrder}`, { name: definition.name })}
      onPress={onPress}
      style={[styles.row, styles.cell, styles.columnHeader]}
    >
      <AppText
        compact
        variant={isSorted ? "captionBold" : "caption"}
        color={isSorted ? "accent" : "textMuted"}
      >
        {definition.label}
      </AppText>
      {isSorted && (
        <View style={styles.sortArrow}>
          <Icon
            icon={sortOrder === "ascending" ? AltArrowUpIcon : AltArrowDownIcon}
            color="accent"
            size={14}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  definition: {
    padding: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  // A fixed height keeps the team column aligned with the columns that scroll.
  row: { height: sizes.touchTarget },
  cell: { width: COLUMN_WIDTH },
  teamColumn: { borderRightWidth: StyleSheet.hairlineWidth, borderRightColor: colors.border },
  teamCell: { paddingHorizontal: spacing.md },
  columnHeader: { alignItems: "center", justifyContent: "center" },
  scrollHint: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.lg,
    pointerEvents: "none",
  },
  sortArrow: { position: "absolute", bottom: spacing.xxs },
});
