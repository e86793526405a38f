import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { colors, radii, spacing } from "@/constants/theme";
import type { AttendanceRecord } from "@/types/diary";
import { formatRecord } from "@/utils/gameText";

export type RecordSplitRowProps = { label: string; leading: ReactNode; record: AttendanceRecord };

export function RecordSplitRow({ label, leading, record }: RecordSplitRowProps) {
  return (
    <Row accessible aria-label={`${label} ${formatRecord(record)}`} style={styles.row}>
      {leading}
      <AppText compact numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <Row gap={spacing.xxs} align="stretch" style={styles.bar}>
        {record.wins > 0 && <View style={[styles.wins, { flex: record.wins }]} />}
        {record.losses > 0 && <View style={[styles.losses, { flex: record.losses }]} />}
      </Row>
      <AppText variant="numeralSmall" align="right" style={styles.record}>
        {formatRecord(record)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28 },
  label: { width: "32%" },
  bar: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    overflow: "hidden",
    backgroundColor: colors.surfaceRaised,
  },
  wins: { backgroundColor: colors.win },
  losses: { backgroundColor: colors.neutral },
  record: { minWidth: 56 },
});
