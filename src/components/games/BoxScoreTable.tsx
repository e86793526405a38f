import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";

type BoxScoreRow = {
  name: string;
  note?: string;
  isSubstitute?: boolean;
  values: (string | number)[];
};

type Props = { title: string; columnTitles: string[]; rows: BoxScoreRow[] };

export function BoxScoreTable({ title, columnTitles, rows }: Props) {
  function describeRow({ name, note, values }: BoxScoreRow) {
    const statistics = values.map((value, index) => `${columnTitles[index]} ${value}`);
    return [name, note, ...statistics].filter(Boolean).join(", ");
  }

  return (
    <ListGroup>
      <Row gap={0} style={styles.row}>
        <AppText compact role="heading" variant="bodyBold" style={styles.player}>
          {title}
        </AppText>
        {columnTitles.map((columnTitle) => (
          <AppText
            key={columnTitle}
            aria-hidden
            allowFontScaling={false}
            variant="caption"
            color="textMuted"
            style={styles.cell}
          >
            {columnTitle}
          </AppText>
        ))}
      </Row>
      {rows.map((row, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          role="row"
          aria-label={describeRow(row)}
          gap={0}
          style={styles.row}
        >
          <View style={[styles.player, styles.playerLines, row.isSubstitute && styles.substitute]}>
            <AppText compact variant={row.isSubstitute ? "secondary" : "secondaryBold"}>
              {row.name}
            </AppText>
            {Boolean(row.note) && (
              <AppText compact variant="caption" color="textMuted">
                {row.note}
              </AppText>
            )}
          </View>
          {row.values.map((value, columnIndex) => (
            <AppText
              key={columnIndex}
              compact
              variant="numeralSmall"
              color={value === 0 ? "textMuted" : "text"}
              style={[styles.cell, styles.value]}
            >
              {value}
            </AppText>
          ))}
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  player: { flex: 1 },
  playerLines: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  substitute: { paddingLeft: spacing.md },
  cell: { width: "10.4%", textAlign: "center" },
  value: { fontSize: 16 },
});
